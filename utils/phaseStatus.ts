import { translate } from "@/i18n/translate";
import type { Phase } from "@/types/flight";
import type { LiveReadings } from "@/types/telemetry";

/** The detected phase, or the reason why there is none yet. */
export type PhaseStatus = Phase | "searching" | "waiting" | "detecting";

/** Above a brisk walk. */
const MOVING_SPEED_MPS = 3;

export function getPhaseStatus({ phase, position, speedMps }: LiveReadings): PhaseStatus {
  if (phase) {
    return phase;
  }
  if (!position) {
    return "searching";
  }
  return (speedMps ?? 0) < MOVING_SPEED_MPS ? "waiting" : "detecting";
}

export function formatPhaseTitle(status: PhaseStatus): string {
  return status === "searching" || status === "waiting" || status === "detecting"
    ? translate(`live.phase.titles.${status}`)
    : translate(`common.phases.${status}`);
}
