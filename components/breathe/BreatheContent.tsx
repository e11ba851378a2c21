import type { ReactNode } from "react";
import Animated, { css } from "react-native-reanimated";
import { ClosingView } from "@/components/breathe/ClosingView";
import { SessionView } from "@/components/breathe/SessionView";
import { SetupView } from "@/components/breathe/SetupView";
import { useBreathingSession } from "@/hooks/useBreathingSession";

/** `onDone` replaces the return to the setup view after a session. */
export function BreatheContent({ onDone }: { onDone?: () => void }): ReactNode {
  const { session, timer } = useBreathingSession();
  if (!session) {
    return <SetupView onStart={timer.start} />;
  }
  const { plan, status } = session;
  const isActive = status === "running" || status === "paused";
  return (
    <Animated.View key={isActive ? "session" : "closing"} style={styles.view}>
      {isActive ? (
        <SessionView session={session} timer={timer} />
      ) : (
        <ClosingView
          onDone={onDone ?? timer.reset}
          onRestart={() => timer.start(plan)}
          session={session}
          status={status}
        />
      )}
    </Animated.View>
  );
}

const styles = css.create({
  view: {
    animationDuration: 600,
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    flex: 1,
  },
});
