import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { EditLabelsSheet } from "@/components/detail/EditLabelsSheet";
import { StackHeader } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow, RowGroup } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useFormatter } from "@/hooks/useFormatter";
import { useGpxExport } from "@/hooks/useGpxExport";
import { translate } from "@/i18n/translate";
import type { Flight } from "@/types/flight";

/** In a narrower window, measured in text size, a third button would crowd out the title. */
const MIN_WIDTH_FOR_EDIT_BUTTON = 360;

interface DetailHeaderProps {
  flight: Flight;
  onShare: () => void;
  onDeleteRequest: () => void;
}

export function DetailHeader({ flight, onShare, onDeleteRequest }: DetailHeaderProps): ReactNode {
  const { formatDate, formatFlightTitle, formatTime } = useFormatter();
  const exportGpx = useGpxExport();
  const { width, fontScale } = useWindowDimensions();
  const [openSheet, setOpenSheet] = useState<"menu" | "labels" | null>(null);
  const { startedAtMs, utcOffsetMin } = flight;
  const title = formatFlightTitle(flight);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <StackHeader
        subtitle={`${formatDate(startedAtMs, utcOffsetMin, "weekdayDayMonthYear")} · ${formatTime(startedAtMs, utcOffsetMin)}`}
        title={title}
      >
        {width / fontScale >= MIN_WIDTH_FOR_EDIT_BUTTON ? (
          <IconButton
            icon="create-outline"
            label={translate("detail.actions.editLabels")}
            onPress={() => setOpenSheet("labels")}
          />
        ) : null}
        <IconButton
          icon="share-outline"
          label={translate("detail.actions.share")}
          onPress={onShare}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={translate("detail.actions.more")}
          onPress={() => setOpenSheet("menu")}
        />
      </StackHeader>
      <Sheet isOpen={openSheet === "menu"} onDismiss={closeSheet} title={title}>
        <RowGroup>
          <ListRow
            hue="blue"
            icon="create"
            onPress={() => setOpenSheet("labels")}
            title={translate("detail.actions.editLabels")}
          />
          <ListRow
            hue="green"
            icon="download"
            onPress={() => {
              closeSheet();
              exportGpx(flight);
            }}
            subtitle={translate("detail.actions.exportGpxHint")}
            title={translate("detail.actions.exportGpx")}
          />
          <ListRow
            hue="red"
            icon="trash"
            isDestructive
            onPress={() => {
              closeSheet();
              onDeleteRequest();
            }}
            subtitle={translate("detail.actions.deleteHint")}
            title={translate("detail.actions.delete")}
          />
        </RowGroup>
      </Sheet>
      <EditLabelsSheet flight={flight} isOpen={openSheet === "labels"} onClose={closeSheet} />
    </>
  );
}
