export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

export function roundTo(value: number, fractionDigitCount: number): number {
  const factor = 10 ** fractionDigitCount;
  return Math.round(value * factor) / factor;
}

/** Returns where `value` lies from `start` (0) to `end` (1), and 0 when the range is empty. */
export function getRatio(value: number, start: number, end: number): number {
  return end > start ? clamp((value - start) / (end - start), 0, 1) : 0;
}
