export const home = {
  start: {
    title: "On board?",
    message: "Record your flight. No connection needed.",
    action: "Start Flight",
  },
  recording: { action: "Return to Live" },
  interrupted: { title: "Interrupted", action: "Resume or Finish" },
  sample: { title: "Preview Sample Flight", message: "Three minutes. Nothing is saved." },
  totals: { flights: "Flights", distance: "Distance", time: "Time" },
  records: {
    title: "Personal records",
    durationS: "Longest",
    maxSpeedMps: "Fastest",
    maxAltitudeM: "Highest",
    unmeasured: "Not measured yet",
  },
  empty: {
    title: "No flights yet",
    message: "Record one to get its route, its Flight DNA and your first personal records.",
  },
};
