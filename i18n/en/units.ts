export const units = {
  speed: { kn: "kn", kmh: "km/h", mph: "mph" },
  distance: { kn: "NM", kmh: "km", mph: "mi" },
  altitude: { ft: "ft", m: "m" },
  verticalRate: { ft: "ft/min", m: "m/s" },
  hour: "h",
  minute: "min",
  duration: {
    seconds: "%{seconds} s",
    minutes: "%{minutes} min",
    hours: "%{hours} h",
    hoursAndMinutes: "%{hours} h %{minutes} min",
  },
};
