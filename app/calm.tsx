import type { ReactNode } from "react";
import { BreatheContent } from "@/components/breathe/BreatheContent";
import { leaveScreen, StackHeader } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useRecordingFlightId } from "@/hooks/useRecordingFlightId";
import { translate } from "@/i18n/translate";

/** Breathe, pushed over Live. */
export default function CalmRoute(): ReactNode {
  const isRecording = useRecordingFlightId() !== null;
  return (
    <Screen>
      <StackHeader
        subtitle={isRecording ? translate("breathe.stillRecording") : null}
        title={translate("common.tabs.breathe")}
      />
      <BreatheContent onDone={leaveScreen} />
    </Screen>
  );
}
