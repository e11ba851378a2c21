import { router } from "expo-router";
import type { ReactNode } from "react";
import { HeroCard } from "@/components/home/HeroCard";
import { ElapsedStatus } from "@/components/live/ElapsedStatus";
import { PermissionSheet } from "@/components/setup/PermissionSheet";
import { ON_HUE } from "@/constants/colors";
import { useFormatter } from "@/hooks/useFormatter";
import { usePermissionGate } from "@/hooks/usePermissionGate";
import { useRecorderSummary } from "@/hooks/useRecorderSummary";
import { translate } from "@/i18n/translate";
import { reopenRecovery } from "@/store/recoveryStore";
import { formatPhaseTitle } from "@/utils/phaseStatus";

function StartCard(): ReactNode {
  const gate = usePermissionGate(() => router.navigate("/setup"));
  return (
    <>
      <HeroCard
        actionIcon="radio-button-on"
        actionLabel={translate("home.start.action")}
        hue="blue"
        message={translate("home.start.message")}
        onPress={gate.start}
        title={translate("home.start.title")}
      />
      <PermissionSheet gate={gate} />
    </>
  );
}

/** Starts a flight, or leads back to the one that is active. */
export function RecorderCard(): ReactNode {
  const { formatFlightTitle } = useFormatter();
  const summary = useRecorderSummary();

  if (summary.status === "idle") {
    return <StartCard />;
  }
  if (summary.status === "interrupted") {
    return (
      <HeroCard
        actionIcon="play"
        actionLabel={translate("home.interrupted.action")}
        hue="amber"
        message={formatFlightTitle(summary.flight)}
        onPress={reopenRecovery}
        title={translate("home.interrupted.title")}
      />
    );
  }
  return (
    <HeroCard
      actionIcon="speedometer"
      actionLabel={translate("home.recording.action")}
      hue="blue"
      message={formatFlightTitle(summary.flight)}
      onPress={() => router.navigate("/live")}
      title={formatPhaseTitle(summary.phaseStatus)}
    >
      <ElapsedStatus color={ON_HUE} elapsedS={summary.elapsedS} source="recording" />
    </HeroCard>
  );
}
