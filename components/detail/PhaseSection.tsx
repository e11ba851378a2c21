import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { ExpandableList } from "@/components/detail/ExpandableList";
import { PhaseBar } from "@/components/graphics/PhaseBar";
import { AppText } from "@/components/ui/AppText";
import { RowGroup } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "@/constants/layout";
import { layOutPhaseBar } from "@/graphics/phaseBlocks";
import { listKnownPhaseSpans, type PhaseSpan } from "@/graphics/phaseSpans";
import { useFormatter } from "@/hooks/useFormatter";
import { createStyleHook, usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import type { Flight, PhaseSegment } from "@/types/flight";
import type { TimeRange } from "@/types/graphics";
import { formatDuration } from "@/utils/duration";

const INITIAL_ROW_COUNT = 12;

interface PhaseRowProps {
  span: PhaseSpan;
  utcOffsetMin: number;
  onJump: (timeMs: number) => void;
}

function PhaseRow({ span, utcOffsetMin, onJump }: PhaseRowProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { formatTime } = useFormatter();
  const phase = translate(`common.phases.${span.phase}`);
  const time = formatTime(span.startMs, utcOffsetMin);
  const duration = formatDuration((span.endMs - span.startMs) / 1000);
  return (
    <Pressable
      accessibilityHint={translate("detail.jumpHint")}
      aria-label={translate("detail.phases.row", { phase, time, duration })}
      onPress={() => onJump(span.startMs)}
      role="button"
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={[styles.dot, { backgroundColor: palette.phases[span.phase] }]} />
      <AppText variant="bodyStrong">{phase}</AppText>
      <View style={styles.figures}>
        <AppText style={styles.time} tone="secondaryText" variant="small">
          {time}
        </AppText>
        <AppText style={styles.duration} variant="small">
          {duration}
        </AppText>
      </View>
    </Pressable>
  );
}

interface PhaseSectionProps {
  flight: Flight;
  segments: readonly PhaseSegment[];
  range: TimeRange;
  onJump: (timeMs: number) => void;
}

export function PhaseSection({ flight, segments, range, onJump }: PhaseSectionProps): ReactNode {
  const styles = useStyles();
  const spans = listKnownPhaseSpans(segments, range.endMs);
  const percent = Math.round(flight.gpsCoverageRatio * 100);
  const { blocks, intermittentRanges } = layOutPhaseBar(segments, range);
  const isHatched =
    intermittentRanges.length > 0 || blocks.some(({ phase }) => phase === "unknown");
  const footnote = [
    spans.length === 0 && translate("detail.phases.empty"),
    translate("detail.phases.coverage", { percent }),
    isHatched && translate("detail.phases.gaps"),
  ]
    .filter(Boolean)
    .join(" ");

  return (
    <Section title={translate("detail.phases.title")}>
      <RowGroup>
        <View style={styles.bar}>
          <PhaseBar {...range} segments={segments} />
        </View>
        <ExpandableList
          initialCount={INITIAL_ROW_COUNT}
          items={spans}
          renderItem={(span) => (
            <PhaseRow
              key={`${span.phase}-${span.startMs}`}
              onJump={onJump}
              span={span}
              utcOffsetMin={flight.utcOffsetMin}
            />
          )}
        />
        <AppText style={styles.footnote} tone="secondaryText" variant="caption">
          {footnote}
        </AppText>
      </RowGroup>
    </Section>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { paddingBottom: SPACE.xs, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  row: {
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACE.md,
    flexDirection: "row",
    flexWrap: "wrap",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  pressed: { backgroundColor: palette.border },
  dot: { borderRadius: RADIUS.pill, height: 10, width: 10 },
  figures: { columnGap: SPACE.md, flexDirection: "row", marginLeft: "auto" },
  time: { fontVariant: ["tabular-nums"] },
  duration: { fontVariant: ["tabular-nums"], minWidth: 88, textAlign: "right" },
  footnote: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
