import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PhaseBar } from "@/components/graphics/PhaseBar";
import { RouteMap } from "@/components/graphics/RouteMap";
import { CompassRose } from "@/components/live/CompassRose";
import { PhaseCard } from "@/components/live/PhaseCard";
import { Card } from "@/components/ui/Card";
import { Readout } from "@/components/ui/Readout";
import { SPACE } from "@/constants/layout";
import { type ReadoutName, useLiveReadout } from "@/hooks/useLiveReadout";
import { useLiveSnapshot } from "@/hooks/useLiveSnapshot";
import type { FlightReference, Moment } from "@/types/flight";

export interface RouteAnnotations {
  flight: FlightReference;
  moments?: readonly Moment[];
}

const MIN_MAP_HEIGHT = 150;
/** The timeline's end advances in steps, each far below a pixel after the first minutes. */
const TIMELINE_STEP_MS = 5000;

interface LiveReadoutProps extends Pick<ComponentProps<typeof Readout>, "style" | "variant"> {
  name: ReadoutName;
}

function LiveReadout({ name, ...readoutProps }: LiveReadoutProps): ReactNode {
  return <Readout {...useLiveReadout(name)} {...readoutProps} />;
}

function LiveMap({ flight, moments }: RouteAnnotations): ReactNode {
  const { trace, segments, position, headingDeg, isStale } = useLiveSnapshot((snapshot) => ({
    trace: snapshot.trace,
    segments: snapshot.segments,
    position: snapshot.trace.at(-1),
    headingDeg: snapshot.readings.headingDeg && Math.round(snapshot.readings.headingDeg),
    isStale: snapshot.readings.isStale,
  }));
  return (
    <RouteMap
      height={MIN_MAP_HEIGHT}
      isComplete={false}
      labels={flight}
      marker={position ? { position, headingDeg, isStale } : null}
      moments={moments}
      segments={segments}
      trace={trace}
    />
  );
}

function LiveTimeline({ startMs }: { startMs: number }): ReactNode {
  const segments = useLiveSnapshot((snapshot) => snapshot.segments);
  const endMs = useLiveSnapshot(
    ({ readings }) => Math.ceil(readings.timeMs / TIMELINE_STEP_MS) * TIMELINE_STEP_MS
  );
  return <PhaseBar endMs={endMs} segments={segments} startMs={startMs} />;
}

export function FullInstruments({ flight, moments }: RouteAnnotations): ReactNode {
  return (
    <>
      <View style={styles.mainReadouts}>
        <LiveReadout name="speed" style={styles.mainReadout} variant="numeralLarge" />
        <LiveReadout name="altitude" style={styles.mainReadout} variant="numeralLarge" />
      </View>
      <Card style={styles.detailCard}>
        <CompassRose />
        <View style={styles.detailGrid}>
          <View style={[styles.column, styles.wideColumn]}>
            <LiveReadout name="verticalRate" variant="numeralSmall" />
            <LiveReadout name="smoothness" variant="numeralSmall" />
          </View>
          <View style={styles.column}>
            <LiveReadout name="distance" variant="numeralSmall" />
            <LiveReadout name="accuracy" variant="numeralSmall" />
          </View>
        </View>
      </Card>
      <PhaseCard>
        <LiveTimeline startMs={flight.startedAtMs} />
      </PhaseCard>
      <LiveMap flight={flight} moments={moments} />
    </>
  );
}

const styles = StyleSheet.create({
  mainReadouts: { alignItems: "flex-end", flexDirection: "row", gap: SPACE.sm },
  detailCard: { alignItems: "center", flexDirection: "row", gap: SPACE.md, padding: SPACE.md },
  detailGrid: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.xs,
    rowGap: SPACE.md,
  },
  // The minimum widths hold the usual figures, so the columns stay still as they change.
  column: { flexGrow: 1, gap: SPACE.md, maxWidth: "100%", minWidth: 76 },
  wideColumn: { minWidth: 97 },
  mainReadout: { flex: 1 },
});
