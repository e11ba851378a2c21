import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { DeleteNoteButton } from "@/components/journal/DeleteNoteButton";
import { DraftBanner } from "@/components/journal/DraftBanner";
import { KeyboardForm } from "@/components/journal/KeyboardForm";
import { NoteFields, type TextInputHandle } from "@/components/journal/NoteFields";
import { UnsavedChangesDialog } from "@/components/journal/UnsavedChangesDialog";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { CharacterCounter } from "@/components/ui/CharacterCounter";
import { leaveScreen, StackHeader } from "@/components/ui/Header";
import { showSaveFailure, showToast } from "@/components/ui/toast";
import { MAX_NOTE_BODY_LENGTH } from "@/constants/limits";
import { useFormatter } from "@/hooks/useFormatter";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useNoteEditor } from "@/hooks/useNoteEditor";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import type { EditorSource } from "@/journal/editorSource";
import { isBlankNote } from "@/journal/noteContent";

export function NoteEditor({ source }: { source: EditorSource }): ReactNode {
  const { savedNote, isDraftRestored } = source;
  const editor = useNoteEditor(source);
  const guard = useLeaveGuard(editor.isUnsaved);
  const titleRef = useRef<TextInputHandle>(null);
  const [hasRefusedSave, setHasRefusedSave] = useState(false);
  const isBlank = isBlankNote(editor.content);

  // A callback that is passed to `mutate` is dropped if the user has already left the screen.
  const leaveOnSuccess = { onSuccess: () => guard.leave(leaveScreen) };

  const save = useMutation({
    mutationFn: editor.saveNote,
    onSuccess: () => showToast("success", translate("journal.editor.saved")),
    onError() {
      guard.cancelLeave();
      showSaveFailure();
    },
  });
  const deletion = useMutation({
    mutationFn: editor.deleteNote,
    onSuccess: () => showToast("success", translate("journal.delete.done")),
    onError: () => showToast("failure", translate("journal.delete.failed")),
  });
  const discard = useMutation({
    mutationFn: editor.discardChanges,
    onError: () => showToast("failure", translate("journal.unsaved.discardFailed")),
    // A storage failure must not hold the user in the editor.
    onSettled: () => guard.leave(leaveScreen),
  });
  const isClosing = [save, deletion, discard].some(
    ({ isPending, isSuccess }) => isPending || isSuccess
  );

  function submitNote(): void {
    if (isBlank) {
      guard.cancelLeave();
      setHasRefusedSave(true);
      titleRef.current?.focus();
      AccessibilityInfo.announceForAccessibility(translate("journal.editor.blank"));
    } else {
      save.mutate(undefined, leaveOnSuccess);
    }
  }

  const footer = (
    <>
      {editor.hasDraftFailure ? (
        <AppText tone="caution" variant="caption">
          {translate("journal.editor.draftFailed")}
        </AppText>
      ) : null}
      <CharacterCounter length={editor.content.body.length} maxLength={MAX_NOTE_BODY_LENGTH} />
      <Button
        hue="violet"
        isBusy={isClosing}
        label={translate("common.save")}
        onPress={submitNote}
      />
    </>
  );
  return (
    <>
      <StackHeader
        subtitle={savedNote ? <CreationTime timeMs={savedNote.createdAtMs} /> : null}
        title={translate(savedNote ? "journal.editor.editTitle" : "journal.newNote")}
      >
        {savedNote || isDraftRestored ? (
          <DeleteNoteButton onConfirm={() => deletion.mutate(undefined, leaveOnSuccess)} />
        ) : null}
      </StackHeader>
      <KeyboardForm footer={footer}>
        <DraftBanner source={source} />
        <NoteFields
          content={editor.content}
          errorMessage={hasRefusedSave && isBlank ? translate("journal.editor.blank") : null}
          isAutoFocused={!(savedNote || isDraftRestored)}
          isReadOnly={isClosing}
          onChange={editor.updateContent}
          titleRef={titleRef}
        />
      </KeyboardForm>
      <UnsavedChangesDialog
        isBusy={isClosing}
        isOpen={guard.isConfirming}
        onCancel={guard.cancelLeave}
        onDiscard={() => discard.mutate()}
        onSave={submitNote}
      />
    </>
  );
}

function CreationTime({ timeMs }: { timeMs: number }): ReactNode {
  const { formatDate, formatTime } = useFormatter();
  const utcOffsetMin = useServices().clock.getUtcOffsetMin(timeMs);
  return (
    <AppText tone="secondaryText" variant="caption">
      {`${formatDate(timeMs, utcOffsetMin, "weekdayDayMonthYear")} · ${formatTime(timeMs, utcOffsetMin)}`}
    </AppText>
  );
}
