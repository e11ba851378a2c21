import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { translate } from "@/i18n/translate";

interface DiscardChangesDialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog(props: DiscardChangesDialogProps): ReactNode {
  return (
    <ConfirmDialog
      {...props}
      cancelLabel={translate("common.discardChanges.cancel")}
      confirmLabel={translate("common.discardChanges.confirm")}
      isDestructive
      message={translate("common.discardChanges.message")}
      title={translate("common.discardChanges.title")}
    />
  );
}
