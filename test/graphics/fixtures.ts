import { createTrackSampler } from "@/graphics/trackSampler";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const MAP_SIZE = { width: 358, height: 290 };

/** One sample a second, flying east along the equator unless `getValues` says otherwise. */
export function createSamples(durationS, getValues = (_second) => ({})) {
  return Array.from({ length: durationS + 1 }, (_value, second) => ({
    timeMs: second * 1000,
    latitudeDeg: 0,
    longitudeDeg: second * 0.002,
    altitudeM: 10_000,
    speedMps: 222,
    ...getValues(second),
  }));
}

export function createFilledSampler(samples) {
  const sampler = createTrackSampler();
  for (const sample of samples) {
    sampler.addSample(sample);
  }
  return sampler;
}

export function buildGraphics(samples, overrides = {}) {
  const endedAtMs = samples.at(-1)?.timeMs ?? HOUR_MS;
  const records = { maxAltitudeM: null, maxSpeedMps: null };
  const flight = { records, startedAtMs: 0, endedAtMs, segments: [], moments: [], ...overrides };
  return createFilledSampler(samples).buildGraphics(flight);
}

/** Takes [phase, minutes] pairs. */
export function createSegments(durations, startMs = 0) {
  let endMs = startMs;
  return durations.map(([phase, minutes]) => {
    endMs += minutes * MINUTE_MS;
    return { phase, startMs: endMs - minutes * MINUTE_MS, endMs };
  });
}

/** Takes [longitude, latitude] pairs, one hour apart. */
export function createTrace(coordinates, isAfterGap = false) {
  return coordinates.map(([longitudeDeg, latitudeDeg], index) => ({
    timeMs: index * HOUR_MS,
    longitudeDeg,
    latitudeDeg,
    isAfterGap: isAfterGap && index > 0,
  }));
}
