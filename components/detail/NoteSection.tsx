import { router } from "expo-router";
import type { ReactNode } from "react";
import { ExpandableList } from "@/components/detail/ExpandableList";
import { JournalCard } from "@/components/journal/JournalCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { ErrorState } from "@/components/ui/StateViews";
import { useFlightNotes } from "@/hooks/useFlightDetail";
import { toNoteEntry } from "@/hooks/useJournalEntries";
import { translate } from "@/i18n/translate";

const INITIAL_NOTE_COUNT = 4;

export function NoteSection({ flightId }: { flightId: string }): ReactNode {
  const { data: notes, isError, refetch } = useFlightNotes(flightId);
  return (
    <Section title={translate("detail.notes.title")}>
      {isError ? <ErrorState onRetry={refetch} /> : null}
      {notes?.length === 0 ? (
        <AppText tone="secondaryText" variant="small">
          {translate("detail.notes.empty")}
        </AppText>
      ) : null}
      <ExpandableList
        initialCount={INITIAL_NOTE_COUNT}
        items={notes ?? []}
        renderItem={(note) => (
          <JournalCard entry={toNoteEntry({ ...note, flight: null })} key={note.id} searchText="" />
        )}
      />
      <Button
        icon="create-outline"
        label={translate("detail.notes.add")}
        onPress={() =>
          router.navigate({
            pathname: "/note/[id]",
            params: { id: "new", flightId, timing: "after" },
          })
        }
        variant="tonal"
      />
    </Section>
  );
}
