import { router } from "expo-router";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { ListRow, RowGroup } from "@/components/ui/ListRow";
import { translate } from "@/i18n/translate";
import type { EditorSource } from "@/journal/editorSource";

/** Says that the editor holds a restored draft, or leads from a blank note to an earlier draft. */
export function DraftBanner({ source }: { source: EditorSource }): ReactNode {
  const { isDraftRestored, otherDraft } = source;
  if (isDraftRestored) {
    return (
      <Banner
        icon="pencil"
        message={translate("journal.editor.restored.message")}
        title={translate("journal.editor.restored.title")}
      />
    );
  }
  if (!otherDraft) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        hue="violet"
        icon="pencil"
        onPress={() => router.replace(`/note/${otherDraft.noteId}`)}
        subtitle={otherDraft.content.title.trim()}
        title={translate("journal.editor.continueDraft")}
      />
    </RowGroup>
  );
}
