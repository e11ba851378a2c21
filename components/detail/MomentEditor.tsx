import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { TextEntrySheet } from "@/components/ui/TextEntrySheet";
import { showSaveFailure } from "@/components/ui/toast";
import { MAX_MOMENT_LABEL_LENGTH } from "@/constants/limits";
import { replaceDnaMoments } from "@/graphics/flightDna";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import type { Flight, Moment } from "@/types/flight";
import type { FlightDna } from "@/types/graphics";
import { normalizeLabel } from "@/utils/flightTitle";

interface MomentEditorProps {
  /** Null closes the editor. */
  moment: Moment | null;
  moments: readonly Moment[];
  flight: Flight;
  dna: FlightDna;
  onClose: () => void;
}

export function MomentEditor(props: MomentEditorProps): ReactNode {
  const { moment, moments, flight, dna, onClose } = props;
  const { database } = useServices();
  const { formatTime } = useFormatter();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deletion = useMutation({
    mutationFn(momentId: string) {
      const remainingMoments = moments.filter(({ id }) => id !== momentId);
      const newDna = replaceDnaMoments(dna, flight.startedAtMs, remainingMoments);
      return database.flights.deleteMoment(momentId, newDna);
    },
    onSuccess() {
      setIsConfirmingDelete(false);
      onClose();
    },
    onError: showSaveFailure,
  });

  async function saveLabel({ label }: { label: string }): Promise<void> {
    if (moment) {
      await database.flights.renameMoment(moment.id, normalizeLabel(label));
    }
  }

  return (
    <>
      <TextEntrySheet
        fields={[
          {
            name: "label",
            label: translate("detail.moments.label"),
            placeholder: translate("detail.moments.placeholder"),
            maxLength: MAX_MOMENT_LABEL_LENGTH,
          },
        ]}
        hue="amber"
        initialValues={{ label: moment?.label ?? "" }}
        isOpen={moment !== null}
        onClose={onClose}
        onSave={saveLabel}
        title={translate("detail.moments.sheetTitle", {
          time: moment ? formatTime(moment.timeMs, flight.utcOffsetMin) : "",
        })}
      >
        <Button
          isDestructive
          label={translate("detail.moments.delete")}
          onPress={() => setIsConfirmingDelete(true)}
          variant="plain"
        />
      </TextEntrySheet>
      <ConfirmDialog
        confirmLabel={translate("common.delete")}
        isBusy={deletion.isPending}
        isDestructive
        isOpen={isConfirmingDelete}
        message={translate("detail.moments.deleteMessage", {
          label: moment?.label ?? translate("detail.moments.untitled"),
        })}
        onCancel={() => setIsConfirmingDelete(false)}
        onConfirm={() => moment && deletion.mutate(moment.id)}
        title={translate("detail.moments.deleteTitle")}
      />
    </>
  );
}
