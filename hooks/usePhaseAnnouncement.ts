import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useLiveSnapshot } from "@/hooks/useLiveSnapshot";
import { translate } from "@/i18n/translate";

/** Speaks each new phase. A signal gap is not announced, since one can recur every minute. */
export function usePhaseAnnouncement(): void {
  const phase = useLiveSnapshot(({ readings }) => readings.lastKnownPhase);
  useEffect(() => {
    if (phase) {
      AccessibilityInfo.announceForAccessibility(
        translate("live.phase.announcement", { phase: translate(`common.phases.${phase}`) })
      );
    }
  }, [phase]);
}
