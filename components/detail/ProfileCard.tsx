import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AXIS_WIDTH, ProfilePanel } from "@/components/detail/ProfilePanel";
import { ProfileScrubber } from "@/components/detail/ProfileScrubber";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { SPACE } from "@/constants/layout";
import type { FlightDetail } from "@/database/flightRepository";
import { listKnownPhaseSpans } from "@/graphics/phaseSpans";
import type { FlightCursor } from "@/graphics/profileCursor";
import { useFormatter } from "@/hooks/useFormatter";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import type { Phase } from "@/types/flight";
import type { TimeRange } from "@/types/graphics";
import { joinMeasurement, MISSING_VALUE } from "@/utils/measurementFormatter";

interface ProfileCardProps {
  detail: FlightDetail;
  range: TimeRange;
  cursor: FlightCursor;
  cursorColor: string;
  onSelect: (timeMs: number) => void;
}

function describePhase(phase: Phase | null): string {
  if (phase === null) {
    return translate("detail.profile.noPhase");
  }
  return translate(phase === "unknown" ? "detail.profile.noSignal" : `common.phases.${phase}`);
}

function TimeAxis({ range, utcOffsetMin }: { range: TimeRange; utcOffsetMin: number }): ReactNode {
  const { formatTime } = useFormatter();
  const { startMs, endMs } = range;
  const ticksMs = { start: startMs, middle: (startMs + endMs) / 2, end: endMs };
  return (
    <View style={styles.timeAxis}>
      {Object.entries(ticksMs).map(([name, timeMs]) => (
        <AppText key={name} tone="secondaryText" variant="tabLabel">
          {formatTime(timeMs, utcOffsetMin)}
        </AppText>
      ))}
    </View>
  );
}

export function ProfileCard(props: ProfileCardProps): ReactNode {
  const { detail, range, cursor, cursorColor, onSelect } = props;
  const { timeMs: cursorMs, reading, phase, moment } = cursor;
  const { flight, segments, moments, graphics } = detail;
  const palette = usePalette();
  const { formatAltitude, formatSpeed, formatTime } = useFormatter();
  const [size, handleLayout] = useLayoutSize();
  const plotWidth = size ? size.width - AXIS_WIDTH : 0;

  const spans = listKnownPhaseSpans(segments, range.endMs);
  const time = formatTime(cursorMs, flight.utcOffsetMin);
  const title = moment ? `${time} · ${moment.label ?? translate("detail.moments.untitled")}` : time;
  const altitude = joinMeasurement(formatAltitude(reading.altitudeM));
  const speed = joinMeasurement(formatSpeed(reading.speedMps));
  const panelProps = { profile: graphics.profile, range, spans, cursorMs, cursorColor, plotWidth };

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.header}>
        <AppText numberOfLines={1} style={styles.title} variant="bodyStrong">
          {title}
        </AppText>
        <View>
          <Chip color={palette.phases[phase ?? "unknown"]} label={describePhase(phase)} />
        </View>
      </View>
      <ProfileScrubber
        cursorMs={cursorMs}
        moments={moments}
        onLayout={handleLayout}
        onSelect={onSelect}
        plotWidth={plotWidth}
        range={range}
        valueText={[title, describePhase(phase), altitude, speed]
          .filter((text) => text !== MISSING_VALUE)
          .join(", ")}
      >
        <ProfilePanel {...panelProps} moments={moments} quantity="altitudeM" valueText={altitude} />
        <ProfilePanel {...panelProps} quantity="speedMps" valueText={speed} />
        <TimeAxis range={range} utcOffsetMin={flight.utcOffsetMin} />
      </ProfileScrubber>
      <AppText aria-hidden isCentered tone="secondaryText" variant="caption">
        {translate("detail.profile.hint")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  header: { alignItems: "center", flexDirection: "row", gap: SPACE.sm },
  title: { flex: 1, fontVariant: ["tabular-nums"] },
  timeAxis: { flexDirection: "row", justifyContent: "space-between", paddingLeft: AXIS_WIDTH },
});
