export const setup = {
  title: "New flight",
  subtitle: "Labels are optional",
  layout: {
    title: "Live layout",
    focused: "Speed, altitude and phase",
    full: "Adds compass, map and timeline",
  },
  tip: {
    title: "A window seat gets the best signal",
    message:
      "Begin before you switch to airplane mode, so your phone finds the satellites sooner. Recording carries on offline.",
  },
  begin: "Begin",
  beginFailed:
    "Recording couldn’t start. Check that location is on and your phone has free storage, then try again.",
  permissions: {
    continue: "Continue",
    openSettings: "Open Settings",
    checkAgain: "Check again",
    checkFailed: "Wingtrace couldn’t check its permissions. Please try again.",
    settingsFailed: "Settings didn’t open. You can open it from your phone’s home screen.",
    foregroundLocation: {
      title: "Allow location",
      message:
        "Wingtrace measures speed, altitude and your route with your phone’s GPS. Your location never leaves this phone.",
      hint: "When your phone asks, allow precise location.",
    },
    backgroundLocation: {
      title: "Record with the screen off",
      message:
        "Lock your phone or watch a film, and the recording carries on. Location is used only until you stop it.",
      hint: "Choose “Always” or “All the time”. Otherwise Wingtrace records only while it’s open.",
    },
    notifications: {
      title: "See that it’s recording",
      message:
        "One silent notification shows the phase and elapsed time, and reminds you to stop after landing.",
      hint: "Recording also works without it.",
    },
    locationDenied: {
      title: "Wingtrace needs your location",
      message: "A flight is recorded from your phone’s GPS, so it can’t start without it.",
      hint: "In Settings, allow location for Wingtrace, then come back here.",
    },
    locationApproximate: {
      title: "Precise location is off",
      message: "An approximate location is too rough to measure speed or draw a route.",
      hint: "In Settings, turn on precise location for Wingtrace, then come back here.",
    },
    locationDisabled: {
      title: "Location is switched off",
      message: "Your phone’s location services are off for every app. They work in airplane mode.",
      hint: "In Settings, switch location services on, then come back here.",
    },
  },
};
