import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { showToast } from "@/components/ui/toast";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import type { FlightReference } from "@/types/flight";

/** A quicker deletion would only flash the progress dialog. */
const PROGRESS_DELAY_MS = 400;

interface DeleteFlightDialogProps {
  /** Null closes the dialog. */
  flight: FlightReference | null;
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteFlightDialog({
  flight,
  onCancel,
  onDeleted,
}: DeleteFlightDialogProps): ReactNode {
  const { clock, database } = useServices();
  const { formatFlightTitle } = useFormatter();
  const [progressRatio, setProgressRatio] = useState<number | null>(null);
  const deletion = useMutation({
    mutationFn(flightId: string) {
      const showProgressAtMs = clock.getMonotonicMs() + PROGRESS_DELAY_MS;
      return database.flights.deleteFlight(flightId, (ratio) => {
        if (clock.getMonotonicMs() > showProgressAtMs) {
          setProgressRatio(ratio);
        }
      });
    },
    onSuccess() {
      showToast("success", translate("history.deleteDialog.success"));
      onDeleted();
    },
    onError: () => showToast("failure", translate("history.deleteDialog.failure")),
    onSettled: () => setProgressRatio(null),
  });

  return (
    <>
      <ConfirmDialog
        confirmLabel={translate("common.delete")}
        isBusy={deletion.isPending}
        isDestructive
        isOpen={flight !== null && progressRatio === null}
        message={translate("history.deleteDialog.message", {
          title: flight ? formatFlightTitle(flight) : "",
        })}
        onCancel={onCancel}
        onConfirm={() => flight && deletion.mutate(flight.id)}
        title={translate("history.deleteDialog.title")}
      />
      <ProgressDialog
        isOpen={progressRatio !== null}
        progressRatio={progressRatio ?? 0}
        title={translate("history.deleteDialog.progressTitle")}
      />
    </>
  );
}
