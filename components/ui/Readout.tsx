import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { translate } from "@/i18n/translate";
import { joinMeasurement, type Measurement, MISSING_VALUE } from "@/utils/measurementFormatter";

interface ReadoutProps extends Measurement {
  label: string;
  /** A line below the numeral. */
  note?: string;
  variant?: "numeralLarge" | "numeral" | "numeralSmall";
  isDimmed?: boolean;
  style?: ViewProps["style"];
}

/** Returns what a screen reader says for a readout. */
export function describeReadout(label: string, measurement: Measurement, note?: string): string {
  const isMissing = measurement.value === MISSING_VALUE;
  const spokenValue = isMissing ? translate("common.notMeasured") : joinMeasurement(measurement);
  return note ? `${label}: ${spokenValue}, ${note}` : `${label}: ${spokenValue}`;
}

/** A heavy numeral with its unit, under an uppercase label. Screen readers get one element. */
export function Readout({
  label,
  value,
  unit,
  note,
  variant = "numeral",
  isDimmed = false,
  style,
}: ReadoutProps): ReactNode {
  const isMissing = value === MISSING_VALUE;
  return (
    <View accessible aria-label={describeReadout(label, { value, unit }, note)} style={style}>
      <AppText tone="secondaryText" variant="label">
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText tone={isDimmed || isMissing ? "secondaryText" : "text"} variant={variant}>
          {value}
        </AppText>
        {unit && !isMissing ? (
          <AppText tone="secondaryText" variant="captionStrong">
            {unit}
          </AppText>
        ) : null}
      </View>
      {note ? (
        <AppText tone="secondaryText" variant="caption">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: { alignItems: "baseline", columnGap: 3, flexDirection: "row", flexWrap: "wrap" },
});
