import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { SPACE } from "@/constants/layout";
import { getScaleBar } from "@/graphics/map/scaleBar";
import { useFormatter } from "@/hooks/useFormatter";
import { createStyleHook } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import { useSettings } from "@/store/settingsStore";
import { joinMeasurement } from "@/utils/measurementFormatter";
import { convertDistance } from "@/utils/units";

export function MapScaleBar({ scale }: { scale: number }): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const speedUnit = useSettings((settings) => settings.speedUnit);
  const scaleBar = getScaleBar({ scale }, convertDistance(1, speedUnit));
  if (!scaleBar) {
    return null;
  }
  return (
    <View style={styles.container}>
      <AppText tone="secondaryText" variant="tabLabel">
        {joinMeasurement({
          value: formatNumber(scaleBar.distance, scaleBar.distance < 1 ? 1 : 0),
          unit: translate(`units.distance.${speedUnit}`),
        })}
      </AppText>
      <View style={[styles.bar, { width: scaleBar.lengthPx }]} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { bottom: SPACE.sm, left: SPACE.md, position: "absolute" },
  bar: { borderColor: palette.secondaryText, borderTopWidth: 0, borderWidth: 1, height: 4 },
}));
