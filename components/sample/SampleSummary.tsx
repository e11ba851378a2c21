import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FlightDnaGraphic } from "@/components/graphics/FlightDnaGraphic";
import { PhaseBar } from "@/components/graphics/PhaseBar";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Readout } from "@/components/ui/Readout";
import { ScreenScrollView } from "@/components/ui/Screen";
import { SPACE } from "@/constants/layout";
import type { FlightCompletion } from "@/database/recordingRepository";
import { useFormatter } from "@/hooks/useFormatter";
import { translate } from "@/i18n/translate";
import { SAMPLE_FLIGHT } from "@/recording/samplePlayer";
import { formatDuration } from "@/utils/duration";

const DNA_SIZE_PER_WINDOW_HEIGHT = 0.27;

interface SampleSummaryProps {
  completion: FlightCompletion;
  onReplay: () => void;
}

export function SampleSummary({ completion, onReplay }: SampleSummaryProps): ReactNode {
  const { height } = useWindowDimensions();
  const { formatAltitude, formatDistance, formatSpeed } = useFormatter();
  const { summary, segments, graphics, endedAtMs } = completion;
  const readouts = [
    {
      label: translate("live.sample.duration"),
      value: formatDuration(summary.durationS),
      unit: "",
    },
    { label: translate("live.readouts.distance"), ...formatDistance(summary.distanceM) },
    { label: translate("live.sample.maxSpeed"), ...formatSpeed(summary.maxSpeedMps) },
    { label: translate("live.sample.maxAltitude"), ...formatAltitude(summary.maxAltitudeM) },
  ];

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <View style={styles.hero}>
        <FlightDnaGraphic dna={graphics.dna} size={height * DNA_SIZE_PER_WINDOW_HEIGHT} />
        <AppText isCentered role="heading" style={styles.title} variant="title">
          {translate("live.sample.endTitle")}
        </AppText>
        <AppText isCentered tone="secondaryText" variant="small">
          {translate("live.sample.endMessage")}
        </AppText>
      </View>
      <Card style={styles.card}>
        <View style={styles.grid}>
          {readouts.map((readout) => (
            <Readout {...readout} key={readout.label} style={styles.cell} />
          ))}
        </View>
        <PhaseBar endMs={endedAtMs} segments={segments} startMs={SAMPLE_FLIGHT.startedAtMs} />
      </Card>
      <Button
        icon="refresh"
        label={translate("live.sample.replay")}
        onPress={onReplay}
        variant="tonal"
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.xs },
  hero: { alignItems: "center", flexGrow: 1, gap: SPACE.xs, justifyContent: "center" },
  title: { marginTop: SPACE.md },
  card: { gap: SPACE.md },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.md },
  cell: { width: "50%" },
});
