import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatDurationReadout } from "@/components/detail/formatDurationReadout";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Readout } from "@/components/ui/Readout";
import { SPACE } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { useLifetimeStats } from "@/hooks/useLifetimeStats";
import { usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import type { Flight } from "@/types/flight";

const RECORD_NAMES = ["durationS", "maxSpeedMps", "maxAltitudeM"] as const;
/** The window width, measured in text size, that three columns of figures need. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 370;

function RecordChips({ flightId }: { flightId: string }): ReactNode {
  const palette = usePalette();
  const { data: stats } = useLifetimeStats();
  const heldNames = RECORD_NAMES.filter((name) => stats?.records[name]?.flight.id === flightId);
  // An only flight holds every record without having beaten anything.
  if (heldNames.length === 0 || stats?.totals.flightCount === 1) {
    return null;
  }
  return (
    <View accessible style={styles.records} testID="held-records">
      <AppText tone="secondaryText" variant="label">
        {translate("detail.records.title", { count: heldNames.length })}
      </AppText>
      <View style={styles.chips}>
        {heldNames.map((name) => (
          <Chip
            color={palette.caution}
            icon="trophy"
            key={name}
            label={translate(`detail.records.${name}`)}
          />
        ))}
      </View>
    </View>
  );
}

export function StatsCard({ flight }: { flight: Flight }): ReactNode {
  const { formatAltitude, formatDistance, formatNumber, formatSpeed } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = width / fontScale >= MIN_WIDTH_FOR_THREE_COLUMNS ? styles.third : styles.half;
  const stats = [
    ["duration", formatDurationReadout(flight.durationS)],
    ["airTime", formatDurationReadout(flight.airTimeS)],
    ["distance", formatDistance(flight.distanceM)],
    ["maxSpeed", formatSpeed(flight.maxSpeedMps)],
    ["maxAltitude", formatAltitude(flight.maxAltitudeM)],
    ["smoothness", { value: formatNumber(flight.avgSmoothness), unit: "" }],
  ] as const;

  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {stats.map(([name, measurement]) => (
          <Readout
            {...measurement}
            key={name}
            label={translate(`detail.stats.${name}`)}
            style={cellStyle}
          />
        ))}
      </View>
      <RecordChips flightId={flight.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.md },
  half: { minWidth: "50%", paddingRight: SPACE.xs },
  third: { minWidth: "33.3%", paddingRight: SPACE.xs },
  records: { gap: SPACE.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
});
