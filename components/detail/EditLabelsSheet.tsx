import type { ReactNode } from "react";
import { TextEntrySheet } from "@/components/ui/TextEntrySheet";
import { MAX_ROUTE_LABEL_LENGTH } from "@/constants/limits";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import type { FlightReference } from "@/types/flight";
import { normalizeLabel } from "@/utils/flightTitle";

const FIELD_NAMES = ["origin", "destination"] as const;

interface EditLabelsSheetProps {
  flight: FlightReference;
  isOpen: boolean;
  onClose: () => void;
}

export function EditLabelsSheet({ flight, isOpen, onClose }: EditLabelsSheetProps): ReactNode {
  const { database } = useServices();
  return (
    <TextEntrySheet
      fields={FIELD_NAMES.map((name) => ({
        name,
        label: translate(`common.routeLabels.${name}`),
        placeholder: translate(`common.routeLabels.${name}Placeholder`),
        maxLength: MAX_ROUTE_LABEL_LENGTH,
      }))}
      initialValues={{
        origin: flight.originLabel ?? "",
        destination: flight.destinationLabel ?? "",
      }}
      isOpen={isOpen}
      onClose={onClose}
      onSave={({ origin, destination }) =>
        database.flights.updateLabels(flight.id, {
          originLabel: normalizeLabel(origin),
          destinationLabel: normalizeLabel(destination),
        })
      }
      title={translate("detail.actions.editLabels")}
    />
  );
}
