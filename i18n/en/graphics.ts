export const graphics = {
  map: {
    summary: "Map of the route",
    fromOrigin: "from %{origin}",
    toDestination: "to %{destination}",
    gaps: "with dashes where the phone had no GPS signal",
    firstFix: "First GPS fix",
    lastFix: "Last GPS fix",
    emptyTitle: "No route to show",
    emptyMessage: "Your phone didn’t get a GPS position.",
    waitingTitle: "Waiting for GPS",
    waitingMessage: "Your route will appear here.",
  },
  phaseBar: {
    summary: "Phase timeline: %{phases}",
    empty: "Phase timeline: no phases detected",
  },
  dna: {
    summary: {
      one: "Flight DNA: a radial pattern of this flight’s phases, altitude, speed and 1 moment",
      other:
        "Flight DNA: a radial pattern of this flight’s phases, altitude, speed and %{count} moments",
    },
  },
};
