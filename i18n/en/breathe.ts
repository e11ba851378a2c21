export const breathe = {
  pattern: "Pattern",
  patterns: {
    box: { name: "Box", summary: "In 4 s, hold\u00a04\u00a0s,\nout 4 s, hold\u00a04\u00a0s" },
    f478: { name: "4-7-8", summary: "In 4 s, hold\u00a07\u00a0s,\nout 8 s" },
  },
  length: "Length",
  minutes: { one: "1 minute", other: "%{count} minutes" },
  plan: "%{pattern} · %{length}",
  haptics: { title: "Gentle taps", subtitle: "Follow along with your eyes closed" },
  advice: "Breathe gently. If you feel light-headed, stop and breathe as usual.",
  stillRecording: "Your flight is still recording",
  start: "Start",
  pause: "Pause",
  resume: "Resume",
  stop: "Stop",
  restart: "Breathe again",
  cues: { inhale: "Breathe in", hold: "Hold", exhale: "Breathe out" },
  paused: "Paused",
  left: "left",
  timeLeft: "%{duration} left",
  closing: {
    finished: {
      title: "Nicely done",
      message: "Let your breath find its own pace again, and rest for a moment.",
    },
    stopped: {
      title: "Stopped for now",
      message: "Even a few slow breaths count. Come back whenever you like.",
    },
    interrupted: {
      title: "Your session stopped early",
      message:
        "It stops when you leave Wingtrace or lock your phone. Start again whenever you like.",
    },
    time: "Time",
    breaths: "Breaths",
  },
};
