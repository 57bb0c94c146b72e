export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function interpolateLinear(
  start: number,
  end: number,
  fraction: number,
): number {
  return start + (end - start) * fraction;
}
