import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type StoreApi, useStore } from "zustand";
import { HueCard } from "@/components/illustration/HueCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { HUES, ON_HUE } from "@/constants/colors";
import { SPACE } from "@/constants/layout";
import { translate } from "@/i18n/translate";
import { SAMPLE_PLAYBACK_RATE, type SampleFrame } from "@/recording/samplePlayer";

interface SampleBannerProps {
  store: StoreApi<SampleFrame>;
  onExit: () => void;
}

/** Stays in view in place of a recording's actions, so the sample is never taken for one. */
export function SampleBanner({ store, onExit }: SampleBannerProps): ReactNode {
  const percent = useStore(store, (frame) => Math.floor(100 * frame.progressRatio));
  return (
    <HueCard hue="violet" style={styles.banner}>
      <View style={styles.texts}>
        <AppText color={ON_HUE} style={styles.badge} variant="button">
          {translate("live.sample.badge")}
        </AppText>
        <AppText color={ON_HUE} maxFontSizeMultiplier={1.4} style={styles.notice} variant="caption">
          {translate("live.sample.notice", { rate: SAMPLE_PLAYBACK_RATE })}
        </AppText>
        <ProgressBar
          colors={{ fill: ON_HUE, track: HUES.violet.edge }}
          label={translate("live.sample.progress")}
          progressRatio={percent / 100}
        />
      </View>
      <Button
        label={translate("live.sample.exit")}
        onPress={onExit}
        style={styles.exitButton}
        variant="tonal"
      />
    </HueCard>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACE.md,
    padding: SPACE.md,
    paddingLeft: SPACE.lg,
  },
  texts: { flex: 1 },
  badge: { letterSpacing: 1.5 },
  notice: { marginBottom: SPACE.xs + 2 },
  exitButton: { minWidth: 72 },
});
