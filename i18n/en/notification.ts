export const notification = {
  recordingTitle: "Recording your flight",
  landedTitle: "Landed? Open Wingtrace to stop recording",
  body: "%{status} · %{elapsed} · updated %{time}",
  justStarted: "just started",
  searching: "Searching for GPS",
  noSignal: "No GPS signal",
  waiting: "Waiting to move",
};
