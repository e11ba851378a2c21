import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { ElapsedStatus } from "@/components/live/ElapsedStatus";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { HUES, type Hue, ON_HUE } from "@/constants/colors";
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACE } from "@/constants/layout";
import { useRecorderSummary } from "@/hooks/useRecorderSummary";
import { translate } from "@/i18n/translate";
import { reopenRecovery } from "@/store/recoveryStore";
import { formatPhaseTitle } from "@/utils/phaseStatus";

interface BarProps {
  hue: Hue;
  title: string;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  children?: ReactNode;
}

function Bar({ hue, title, label, onPress, children }: BarProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      role="button"
      style={({ pressed }) => ({ backgroundColor: HUES[hue][pressed ? "edge" : "fill"] })}
    >
      <View aria-hidden style={styles.row}>
        <AppText
          color={ON_HUE}
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          style={styles.title}
          variant="smallStrong"
        >
          {title}
        </AppText>
        {children}
        <Icon color={ON_HUE} name="chevron-up" size={18} />
      </View>
    </Pressable>
  );
}

/** Sits on the tab bar while a flight is active, and leads back to it. */
export function RecordingBar(): ReactNode {
  const summary = useRecorderSummary();
  if (summary.status === "idle") {
    return null;
  }
  if (summary.status === "interrupted") {
    const title = translate("live.recovery.title");
    return <Bar hue="amber" label={title} onPress={reopenRecovery} title={title} />;
  }
  const phase = formatPhaseTitle(summary.phaseStatus);
  return (
    <Bar
      hue="blue"
      label={translate("live.returnToLive", { phase })}
      onPress={() => router.navigate("/live")}
      title={phase}
    >
      <ElapsedStatus color={ON_HUE} elapsedS={summary.elapsedS} source="recording" />
    </Bar>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    alignItems: "center",
    flexDirection: "row",
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1 },
});
