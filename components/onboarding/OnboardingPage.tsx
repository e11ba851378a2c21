import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";
import { HueCard } from "@/components/illustration/HueCard";
import type { OnboardingStep } from "@/components/onboarding/steps";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { ScreenScrollView } from "@/components/ui/Screen";
import { SPACE } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { translate } from "@/i18n/translate";

/** In a shorter window the text is smaller, so that the whole disclaimer shows above Accept. */
const MIN_REGULAR_HEIGHT = 700;
/** The artwork takes the height that the text leaves, within these bounds. */
const MIN_ARTWORK_HEIGHT = 110;
const MAX_ARTWORK_HEIGHT_RATIO = 0.34;

export function OnboardingPage({ step }: { step: OnboardingStep }): ReactNode {
  const { height } = useWindowDimensions();
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const artworkStyle = [styles.artwork, { maxHeight: height * MAX_ARTWORK_HEIGHT_RATIO }];
  const title = translate(step.titleKey);

  // Focus stays on the bottom button, so a screen reader would not notice the new page.
  useAnnouncement(title);

  return (
    <ScreenScrollView contentContainerStyle={!isCompact && styles.content}>
      <HueCard aria-hidden frameStyle={artworkStyle} hue={step.hue}>
        <Svg
          height="100%"
          preserveAspectRatio="xMidYMax meet"
          style={StyleSheet.absoluteFill}
          viewBox="0 0 360 240"
          width="100%"
        >
          <step.Artwork />
        </Svg>
      </HueCard>
      <AppText
        role="heading"
        style={!isCompact && styles.title}
        variant={isCompact ? "title" : "screenTitle"}
      >
        {title}
      </AppText>
      {step.points.map(({ icon, hue, textKey }) => (
        <View key={textKey} style={styles.point}>
          <IconTile hue={hue} icon={icon} size={isCompact ? 32 : 40} />
          <AppText style={styles.pointText} variant={isCompact ? "small" : "body"}>
            {translate(textKey)}
          </AppText>
        </View>
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, paddingTop: SPACE.sm },
  artwork: { flexGrow: 1, minHeight: MIN_ARTWORK_HEIGHT },
  title: { marginTop: SPACE.sm },
  point: { alignItems: "center", flexDirection: "row", gap: SPACE.md },
  pointText: { flex: 1 },
});
