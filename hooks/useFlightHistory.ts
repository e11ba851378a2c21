import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useServices } from "@/hooks/useServices";
import { groupFlightsByYear, HISTORY_PAGE_SIZE, type HistoryItem } from "@/utils/historyItems";

interface FlightHistory {
  /** Null until the first page has loaded. */
  items: HistoryItem[] | null;
  hasError: boolean;
  loadNextPage: () => void;
  reload: () => void;
}

export function useFlightHistory(): FlightHistory {
  const { database } = useServices();
  const flights = useInfiniteQuery({
    queryKey: ["flights", "history"],
    queryFn: ({ pageParam }) =>
      database.flights.listCompleted({ offset: pageParam, limit: HISTORY_PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < HISTORY_PAGE_SIZE ? null : offset + HISTORY_PAGE_SIZE,
  });
  const yearTotals = useQuery({
    queryKey: ["flights", "yearTotals"],
    queryFn: () => database.flights.listYearTotals(),
  });
  const pages = flights.data?.pages;
  const totals = yearTotals.data;

  return {
    items: pages && totals ? groupFlightsByYear(pages.flat(), totals) : null,
    hasError: flights.isError || yearTotals.isError,
    loadNextPage() {
      // Fetching during a refresh would cancel it and keep the stale pages.
      if (flights.hasNextPage && !flights.isFetching) {
        flights.fetchNextPage();
      }
    },
    reload() {
      flights.refetch();
      yearTotals.refetch();
    },
  };
}
