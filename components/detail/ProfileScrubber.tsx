import type { ReactNode } from "react";
import { type AccessibilityActionEvent, type LayoutChangeEvent, View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { AXIS_WIDTH } from "@/components/detail/ProfilePanel";
import { getRatio } from "@/graphics/math";
import { getCursorMsAt, stepCursorMs } from "@/graphics/profileCursor";
import { translate } from "@/i18n/translate";
import type { Moment } from "@/types/flight";
import type { TimeRange } from "@/types/graphics";

/** A drag scrubs when it first goes this far sideways, and scrolls when it first goes down. */
const DRAG_THRESHOLD_PX = 8;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface ProfileScrubberProps {
  range: TimeRange;
  moments: readonly Moment[];
  cursorMs: number;
  plotWidth: number;
  /** What a screen reader says of the selected instant. */
  valueText: string;
  onSelect: (timeMs: number) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

export function ProfileScrubber(props: ProfileScrubberProps): ReactNode {
  const { range, moments, cursorMs, plotWidth, valueText, onSelect, onLayout, children } = props;

  function selectAtTouch({ x }: { x: number }): void {
    onSelect(getCursorMsAt(x - AXIS_WIDTH, plotWidth, moments, range));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    onSelect(stepCursorMs(cursorMs, direction, moments, range));
  }

  const pan = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX],
    failOffsetY: [-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX],
    runOnJS: true,
    onActivate: selectAtTouch,
    onUpdate: selectAtTouch,
  });
  const tap = useTapGesture({
    maxDistance: DRAG_THRESHOLD_PX,
    runOnJS: true,
    onActivate: selectAtTouch,
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        // On iOS, role="slider" does not set the adjustable trait.
        accessibilityRole="adjustable"
        accessible
        aria-label={translate("detail.profile.label")}
        aria-valuemax={100}
        aria-valuemin={0}
        aria-valuenow={Math.round(getRatio(cursorMs, range.startMs, range.endMs) * 100)}
        aria-valuetext={valueText}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
