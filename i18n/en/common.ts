export const common = {
  appName: "Wingtrace",
  back: "Back",
  cancel: "Cancel",
  clearSearch: "Clear search",
  close: "Close",
  delete: "Delete",
  done: "Done",
  loading: "Loading",
  retry: "Retry",
  save: "Save",
  saveFailed: "That couldn’t be saved. Check that your phone has free storage, then try again.",
  loadFailed: {
    title: "This didn’t load",
    message: "Your data is still on this phone. Please try again.",
  },
  characterCount: "%{length} / %{maxLength}",
  notMeasured: "not measured",
  discardChanges: {
    title: "Discard your changes?",
    message: "What you typed hasn’t been saved.",
    confirm: "Discard",
    cancel: "Keep editing",
  },
  tabs: { home: "Home", history: "History", journal: "Journal", breathe: "Breathe", more: "More" },
  phases: {
    taxi: "Taxi",
    takeoff: "Takeoff",
    climb: "Climb",
    cruise: "Cruise",
    descent: "Descent",
    landing: "Landing",
    unknown: "Unknown",
  },
  layouts: { focused: "Focused", full: "Full" },
  flightTitle: {
    route: "%{origin} → %{destination}",
    fromOrigin: "From %{origin}",
    toDestination: "To %{destination}",
    onDate: "Flight on %{date}",
  },
  routeLabels: {
    origin: "From",
    originPlaceholder: "City or airport",
    destination: "To",
    destinationPlaceholder: "City or airport",
  },
  disclaimer: {
    estimates:
      "Wingtrace’s readings are your phone’s estimates, for information, journaling and entertainment only.",
    notInstruments:
      "They are not certified instruments. Never use them for navigation, weather, emergency or safety decisions.",
    reception:
      "GPS reception inside an aircraft varies. Always follow the crew’s instructions on using your phone.",
  },
};
