import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type BreathingSession, getPlanDurationMs, type SessionTimer } from "@/breathing/session";
import { ButtonPair } from "@/components/breathe/ButtonPair";
import { CircleStage } from "@/components/breathe/CircleStage";
import { SessionDial } from "@/components/breathe/SessionDial";
import { AppText } from "@/components/ui/AppText";
import { ScreenScrollView } from "@/components/ui/Screen";
import { SPACE } from "@/constants/layout";
import { translate } from "@/i18n/translate";
import { formatDuration, formatStopwatch } from "@/utils/duration";

interface SessionViewProps {
  session: BreathingSession;
  timer: SessionTimer;
}

export function SessionView({ session, timer }: SessionViewProps): ReactNode {
  const { plan, elapsedMs } = session;
  const isPaused = session.status === "paused";
  const remainingS = Math.ceil((getPlanDurationMs(plan) - elapsedMs) / 1000);
  // Whole minutes keep a screen reader from repeating the label over the cues.
  const spokenTimeLeft = translate("breathe.timeLeft", {
    duration: formatDuration(Math.ceil(remainingS / 60) * 60),
  });

  return (
    <>
      <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText isCentered tone="secondaryText" variant="small">
          {translate("breathe.plan", {
            pattern: translate(`breathe.patterns.${plan.pattern}.name`),
            length: translate("breathe.minutes", { count: plan.minutes }),
          })}
        </AppText>
        <CircleStage
          maxSize={440}
          minSize={190}
          renderCircle={(size) => <SessionDial session={session} size={size} />}
        />
        <View accessible aria-label={spokenTimeLeft} role="timer">
          <AppText isCentered style={styles.timeLeft} variant="numeral">
            {formatStopwatch(remainingS)}
          </AppText>
          <AppText isCentered tone="secondaryText" variant="caption">
            {translate("breathe.left")}
          </AppText>
        </View>
      </ScreenScrollView>
      <ButtonPair
        main={
          isPaused
            ? { icon: "play", label: translate("breathe.resume"), onPress: timer.resume }
            : { icon: "pause", label: translate("breathe.pause"), onPress: timer.pause }
        }
        secondary={{
          icon: "stop",
          label: translate("breathe.stop"),
          onPress: () => timer.end("stopped"),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: "space-between",
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.xxl,
  },
  timeLeft: { fontSize: 28, lineHeight: 32 },
});
