import type { ReactNode } from "react";
import { View } from "react-native";
import { interpolate, useDerivedValue } from "react-native-reanimated";
import { getBreathingCycle, getPhasePosition } from "@/breathing/patterns";
import { type BreathingSession, getPlanDurationMs } from "@/breathing/session";
import { BreathingCircle } from "@/components/breathe/BreathingCircle";
import { CountdownRing } from "@/components/breathe/CountdownRing";
import { AppText } from "@/components/ui/AppText";
import { ON_HUE } from "@/constants/colors";
import { useAnimatedElapsedMs } from "@/hooks/useAnimatedElapsedMs";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { translate } from "@/i18n/translate";

/** Font sizes as shares of the dial's size, chosen so that the longest cue fits the smallest core. */
const CUE_SIZE_RATIO = 0.068;
const COUNT_SIZE_RATIO = 0.18;
const LINE_HEIGHT_RATIO = 1.2;

function getFontStyle(fontSize: number): { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

/** The circle, its cue and the countdown ring of a running or paused session. */
export function SessionDial({
  session,
  size,
}: {
  session: BreathingSession;
  size: number;
}): ReactNode {
  const { plan } = session;
  const isPaused = session.status === "paused";
  const { cue, remainingMs } = getPhasePosition(plan.pattern, session.elapsedMs);
  const cueText = translate(isPaused ? "breathe.paused" : `breathe.cues.${cue}`);
  const animatedElapsedMs = useAnimatedElapsedMs(session);
  const cycle = getBreathingCycle(plan.pattern);
  const fullness = useDerivedValue(() => {
    const cycleTimeMs = animatedElapsedMs.get() % cycle.durationMs;
    const linearFullness = interpolate(cycleTimeMs, cycle.timesMs, cycle.fullnesses);
    // A half cosine starts and ends each breath slowly.
    return (1 - Math.cos(Math.PI * linearFullness)) / 2;
  });

  useAnnouncement(cueText);

  // The label omits the count, which a screen reader would otherwise repeat every second.
  return (
    <View accessible aria-label={cueText} role="img">
      <CountdownRing
        durationMs={getPlanDurationMs(plan)}
        elapsedMs={animatedElapsedMs}
        isPaused={isPaused}
        size={size}
      />
      <BreathingCircle fullness={fullness} size={size}>
        <AppText
          color={ON_HUE}
          maxFontSizeMultiplier={1}
          style={getFontStyle(size * CUE_SIZE_RATIO)}
          variant="title"
        >
          {cueText}
        </AppText>
        {isPaused ? null : (
          <AppText
            color={ON_HUE}
            style={[getFontStyle(size * COUNT_SIZE_RATIO), { letterSpacing: 0 }]}
            variant="numeralHuge"
          >
            {Math.ceil(remainingMs / 1000)}
          </AppText>
        )}
      </BreathingCircle>
    </View>
  );
}
