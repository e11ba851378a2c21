import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListRow, RowGroup } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import type { PersonalRecords } from "@/database/flightRepository";
import { useFormatter } from "@/hooks/useFormatter";
import { translate } from "@/i18n/translate";
import { formatDuration } from "@/utils/duration";
import { joinMeasurement } from "@/utils/measurementFormatter";

const RECORD_ROWS = [
  { name: "durationS", icon: "hourglass", hue: "indigo" },
  { name: "maxSpeedMps", icon: "speedometer", hue: "rose" },
  { name: "maxAltitudeM", icon: "trending-up", hue: "teal" },
] as const;

export function RecordList({ records }: { records: PersonalRecords }): ReactNode {
  const { formatAltitude, formatFlightTitle, formatSpeed } = useFormatter();
  const valueFormatters: Record<keyof PersonalRecords, (value: number) => string> = {
    durationS: formatDuration,
    maxSpeedMps: (speedMps) => joinMeasurement(formatSpeed(speedMps)),
    maxAltitudeM: (altitudeM) => joinMeasurement(formatAltitude(altitudeM)),
  };

  return (
    <Section title={translate("home.records.title")}>
      <RowGroup>
        {RECORD_ROWS.map(({ name, icon, hue }) => {
          const record = records[name];
          return (
            <ListRow
              hue={hue}
              icon={icon}
              key={name}
              onPress={record ? () => router.navigate(`/flight/${record.flight.id}`) : undefined}
              subtitle={
                record ? formatFlightTitle(record.flight) : translate("home.records.unmeasured")
              }
              title={translate(`home.records.${name}`)}
              value={record ? valueFormatters[name](record.value) : undefined}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
