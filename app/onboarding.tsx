import type { ReactNode } from "react";
import { OnboardingFlow } from "@/components/onboarding/OnboardingFlow";
import { Screen } from "@/components/ui/Screen";

export default function OnboardingRoute(): ReactNode {
  return (
    <Screen>
      <OnboardingFlow />
    </Screen>
  );
}
