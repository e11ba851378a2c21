import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { HUES, type Hue } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";

const EDGE_HEIGHT = 5;

interface HueCardProps extends ViewProps {
  hue: Hue;
  /** Sizes the card with its edge, where `style` lays out its content. */
  frameStyle?: ViewProps["style"];
}

/** A saturated card with a darker lower edge. It clips its artwork. */
export function HueCard({ hue, frameStyle, style, ...viewProps }: HueCardProps): ReactNode {
  return (
    <View style={[styles.edge, { backgroundColor: HUES[hue].edge }, frameStyle]}>
      <View style={[styles.face, { backgroundColor: HUES[hue].fill }, style]} {...viewProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderRadius: RADIUS.sheet, paddingBottom: EDGE_HEIGHT },
  face: { borderRadius: RADIUS.sheet, flexGrow: 1, overflow: "hidden" },
});
