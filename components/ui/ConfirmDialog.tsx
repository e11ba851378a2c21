import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { translate } from "@/i18n/translate";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = translate("common.cancel"),
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog {...dialogProps} onDismiss={isBusy ? undefined : onCancel}>
      <Button
        isBusy={isBusy}
        isDestructive={isDestructive}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button isDisabled={isBusy} label={cancelLabel} onPress={onCancel} variant="tonal" />
    </Dialog>
  );
}
