import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { describeReadout } from "@/components/ui/Readout";
import type { Hue } from "@/constants/colors";
import { SPACE } from "@/constants/layout";
import type { FlightTotals } from "@/database/flightRepository";
import { type Formatter, useFormatter } from "@/hooks/useFormatter";
import { translate } from "@/i18n/translate";
import type { Measurement } from "@/utils/measurementFormatter";

interface TotalTileProps extends Measurement {
  icon: IconName;
  hue: Hue;
  label: string;
}

/** Totals below this many hours show one fraction digit. */
const FRACTIONAL_HOUR_LIMIT = 10;

function formatTotalTime(durationS: number, { formatNumber }: Formatter): Measurement {
  const hours = durationS / 3600;
  if (hours > 0 && hours < 1) {
    return { value: formatNumber(durationS / 60), unit: translate("units.minute") };
  }
  const isShort = hours > 0 && hours < FRACTIONAL_HOUR_LIMIT;
  return { value: formatNumber(hours, isShort ? 1 : 0), unit: translate("units.hour") };
}

function TotalTile({ icon, hue, label, value, unit }: TotalTileProps): ReactNode {
  return (
    <Card accessible aria-label={describeReadout(label, { value, unit })} style={styles.tile}>
      <IconTile hue={hue} icon={icon} size={36} />
      <View style={styles.valueRow}>
        <AppText variant="numeral">{value}</AppText>
        {unit ? (
          <AppText tone="secondaryText" variant="captionStrong">
            {unit}
          </AppText>
        ) : null}
      </View>
      <AppText tone="secondaryText" variant="caption">
        {label}
      </AppText>
    </Card>
  );
}

export function TotalTiles({ totals }: { totals: FlightTotals }): ReactNode {
  const formatter = useFormatter();
  return (
    <View style={styles.tiles}>
      <TotalTile
        hue="blue"
        icon="airplane"
        label={translate("home.totals.flights")}
        unit=""
        value={formatter.formatNumber(totals.flightCount)}
      />
      <TotalTile
        hue="green"
        icon="earth"
        label={translate("home.totals.distance")}
        {...formatter.formatDistance(totals.distanceM)}
      />
      <TotalTile
        hue="orange"
        icon="time"
        label={translate("home.totals.time")}
        {...formatTotalTime(totals.durationS, formatter)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A tile widens for a long figure, and moves to the next row when that is not enough.
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  tile: {
    alignItems: "center",
    flexGrow: 1,
    minWidth: "24%",
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  valueRow: { alignItems: "baseline", flexDirection: "row", gap: 3, marginTop: SPACE.xs },
});
