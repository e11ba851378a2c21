import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayoutSize } from "@/hooks/useLayoutSize";

interface CircleStageProps {
  /** The stage takes this height even when the screen must then scroll. Zero is not measured. */
  minSize?: number;
  maxSize: number;
  renderCircle: (size: number) => ReactNode;
}

/** A smaller circle would be clutter, so a crowded screen shows none. */
const MIN_VISIBLE_SIZE = 72;

/** Takes the free height of a screen and centers the largest circle that fits. */
export function CircleStage({ minSize = 1, maxSize, renderCircle }: CircleStageProps): ReactNode {
  const [stage, onLayout] = useLayoutSize();
  const size = stage ? Math.floor(Math.min(stage.width, stage.height, maxSize)) : 0;
  return (
    <View onLayout={onLayout} style={{ flexGrow: 1, maxHeight: maxSize, minHeight: minSize }}>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        {size >= MIN_VISIBLE_SIZE ? renderCircle(size) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: "center", justifyContent: "center" } });
