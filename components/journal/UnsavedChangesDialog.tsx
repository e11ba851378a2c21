import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { translate } from "@/i18n/translate";

interface UnsavedChangesDialogProps {
  isOpen: boolean;
  isBusy: boolean;
  onSave: () => void;
  onDiscard: () => void;
  onCancel: () => void;
}

export function UnsavedChangesDialog({
  isOpen,
  isBusy,
  onSave,
  onDiscard,
  onCancel,
}: UnsavedChangesDialogProps): ReactNode {
  return (
    <Dialog
      isOpen={isOpen}
      message={translate("journal.unsaved.message")}
      onDismiss={isBusy ? undefined : onCancel}
      title={translate("journal.unsaved.title")}
    >
      <Button hue="violet" isDisabled={isBusy} label={translate("common.save")} onPress={onSave} />
      <Button
        isDestructive
        isDisabled={isBusy}
        label={translate("common.discardChanges.confirm")}
        onPress={onDiscard}
        variant="tonal"
      />
      <Button
        isDisabled={isBusy}
        label={translate("common.discardChanges.cancel")}
        onPress={onCancel}
        variant="plain"
      />
    </Dialog>
  );
}
