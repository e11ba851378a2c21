import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { JournalIllustration } from "@/components/journal/JournalIllustration";
import { JournalList } from "@/components/journal/JournalList";
import { Button } from "@/components/ui/Button";
import { TabHeader } from "@/components/ui/Header";
import { IconTile } from "@/components/ui/IconTile";
import { Screen, ScreenScrollView } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/StateViews";
import { CONTENT_COLUMN, SPACE } from "@/constants/layout";
import { useJournalEntries } from "@/hooks/useJournalEntries";
import { useRecordingFlightId } from "@/hooks/useRecordingFlightId";
import { translate } from "@/i18n/translate";
import { NEW_NOTE_ID } from "@/journal/editorSource";

export function JournalScreen(): ReactNode {
  const [typedText, setTypedText] = useState("");
  // Keyboards append a space to a completed word.
  const { results, isError, loadNextPage, retry } = useJournalEntries(typedText.trim());
  const isJournalEmpty = !isError && results?.entries.length === 0 && results.searchText === "";

  return (
    <Screen isTab>
      <TabHeader title={translate("common.tabs.journal")} />
      {isJournalEmpty && typedText === "" ? null : (
        <View style={styles.search}>
          <SearchField
            label={translate("journal.search")}
            onChangeText={setTypedText}
            value={typedText}
          />
        </View>
      )}
      {results && results.entries.length > 0 && !isError ? (
        <JournalList {...results} onEndReached={loadNextPage} />
      ) : (
        <ScreenScrollView>
          {isError ? (
            <ErrorState onRetry={retry} />
          ) : (
            <EmptyResults searchText={results?.searchText} />
          )}
        </ScreenScrollView>
      )}
      {isJournalEmpty || isError ? null : (
        <View style={styles.floatingRow}>
          <NewNoteButton />
        </View>
      )}
    </Screen>
  );
}

/** `searchText` is undefined until the first results have loaded. */
function EmptyResults({ searchText }: { searchText?: string }): ReactNode {
  if (searchText === undefined) {
    return <LoadingState />;
  }
  if (searchText === "") {
    return (
      <EmptyState
        illustration={<JournalIllustration />}
        message={translate("journal.empty.message")}
        title={translate("journal.empty.title")}
      >
        <NewNoteButton />
      </EmptyState>
    );
  }
  // The wrapper holds the message at the top, above the keyboard.
  return (
    <View>
      <EmptyState
        illustration={<IconTile hue="slate" icon="search" size={56} />}
        message={translate("journal.noResults.message")}
        title={translate("journal.noResults.title")}
      />
    </View>
  );
}

/** During a recording, the new note starts linked to that flight. */
function NewNoteButton(): ReactNode {
  const flightId = useRecordingFlightId();
  const params = { id: NEW_NOTE_ID, ...(flightId && { flightId, timing: "during" }) };
  return (
    <Button
      hue="violet"
      icon="add"
      label={translate("journal.newNote")}
      onPress={() => router.navigate({ pathname: "/note/[id]", params })}
      style={styles.newNoteButton}
    />
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, paddingBottom: SPACE.md },
  floatingRow: {
    ...CONTENT_COLUMN,
    alignItems: "flex-end",
    bottom: SPACE.md,
    pointerEvents: "box-none",
    position: "absolute",
  },
  newNoteButton: { minWidth: 144 },
});
