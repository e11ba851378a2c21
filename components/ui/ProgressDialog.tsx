import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { translate } from "@/i18n/translate";

interface ProgressDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  progressRatio: number;
  onCancel?: () => void;
}

export function ProgressDialog({
  progressRatio,
  onCancel,
  ...dialogProps
}: ProgressDialogProps): ReactNode {
  return (
    <Dialog {...dialogProps}>
      <ProgressBar label={dialogProps.title} progressRatio={progressRatio} />
      {onCancel ? (
        <Button label={translate("common.cancel")} onPress={onCancel} variant="plain" />
      ) : null}
    </Dialog>
  );
}
