import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { FlightTotals, PersonalRecords } from "@/database/flightRepository";
import { useServices } from "@/hooks/useServices";

interface LifetimeStats {
  totals: FlightTotals;
  records: PersonalRecords;
}

export function useLifetimeStats(): UseQueryResult<LifetimeStats> {
  const { flights } = useServices().database;
  return useQuery({
    queryKey: ["flights", "lifetimeStats"],
    queryFn: async () => ({
      totals: await flights.getTotals(),
      records: await flights.getRecords(),
    }),
  });
}
