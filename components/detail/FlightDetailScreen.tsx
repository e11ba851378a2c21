import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { DetailContent } from "@/components/detail/DetailContent";
import { DetailHeader } from "@/components/detail/DetailHeader";
import { ShareSheet } from "@/components/detail/ShareSheet";
import { DeleteFlightDialog } from "@/components/history/DeleteFlightDialog";
import { Button } from "@/components/ui/Button";
import { leaveScreen, StackHeader } from "@/components/ui/Header";
import { IconTile } from "@/components/ui/IconTile";
import { Screen, ScreenScrollView } from "@/components/ui/Screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/StateViews";
import { useFlightDetail } from "@/hooks/useFlightDetail";
import { translate } from "@/i18n/translate";

type DeletionStep = "none" | "confirming" | "deleted";

function FlightNotFound(): ReactNode {
  return (
    <EmptyState
      illustration={<IconTile hue="slate" icon="airplane" size={64} />}
      message={translate("detail.notFound.message")}
      title={translate("detail.notFound.title")}
    >
      <Button
        label={translate("detail.notFound.action")}
        onPress={() => router.dismissTo("/history")}
      />
    </EmptyState>
  );
}

export function FlightDetailScreen({ flightId }: { flightId: string }): ReactNode {
  const [deletionStep, setDeletionStep] = useState<DeletionStep>("none");
  const [isSharing, setIsSharing] = useState(false);
  const { data: detail, status, refetch } = useFlightDetail(flightId, deletionStep !== "none");

  if (!detail) {
    return (
      <Screen>
        <StackHeader title={translate("detail.title")} />
        <ScreenScrollView>
          {status === "pending" ? <LoadingState /> : null}
          {status === "error" ? <ErrorState onRetry={refetch} /> : null}
          {status === "success" ? <FlightNotFound /> : null}
        </ScreenScrollView>
      </Screen>
    );
  }

  const { flight } = detail;
  const openShareSheet = (): void => setIsSharing(true);
  return (
    <Screen>
      <DetailHeader
        flight={flight}
        onDeleteRequest={() => setDeletionStep("confirming")}
        onShare={openShareSheet}
      />
      <DetailContent detail={detail} onShare={openShareSheet} />
      <ShareSheet
        dna={detail.graphics.dna}
        flight={flight}
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
      />
      <DeleteFlightDialog
        flight={deletionStep === "confirming" ? flight : null}
        onCancel={() => setDeletionStep("none")}
        onDeleted={() => {
          setDeletionStep("deleted");
          leaveScreen();
        }}
      />
    </Screen>
  );
}
