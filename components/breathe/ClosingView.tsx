import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { getPhasePosition } from "@/breathing/patterns";
import type { BreathingSession, EndStatus } from "@/breathing/session";
import { ButtonPair } from "@/components/breathe/ButtonPair";
import { RestingCircle } from "@/components/breathe/RestingCircle";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Readout } from "@/components/ui/Readout";
import { ScreenScrollView } from "@/components/ui/Screen";
import { SPACE } from "@/constants/layout";
import { useIsForeground } from "@/hooks/useIsForeground";
import { translate } from "@/i18n/translate";
import { formatStopwatch } from "@/utils/duration";

interface ClosingViewProps {
  session: BreathingSession;
  status: EndStatus;
  onRestart: () => void;
  onDone: () => void;
}

export function ClosingView({ session, status, onRestart, onDone }: ClosingViewProps): ReactNode {
  const isForeground = useIsForeground();
  const { completedCycleCount } = getPhasePosition(session.plan.pattern, session.elapsedMs);
  const title = translate(`breathe.closing.${status}.title`);

  useEffect(() => {
    if (isForeground) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [isForeground, title]);

  return (
    <>
      <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <RestingCircle icon={status === "finished" ? "checkmark" : "leaf"} />
        <View style={styles.texts}>
          <AppText isCentered role="heading" variant="title">
            {title}
          </AppText>
          <AppText isCentered tone="secondaryText">
            {translate(`breathe.closing.${status}.message`)}
          </AppText>
        </View>
        <Card style={styles.summary}>
          <Readout
            label={translate("breathe.closing.time")}
            style={styles.readout}
            unit=""
            value={formatStopwatch(session.elapsedMs / 1000)}
          />
          {completedCycleCount > 0 ? (
            <Readout
              label={translate("breathe.closing.breaths")}
              style={styles.readout}
              unit=""
              value={String(completedCycleCount)}
            />
          ) : null}
        </Card>
      </ScreenScrollView>
      <ButtonPair
        main={{ label: translate("breathe.restart"), onPress: onRestart }}
        secondary={{ label: translate("common.done"), onPress: onDone }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
  texts: { alignSelf: "center", gap: SPACE.sm, marginBottom: SPACE.md, maxWidth: 340 },
  summary: { flexDirection: "row", gap: SPACE.sm, paddingVertical: SPACE.md },
  readout: { alignItems: "center", flex: 1 },
});
