export const onboarding = {
  progress: "Step %{step} of %{stepCount}",
  continue: "Continue",
  accept: "Accept",
  welcome: {
    title: "Your flight, traced from your seat",
    live: "Watch speed, altitude and each phase live, even in airplane mode.",
    relive: "Relive every route, with your notes and the moments you marked.",
    breathe: "Settle your nerves with guided breathing.",
  },
  permissions: {
    title: "What it will ask for",
    location: "Location, to draw your route and keep recording with the screen off.",
    notifications: "Notifications, to show you that a recording is running.",
    privacy: "Nothing else. There’s no account, and your data stays on this phone.",
  },
  disclaimer: { title: "Estimates, not instruments" },
};
