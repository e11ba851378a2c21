import type { ComponentType } from "react";
import { CabinWindowArtwork } from "@/components/onboarding/CabinWindowArtwork";
import { FlightArcArtwork } from "@/components/onboarding/FlightArcArtwork";
import { SatelliteArtwork } from "@/components/onboarding/SatelliteArtwork";
import type { IconName } from "@/components/ui/Icon";
import type { Hue } from "@/constants/colors";
import type { MessageKey } from "@/i18n/translate";

export interface OnboardingStep {
  hue: Hue;
  /** SVG elements for a 360 by 240 view box, whose backdrop continues past its edges. */
  Artwork: ComponentType;
  titleKey: MessageKey;
  points: { icon: IconName; hue: Hue; textKey: MessageKey }[];
}

/** The disclaimer comes last, so that accepting it is what ends onboarding. */
export const ONBOARDING_STEPS: OnboardingStep[] = [
  {
    hue: "blue",
    Artwork: FlightArcArtwork,
    titleKey: "onboarding.welcome.title",
    points: [
      { icon: "speedometer", hue: "blue", textKey: "onboarding.welcome.live" },
      { icon: "book", hue: "violet", textKey: "onboarding.welcome.relive" },
      { icon: "leaf", hue: "teal", textKey: "onboarding.welcome.breathe" },
    ],
  },
  {
    hue: "teal",
    Artwork: SatelliteArtwork,
    titleKey: "onboarding.permissions.title",
    points: [
      { icon: "navigate", hue: "blue", textKey: "onboarding.permissions.location" },
      { icon: "notifications", hue: "teal", textKey: "onboarding.permissions.notifications" },
      { icon: "lock-closed", hue: "green", textKey: "onboarding.permissions.privacy" },
    ],
  },
  {
    hue: "violet",
    Artwork: CabinWindowArtwork,
    titleKey: "onboarding.disclaimer.title",
    points: [
      { icon: "phone-portrait", hue: "violet", textKey: "common.disclaimer.estimates" },
      { icon: "compass", hue: "amber", textKey: "common.disclaimer.notInstruments" },
      { icon: "cellular", hue: "blue", textKey: "common.disclaimer.reception" },
    ],
  },
];
