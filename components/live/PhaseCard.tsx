import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import type { Hue } from "@/constants/colors";
import { SPACE } from "@/constants/layout";
import { useLiveSnapshot } from "@/hooks/useLiveSnapshot";
import { translate } from "@/i18n/translate";
import type { Phase } from "@/types/flight";
import type { LiveReadings } from "@/types/telemetry";
import { formatDuration } from "@/utils/duration";
import { formatPhaseTitle, getPhaseStatus, type PhaseStatus } from "@/utils/phaseStatus";

/** Each hue is the phase's color in the light palette. */
const PHASE_TILES: Record<PhaseStatus, { icon: IconName; hue: Hue }> = {
  searching: { icon: "locate", hue: "slate" },
  waiting: { icon: "hourglass", hue: "slate" },
  detecting: { icon: "navigate", hue: "slate" },
  taxi: { icon: "git-commit", hue: "amber" },
  takeoff: { icon: "arrow-up", hue: "orange" },
  climb: { icon: "trending-up", hue: "teal" },
  cruise: { icon: "airplane", hue: "blue" },
  descent: { icon: "trending-down", hue: "violet" },
  landing: { icon: "flag", hue: "green" },
  unknown: { icon: "help", hue: "slate" },
};

function describePhase(status: PhaseStatus, lastKnownPhase: Phase | null): string {
  if (status === "unknown" && lastKnownPhase) {
    const phase = translate(`common.phases.${lastKnownPhase}`).toLowerCase();
    return translate("live.phase.lastSeen", { phase });
  }
  return translate(`live.phase.descriptions.${status}`);
}

function formatPhaseDuration({ phaseStartMs, timeMs }: LiveReadings): string | null {
  const minuteCount = Math.floor((timeMs - (phaseStartMs ?? timeMs)) / 60_000);
  return minuteCount > 0 ? formatDuration(60 * minuteCount) : null;
}

/** `children` go below the phase, for the timeline. */
export function PhaseCard({ children }: { children?: ReactNode }): ReactNode {
  const { status, lastKnownPhase, duration } = useLiveSnapshot(({ readings }) => ({
    status: getPhaseStatus(readings),
    lastKnownPhase: readings.lastKnownPhase,
    duration: formatPhaseDuration(readings),
  }));
  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <IconTile {...PHASE_TILES[status]} size={44} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="title">{formatPhaseTitle(status)}</AppText>
            {duration ? (
              <AppText tone="secondaryText" variant="smallStrong">
                {duration}
              </AppText>
            ) : null}
          </View>
          <AppText tone="secondaryText" variant="caption">
            {describePhase(status, lastKnownPhase)}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.md },
  summary: { alignItems: "center", flexDirection: "row", gap: SPACE.md },
  texts: { flex: 1 },
  titleRow: {
    alignItems: "baseline",
    columnGap: SPACE.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
