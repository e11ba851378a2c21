import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { FlightDetail } from "@/database/flightRepository";
import { useServices } from "@/hooks/useServices";
import type { Note } from "@/types/note";

/** While `isFrozen`, the loaded flight stays on screen even after it is deleted. */
export function useFlightDetail(
  flightId: string,
  isFrozen: boolean
): UseQueryResult<FlightDetail | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ["flights", "detail", flightId],
    queryFn: () => database.flights.getDetail(flightId),
    enabled: !isFrozen,
    // A cached copy would show a deleted flight until it had been read again.
    gcTime: 0,
  });
}

export function useFlightNotes(flightId: string): UseQueryResult<Note[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ["notes", "flight", flightId],
    queryFn: () => database.notes.listForFlight(flightId),
  });
}
