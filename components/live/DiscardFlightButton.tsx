import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { showToast } from "@/components/ui/toast";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";

interface DiscardFlightButtonProps {
  isDisabled: boolean;
  onDiscarded?: () => void;
}

/** Deletes the recording or the interrupted flight, after a confirmation of its own. */
export function DiscardFlightButton(props: DiscardFlightButtonProps): ReactNode {
  const { isDisabled, onDiscarded } = props;
  const { recorder } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useMutation({
    mutationFn: () => recorder.discard(),
    onError: () => showToast("failure", translate("live.discard.failed")),
  });

  function handleDiscarded(): void {
    setIsConfirming(false);
    showToast("success", translate("live.discard.done"));
    onDiscarded?.();
  }

  return (
    <>
      <Button
        isDestructive
        isDisabled={isDisabled}
        label={translate("live.discard.action")}
        onPress={() => setIsConfirming(true)}
        variant="plain"
      />
      <ConfirmDialog
        cancelLabel={translate("live.discard.cancel")}
        confirmLabel={translate("live.discard.confirm")}
        isBusy={discard.isPending}
        isDestructive
        isOpen={isConfirming}
        message={translate("live.discard.message")}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => discard.mutate(undefined, { onSuccess: handleDiscarded })}
        title={translate("live.discard.title")}
      />
    </>
  );
}
