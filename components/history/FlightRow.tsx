import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FlightDnaGraphic } from "@/components/graphics/FlightDnaGraphic";
import { SwipeToDelete } from "@/components/history/SwipeToDelete";
import { AppText } from "@/components/ui/AppText";
import { PressableCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SPACE } from "@/constants/layout";
import type { FlightListItem } from "@/database/flightRepository";
import { useFormatter } from "@/hooks/useFormatter";
import { usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import { formatDuration } from "@/utils/duration";
import { joinMeasurement } from "@/utils/measurementFormatter";

const THUMBNAIL_SIZE = 60;

interface FlightRowProps {
  flight: FlightListItem;
  onDeleteRequest: (flight: FlightListItem) => void;
}

export function FlightRow({ flight, onDeleteRequest }: FlightRowProps): ReactNode {
  const palette = usePalette();
  const { formatDate, formatDistance, formatFlightTitle, formatTime } = useFormatter();
  const { id, startedAtMs, utcOffsetMin } = flight;
  const title = formatFlightTitle(flight);
  const departure = `${formatDate(startedAtMs, utcOffsetMin, "weekdayDayMonth")} · ${formatTime(startedAtMs, utcOffsetMin)}`;
  const figures = `${formatDuration(flight.durationS)} · ${joinMeasurement(formatDistance(flight.distanceM))}`;
  const openFlight = (): void => router.navigate({ pathname: "/flight/[id]", params: { id } });
  const requestDelete = (): void => onDeleteRequest(flight);

  return (
    <SwipeToDelete itemId={id} onDelete={requestDelete}>
      {(isSwiped) => (
        <PressableCard
          accessibilityActions={[{ name: "delete", label: translate("history.deleteAction") }]}
          aria-label={`${title}, ${departure}, ${figures}`}
          onAccessibilityAction={requestDelete}
          onLongPress={requestDelete}
          onPress={isSwiped ? undefined : openFlight}
          style={styles.card}
        >
          <View aria-hidden>
            <FlightDnaGraphic dna={flight.dna} size={THUMBNAIL_SIZE} />
          </View>
          <View style={styles.texts}>
            <AppText numberOfLines={2} variant="bodyStrong">
              {title}
            </AppText>
            <AppText tone="secondaryText" variant="caption">
              {departure}
            </AppText>
            <AppText variant="smallStrong">{figures}</AppText>
          </View>
          <Icon color={palette.secondaryText} name="chevron-forward" size={18} />
        </PressableCard>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", gap: SPACE.md, padding: SPACE.md },
  texts: { flex: 1, gap: 1 },
});
