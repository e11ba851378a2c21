import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { SPACE } from "@/constants/layout";
import type { YearTotals } from "@/database/flightRepository";
import { useFormatter } from "@/hooks/useFormatter";
import { translate } from "@/i18n/translate";
import { joinMeasurement } from "@/utils/measurementFormatter";

export function YearHeader({ totals }: { totals: YearTotals }): ReactNode {
  const { formatDistance, formatNumber } = useFormatter();
  return (
    <View accessible role="heading" style={styles.header}>
      <AppText variant="smallStrong">{totals.year}</AppText>
      <AppText tone="secondaryText" variant="caption">
        {translate("history.yearTotals", {
          count: totals.flightCount,
          flightCount: formatNumber(totals.flightCount),
          distance: joinMeasurement(formatDistance(totals.distanceM)),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "baseline",
    columnGap: SPACE.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingTop: SPACE.xs,
  },
});
