import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useServices } from "@/hooks/useServices";
import type { FlightReference } from "@/types/flight";

/** Reads every flight that a note can link to, newest first. */
export function useFlightReferences(): UseQueryResult<FlightReference[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ["flights", "references"],
    queryFn: () => database.flights.listReferences(),
  });
}
