import type { ReactNode, Ref } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewInstance } from "react-native";
import { formatDurationReadout } from "@/components/detail/formatDurationReadout";
import { FlightDnaGraphic } from "@/components/graphics/FlightDnaGraphic";
import { AppText } from "@/components/ui/AppText";
import { DNA_PALETTE } from "@/constants/dnaColors";
import { SPACE } from "@/constants/layout";
import { buildDnaGeometry } from "@/graphics/dnaGeometry";
import { useFormatter } from "@/hooks/useFormatter";
import { translate } from "@/i18n/translate";
import type { Flight } from "@/types/flight";
import type { FlightDna } from "@/types/graphics";

const GRAPHIC_SIZE = 250;
/** On a short screen the graphic shrinks, which keeps the sheet's button in view. */
const COMPACT_GRAPHIC_SIZE = 140;
const MIN_REGULAR_WINDOW_HEIGHT = 660;
/** The card becomes an image, so its text does not follow the sender's font size. */
const PRIMARY_TEXT = { allowFontScaling: false, color: DNA_PALETTE.text, isCentered: true };
const SECONDARY_TEXT = { ...PRIMARY_TEXT, color: DNA_PALETTE.secondaryText };

interface ShareCardProps {
  flight: Flight;
  dna: FlightDna;
  ref: Ref<ViewInstance>;
}

/** Carries the summary too, because Android's share sheet takes an image or text but not both. */
export function ShareCard({ flight, dna, ref }: ShareCardProps): ReactNode {
  const { formatAltitude, formatDate, formatDistance, formatFlightTitle } = useFormatter();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const backgroundColor = buildDnaGeometry(dna).backdrop.outer;
  const figures = [
    { label: translate("detail.share.time"), ...formatDurationReadout(flight.durationS) },
    { label: translate("detail.stats.distance"), ...formatDistance(flight.distanceM) },
    ...(flight.maxAltitudeM === null
      ? []
      : [{ label: translate("detail.stats.maxAltitude"), ...formatAltitude(flight.maxAltitudeM) }]),
  ];

  return (
    <View collapsable={false} ref={ref} style={[styles.card, { backgroundColor }]}>
      <View style={styles.titles}>
        <AppText {...PRIMARY_TEXT} variant="title">
          {formatFlightTitle(flight)}
        </AppText>
        <AppText {...SECONDARY_TEXT} variant="caption">
          {formatDate(flight.startedAtMs, flight.utcOffsetMin, "dayMonthYear")}
        </AppText>
      </View>
      <FlightDnaGraphic dna={dna} size={isCompact ? COMPACT_GRAPHIC_SIZE : GRAPHIC_SIZE} />
      <View style={styles.figures}>
        {figures.map(({ label, value, unit }) => (
          <View accessible key={label}>
            <AppText {...SECONDARY_TEXT} variant="label">
              {label}
            </AppText>
            <AppText {...PRIMARY_TEXT} variant="numeralSmall">
              {value}
              <AppText {...SECONDARY_TEXT} variant="captionStrong">
                {` ${unit}`}
              </AppText>
            </AppText>
          </View>
        ))}
      </View>
      <AppText {...SECONDARY_TEXT} variant="label">
        {translate("common.appName")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xl,
  },
  titles: { alignSelf: "stretch", paddingHorizontal: SPACE.sm },
  figures: { alignSelf: "stretch", flexDirection: "row", justifyContent: "space-evenly" },
});
