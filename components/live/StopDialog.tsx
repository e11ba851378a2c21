import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { DiscardFlightButton } from "@/components/live/DiscardFlightButton";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { leaveScreen } from "@/components/ui/Header";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { showToast } from "@/components/ui/toast";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import { formatDuration } from "@/utils/duration";

interface StopDialogProps {
  isOpen: boolean;
  /** Time since the arrival, once the recording has run on long enough to offer ending there. */
  overrunS: number | null;
  onClose: () => void;
}

export function StopDialog({ isOpen, overrunS, onClose }: StopDialogProps): ReactNode {
  const { recorder } = useServices();
  const [progressRatio, setProgressRatio] = useState(0);
  const stop = useMutation({
    mutationFn: (shouldEndAtArrival: boolean) =>
      recorder.stop({ shouldEndAtArrival, onProgress: setProgressRatio }),
    onMutate: () => setProgressRatio(0),
    onSuccess(flightId) {
      // The id is null for the second of two quick taps.
      if (flightId) {
        onClose();
        router.replace(`/flight/${flightId}`);
      }
    },
    onError: () => showToast("failure", translate("live.stop.failed")),
  });
  const hasOverrun = overrunS !== null;
  const isEndingAtArrival = stop.isPending && stop.variables;

  return (
    <Dialog
      isOpen={isOpen}
      message={
        hasOverrun
          ? translate("live.stop.overrunMessage", { duration: formatDuration(overrunS) })
          : translate("live.stop.message")
      }
      onDismiss={stop.isPending ? undefined : onClose}
      title={translate("live.stop.title")}
    >
      {isEndingAtArrival ? (
        <ProgressBar label={translate("live.stop.progress")} progressRatio={progressRatio} />
      ) : null}
      {hasOverrun ? (
        <Button
          isBusy={isEndingAtArrival}
          isDisabled={stop.isPending && !isEndingAtArrival}
          label={translate("live.stop.endAtArrival")}
          onPress={() => stop.mutate(true)}
        />
      ) : null}
      <Button
        isBusy={stop.isPending && !isEndingAtArrival}
        isDisabled={isEndingAtArrival}
        label={translate(hasOverrun ? "live.stop.endNow" : "live.stop.save")}
        onPress={() => stop.mutate(false)}
        variant={hasOverrun ? "tonal" : "filled"}
      />
      <Button
        isDisabled={stop.isPending}
        label={translate("live.stop.cancel")}
        onPress={onClose}
        variant="tonal"
      />
      <DiscardFlightButton
        isDisabled={stop.isPending}
        onDiscarded={() => {
          onClose();
          leaveScreen();
        }}
      />
    </Dialog>
  );
}
