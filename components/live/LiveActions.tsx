import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MomentSheet } from "@/components/live/MomentSheet";
import { StopDialog } from "@/components/live/StopDialog";
import { Button } from "@/components/ui/Button";
import { ScreenFooter } from "@/components/ui/Screen";
import { SPACE } from "@/constants/layout";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import type { FlightReference, Moment } from "@/types/flight";

interface LiveActionsProps {
  flight: FlightReference;
  overrunS: number | null;
}

/** In a narrower window, or at a larger font, the labels need the room of the icons. */
const MIN_WIDTH_FOR_ICONS = 340;

export function LiveActions({ flight, overrunS }: LiveActionsProps): ReactNode {
  const { recorder } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const [moment, setMoment] = useState<Moment | null>(null);
  const [isStopping, setIsStopping] = useState(false);
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;

  return (
    <ScreenFooter>
      <View style={styles.row}>
        <Button
          icon={hasIcons ? "flag" : undefined}
          label={translate("live.actions.markMoment")}
          onPress={() => setMoment(recorder.captureMoment())}
          style={styles.wideButton}
        />
        <Button
          icon={hasIcons ? "create-outline" : undefined}
          label={translate("live.actions.addNote")}
          onPress={() => router.navigate(`/note/new?flightId=${flight.id}&timing=during`)}
          style={styles.button}
          variant="tonal"
        />
      </View>
      <View style={styles.row}>
        <Button
          icon={hasIcons ? "leaf-outline" : undefined}
          label={translate("live.actions.breathe")}
          onPress={() => router.navigate("/calm")}
          style={styles.wideButton}
          variant="tonal"
        />
        <Button
          icon={hasIcons ? "stop" : undefined}
          isDestructive
          label={translate("live.actions.stop")}
          onPress={() => setIsStopping(true)}
          style={styles.button}
          variant="tonal"
        />
      </View>
      <MomentSheet
        moment={moment}
        onClose={() => setMoment(null)}
        utcOffsetMin={flight.utcOffsetMin}
      />
      <StopDialog isOpen={isStopping} onClose={() => setIsStopping(false)} overrunS={overrunS} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
  wideButton: { flex: 4 },
  button: { flex: 3 },
});
