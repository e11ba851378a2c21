import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View, type ViewInstance } from "react-native";
import { ShareCard } from "@/components/detail/ShareCard";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { showToast } from "@/components/ui/toast";
import { RADIUS } from "@/constants/layout";
import { type Formatter, useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import type { Flight } from "@/types/flight";
import type { FlightDna } from "@/types/graphics";
import { formatDuration } from "@/utils/duration";
import { joinMeasurement } from "@/utils/measurementFormatter";

const MAX_CARD_WIDTH = 380;

interface ShareSheetProps {
  flight: Flight;
  dna: FlightDna;
  isOpen: boolean;
  onClose: () => void;
}

function formatSummaryLine(flight: Flight, formatter: Formatter): string {
  const altitude = joinMeasurement(formatter.formatAltitude(flight.maxAltitudeM));
  const figures = [
    formatDuration(flight.durationS),
    joinMeasurement(formatter.formatDistance(flight.distanceM)),
    flight.maxAltitudeM !== null && translate("detail.share.highest", { altitude }),
  ];
  return translate("detail.share.message", {
    title: formatter.formatFlightTitle(flight),
    date: formatter.formatDate(flight.startedAtMs, flight.utcOffsetMin, "dayMonthYear"),
    figures: figures.filter(Boolean).join(", "),
  });
}

/** Shows exactly what will leave the phone before it opens the system's share sheet. */
export function ShareSheet({ flight, dna, isOpen, onClose }: ShareSheetProps): ReactNode {
  const { share } = useServices();
  const formatter = useFormatter();
  const cardRef = useRef<ViewInstance | null>(null);
  const sharing = useMutation({
    mutationFn: (card: ViewInstance) => share.shareView(card, formatSummaryLine(flight, formatter)),
    onSuccess: () => onClose(),
    onError: () => showToast("failure", translate("detail.share.failure")),
  });

  return (
    <Sheet
      isOpen={isOpen}
      message={translate("detail.share.privacy")}
      onDismiss={onClose}
      title={translate("detail.share.title")}
    >
      <View style={styles.preview}>
        <ShareCard dna={dna} flight={flight} ref={cardRef} />
      </View>
      <Button
        icon="share-outline"
        isBusy={sharing.isPending}
        label={translate("detail.share.action")}
        onPress={() => cardRef.current && sharing.mutate(cardRef.current)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: "center",
    borderRadius: RADIUS.sheet,
    maxWidth: MAX_CARD_WIDTH,
    overflow: "hidden",
    width: "100%",
  },
});
