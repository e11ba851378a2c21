import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { CHIP_TINT_OPACITY } from "@/constants/colors";
import { RADIUS, SPACE } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

interface ChipProps {
  label: string;
  /** A text or phase color of the palette. The fill is a tint of it. */
  color: string;
  icon?: IconName;
}

/** The tint alone does not stand out from a dark card. */
const BORDER_ALPHA_HEX = "38";

export function Chip({ label, color, icon }: ChipProps): ReactNode {
  const palette = usePalette();
  return (
    // The opaque base keeps the label's contrast the same on every surface.
    <View
      style={[
        styles.chip,
        { backgroundColor: palette.background, borderColor: `${color}${BORDER_ALPHA_HEX}` },
      ]}
    >
      <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: color }]} />
      {icon ? <Icon color={color} name={icon} size={13} /> : null}
      <AppText color={color} numberOfLines={1} style={styles.label} variant="captionStrong">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: "row",
    flexShrink: 1,
    gap: SPACE.xs,
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
  tint: { borderRadius: RADIUS.pill, opacity: CHIP_TINT_OPACITY },
  label: { flexShrink: 1 },
});
