import type { ReactNode } from "react";
import type { BreathingPlan } from "@/breathing/session";
import { HapticsRow } from "@/components/breathe/HapticsRow";
import { PatternPicker } from "@/components/breathe/PatternPicker";
import { RestingCircle } from "@/components/breathe/RestingCircle";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ScreenFooter, ScreenScrollView } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { saveSettings } from "@/components/ui/saveSettings";
import { SPACE } from "@/constants/layout";
import { translate } from "@/i18n/translate";
import { useSettings } from "@/store/settingsStore";
import { BREATHING_MINUTES } from "@/types/settings";

export function SetupView({ onStart }: { onStart: (plan: BreathingPlan) => void }): ReactNode {
  const pattern = useSettings((settings) => settings.lastPattern);
  const minutes = useSettings((settings) => settings.lastMinutes);
  const hasHaptics = useSettings((settings) => settings.haptics);
  return (
    <>
      <ScreenScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ justifyContent: "center", paddingBottom: SPACE.sm }}
      >
        <RestingCircle icon="leaf" />
        <PatternPicker
          onChange={(lastPattern) => saveSettings({ lastPattern })}
          selectedPattern={pattern}
        />
        <SegmentedControl
          getValueLabel={(value) => translate("units.duration.minutes", { minutes: value })}
          hue="teal"
          label={translate("breathe.length")}
          onChange={(lastMinutes) => saveSettings({ lastMinutes })}
          selectedValue={minutes}
          values={BREATHING_MINUTES}
        />
        <HapticsRow isEnabled={hasHaptics} onChange={(haptics) => saveSettings({ haptics })} />
        <AppText isCentered tone="secondaryText" variant="caption">
          {translate("breathe.advice")}
        </AppText>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          hue="teal"
          icon="play"
          label={translate("breathe.start")}
          onPress={() => onStart({ pattern, minutes, hasHaptics })}
        />
      </ScreenFooter>
    </>
  );
}
