import type { Phase } from "@/types/flight";

export interface PhaseChange {
  phase: Exclude<Phase, "unknown">;
  /** When the rule fired, which is where the live timeline changes. */
  detectedMs: number;
  /** When the rule's condition began, which is where the saved timeline changes. */
  startMs: number;
  /** The altitude at which the phase began. */
  altitudeM: number | null;
}
