import { type ReactNode, useState } from "react";
import { FlightPicker } from "@/components/journal/FlightPicker";
import { ListRow, RowGroup } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useFlightOptionText } from "@/hooks/useFlightOptionText";
import { useFlightReferences } from "@/hooks/useFlightReferences";
import { translate } from "@/i18n/translate";

interface FlightFieldProps {
  flightId: string | null;
  onChange: (flightId: string | null) => void;
}

export function FlightField({ flightId, onChange }: FlightFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: flights } = useFlightReferences();
  const getOptionText = useFlightOptionText();
  // A flight that has been deleted shows as no flight, which is how the note will be saved.
  const flight = flights?.find(({ id }) => id === flightId) ?? null;
  const isUnresolved = flightId !== null && !flights;
  const text = isUnresolved
    ? { title: translate("journal.flightPicker.linked") }
    : getOptionText(flight);

  return (
    <Section title={translate("journal.flightPicker.label")} titleVariant="label">
      <RowGroup>
        <ListRow
          {...text}
          hue={flight || isUnresolved ? "blue" : "slate"}
          icon="airplane"
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <FlightPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(selectedId) => {
          setIsPickerOpen(false);
          onChange(selectedId);
        }}
        selectedId={flight?.id ?? null}
      />
    </Section>
  );
}
