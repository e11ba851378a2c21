import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { RADIUS } from "@/constants/layout";
import { layOutPhaseBar, type RatioRange } from "@/graphics/phaseBlocks";
import { listKnownPhaseSpans } from "@/graphics/phaseSpans";
import { createStyleHook, usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import type { Phase, PhaseSegment } from "@/types/flight";
import type { TimeRange } from "@/types/graphics";

const BAR_HEIGHT = 12;
const SPACING_RATIO = 0.005;
const HATCH_SIZE = 6;
/** A diagonal of the tile, and the two corners that join it to its neighbours. */
const HATCH_PATH = "M0 6L6 0M-1 1L1 -1M5 7L7 5";

interface PhaseBarProps extends TimeRange {
  segments: readonly PhaseSegment[];
}

function getRectProps({ startRatio, endRatio }: RatioRange): Record<string, string | number> {
  const spacing = endRatio > 1 - SPACING_RATIO ? 0 : SPACING_RATIO;
  const widthRatio = Math.max((endRatio - startRatio) * 0.75, endRatio - startRatio - spacing);
  return {
    x: `${(startRatio * 100).toFixed(1)}%`,
    width: `${(widthRatio * 100).toFixed(1)}%`,
    height: BAR_HEIGHT,
  };
}

function describePhases(segments: readonly PhaseSegment[], endMs: number): string {
  const phases = listKnownPhaseSpans(segments, endMs)
    .map(({ phase }) => translate(`common.phases.${phase}`))
    .join(", ");
  return translate(phases ? "graphics.phaseBar.summary" : "graphics.phaseBar.empty", { phases });
}

function Hatch({ id, color, width }: { id: string; color: string; width: number }): ReactNode {
  return (
    <Pattern height={HATCH_SIZE} id={id} patternUnits="userSpaceOnUse" width={HATCH_SIZE}>
      <Path d={HATCH_PATH} stroke={color} strokeWidth={width} />
    </Pattern>
  );
}

/** A long gap is hatched in gray; where short gaps recur, the phase's own color is hatched. */
export function PhaseBar({ segments, startMs, endMs }: PhaseBarProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const gapId = useId();
  const intermittentId = useId();
  const { blocks, intermittentRanges } = layOutPhaseBar(segments, { startMs, endMs });

  function getFill(phase: Phase | null): string {
    if (phase === null) {
      return palette.border;
    }
    return phase === "unknown" ? `url(#${gapId})` : palette.phases[phase];
  }

  return (
    <View
      accessible
      aria-label={describePhases(segments, endMs)}
      role="img"
      style={[styles.bar, blocks.length === 0 && styles.empty]}
    >
      <Svg height={BAR_HEIGHT} width="100%">
        <Defs>
          <Hatch color={palette.phases.unknown} id={gapId} width={1.5} />
          <Hatch color={palette.card} id={intermittentId} width={1} />
        </Defs>
        {blocks.map((block) => (
          <Rect {...getRectProps(block)} fill={getFill(block.phase)} key={block.startMs} />
        ))}
        {intermittentRanges.map((range) => (
          <Rect {...getRectProps(range)} fill={`url(#${intermittentId})`} key={range.startMs} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { borderRadius: RADIUS.pill, height: BAR_HEIGHT, overflow: "hidden" },
  empty: { backgroundColor: palette.border },
}));
