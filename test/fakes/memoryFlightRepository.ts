import type { FlightRepository } from "@/database/flightRepository";
import { type MemoryStore, slicePage, toReference } from "@/test/fakes/memoryStore";
import type { Flight } from "@/types/flight";
import { getWallClockYear } from "@/utils/dateFormatter";

function sumTotals(flights: Flight[]) {
  return {
    flightCount: flights.length,
    distanceM: flights.reduce((sum, flight) => sum + flight.distanceM, 0),
    durationS: flights.reduce((sum, flight) => sum + flight.durationS, 0),
  };
}

function findRecord(flights: Flight[], field: "durationS" | "maxSpeedMps" | "maxAltitudeM") {
  const [best] = flights
    .filter((flight) => flight[field] !== null)
    .sort((left, right) => right[field] - left[field] || left.startedAtMs - right.startedAtMs);
  return best ? { flight: toReference(best), value: best[field] } : null;
}

function getDepartureYear(flight: Flight) {
  return getWallClockYear(flight.startedAtMs, flight.utcOffsetMin);
}

export function createMemoryFlightRepository(store: MemoryStore): FlightRepository {
  const listFlights = () =>
    [...store.flights.values()]
      .map(({ flight }) => flight)
      .sort((left, right) => right.startedAtMs - left.startedAtMs);
  const listCompletedFlights = () => listFlights().filter(({ status }) => status === "completed");
  const findMomentOwner = (momentId: string) =>
    [...store.flights.values()].find(({ moments }) => moments.some(({ id }) => id === momentId));

  return {
    listCompleted: (page) =>
      store.read(() =>
        slicePage(listCompletedFlights(), page).map((flight) => ({
          ...toReference(flight),
          durationS: flight.durationS,
          distanceM: flight.distanceM,
          dna: store.getFlight(flight.id).graphics.dna,
        }))
      ),

    listReferences: () => store.read(() => listFlights().map(toReference)),

    getDetail: (flightId) =>
      store.read(() => {
        const { flight, segments, moments, graphics } = store.flights.get(flightId) ?? {};
        return graphics ? { flight, segments, moments, graphics } : null;
      }),

    getTotals: () => store.read(() => sumTotals(listCompletedFlights())),

    listYearTotals: () =>
      store.read(() => {
        const flights = listCompletedFlights();
        const years = [...new Set(flights.map(getDepartureYear))].sort(
          (left, right) => right - left
        );
        return years.map((year) => ({
          year,
          ...sumTotals(flights.filter((flight) => getDepartureYear(flight) === year)),
        }));
      }),

    getRecords: () =>
      store.read(() => ({
        durationS: findRecord(listCompletedFlights(), "durationS"),
        maxSpeedMps: findRecord(listCompletedFlights(), "maxSpeedMps"),
        maxAltitudeM: findRecord(listCompletedFlights(), "maxAltitudeM"),
      })),

    updateLabels: (flightId, labels) =>
      store.write(["flights", "notes"], () =>
        Object.assign(store.flights.get(flightId)?.flight ?? {}, labels)
      ),

    renameMoment: (momentId, label) =>
      store.write(["flights"], () => {
        const moment = findMomentOwner(momentId)?.moments.find(({ id }) => id === momentId);
        Object.assign(moment ?? {}, { label });
      }),

    deleteMoment: (momentId, dna) =>
      store.write(["flights"], () => {
        const owner = findMomentOwner(momentId);
        if (owner) {
          owner.moments = owner.moments.filter(({ id }) => id !== momentId);
          owner.graphics = owner.graphics && { ...owner.graphics, dna };
          owner.flight.dnaSeed = dna.seed;
        }
      }),

    deleteFlight: (flightId, onProgress) =>
      store.write(["flights", "notes", "drafts"], () => {
        store.flights.delete(flightId);
        const draftContents = [...store.drafts.values()].map(({ content }) => content);
        for (const content of [...store.notes.values(), ...draftContents]) {
          if (content.flightId === flightId) {
            content.flightId = null;
          }
        }
        onProgress?.(1);
      }),
  };
}
