import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { HUES, type Hue } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";

const EDGE_HEIGHT = 5;

/** A saturated card with a darker lower edge. It clips its artwork. */
export function HueCard({ hue, style, ...viewProps }: ViewProps & { hue: Hue }): ReactNode {
  return (
    <View style={[styles.edge, { backgroundColor: HUES[hue].edge }]}>
      <View style={[styles.face, { backgroundColor: HUES[hue].fill }, style]} {...viewProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderRadius: RADIUS.sheet, paddingBottom: EDGE_HEIGHT },
  face: { borderRadius: RADIUS.sheet, overflow: "hidden" },
});
