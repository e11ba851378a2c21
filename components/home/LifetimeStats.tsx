import type { ReactNode } from "react";
import { EmptyDnaArtwork } from "@/components/home/EmptyDnaArtwork";
import { RecordList } from "@/components/home/RecordList";
import { TotalTiles } from "@/components/home/TotalTiles";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/StateViews";
import { useLifetimeStats } from "@/hooks/useLifetimeStats";
import { translate } from "@/i18n/translate";

export function LifetimeStats(): ReactNode {
  const { data, isError, isPending, refetch } = useLifetimeStats();
  if (isPending) {
    return <LoadingState />;
  }
  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  return (
    <>
      <TotalTiles totals={data.totals} />
      {data.totals.flightCount > 0 ? (
        <RecordList records={data.records} />
      ) : (
        <EmptyState
          illustration={<EmptyDnaArtwork />}
          message={translate("home.empty.message")}
          title={translate("home.empty.title")}
        />
      )}
    </>
  );
}
