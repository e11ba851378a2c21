import { router } from "expo-router";
import type { ReactNode } from "react";
import { NoteEditor } from "@/components/journal/NoteEditor";
import { Button } from "@/components/ui/Button";
import { StackHeader } from "@/components/ui/Header";
import { IconTile } from "@/components/ui/IconTile";
import { Screen, ScreenScrollView } from "@/components/ui/Screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/StateViews";
import { useEditorSource } from "@/hooks/useEditorSource";
import { translate } from "@/i18n/translate";
import { NEW_NOTE_ID, type NoteRouteParameters } from "@/journal/editorSource";

export function NoteScreen({ parameters }: { parameters: NoteRouteParameters }): ReactNode {
  const { data: source, status, refetch } = useEditorSource(parameters);
  if (source) {
    return (
      <Screen>
        <NoteEditor key={source.noteId} source={source} />
      </Screen>
    );
  }
  const isNew = parameters.id === NEW_NOTE_ID;
  return (
    <Screen>
      <StackHeader title={translate(isNew ? "journal.newNote" : "journal.editor.editTitle")} />
      <ScreenScrollView>
        {status === "pending" ? <LoadingState /> : null}
        {status === "error" ? <ErrorState onRetry={refetch} /> : null}
        {status === "success" ? <NoteNotFound /> : null}
      </ScreenScrollView>
    </Screen>
  );
}

function NoteNotFound(): ReactNode {
  return (
    <EmptyState
      illustration={<IconTile hue="violet" icon="book" size={64} />}
      message={translate("journal.notFound.message")}
      title={translate("journal.notFound.title")}
    >
      <Button
        hue="violet"
        label={translate("journal.notFound.action")}
        onPress={() => router.dismissTo("/journal")}
      />
    </EmptyState>
  );
}
