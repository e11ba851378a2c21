import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { OnboardingPage } from "@/components/onboarding/OnboardingPage";
import { ONBOARDING_STEPS } from "@/components/onboarding/steps";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenFooter } from "@/components/ui/Screen";
import { saveSettings } from "@/components/ui/saveSettings";
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, RADIUS, SPACE } from "@/constants/layout";
import { useBackButton } from "@/hooks/useBackButton";
import { createStyleHook } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";

const STEP_COUNT = ONBOARDING_STEPS.length;

function acceptDisclaimer(): void {
  saveSettings({ disclaimerAccepted: true });
}

export function OnboardingFlow(): ReactNode {
  const styles = useStyles();
  const [stepIndex, setStepIndex] = useState(0);
  const step = ONBOARDING_STEPS[stepIndex];
  const isLastStep = stepIndex === STEP_COUNT - 1;
  const goBack = (): void => setStepIndex(stepIndex - 1);
  useBackButton(goBack, stepIndex > 0);

  return (
    <>
      <View style={styles.topBar}>
        <View style={styles.slot}>
          {stepIndex > 0 ? (
            <IconButton icon="chevron-back" label={translate("common.back")} onPress={goBack} />
          ) : null}
        </View>
        <View
          accessible
          aria-label={translate("onboarding.progress", {
            step: stepIndex + 1,
            stepCount: STEP_COUNT,
          })}
          role="progressbar"
          style={styles.progress}
        >
          {ONBOARDING_STEPS.map(({ titleKey }, index) => (
            <View key={titleKey} style={[styles.segment, index <= stepIndex && styles.reached]} />
          ))}
        </View>
        <View style={styles.slot} />
      </View>
      {step ? <OnboardingPage key={step.titleKey} step={step} /> : null}
      <ScreenFooter>
        <Button
          label={translate(isLastStep ? "onboarding.accept" : "onboarding.continue")}
          onPress={isLastStep ? acceptDisclaimer : () => setStepIndex(stepIndex + 1)}
        />
      </ScreenFooter>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  topBar: {
    ...CONTENT_COLUMN,
    alignItems: "center",
    flexDirection: "row",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  slot: { height: MIN_TOUCH_SIZE, width: MIN_TOUCH_SIZE },
  progress: { flex: 1, flexDirection: "row", gap: SPACE.sm },
  segment: { backgroundColor: palette.border, borderRadius: RADIUS.pill, flex: 1, height: 6 },
  reached: { backgroundColor: palette.accent },
}));
