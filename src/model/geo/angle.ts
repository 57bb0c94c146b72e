export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** The equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The shortest rotation from `start` to `end`, in [-180, 180). Positive is clockwise. */
export function getAngleDifference(start: number, end: number): number {
  return normalizeDegrees(end - start + 180) - 180;
}

/** `sectors` divide the circle equally, clockwise from the first, which is centred on 0°. */
export function getSector<Sector>(
  sectors: readonly [Sector, ...Sector[]],
  degrees: number,
): Sector {
  const index = Math.round((normalizeDegrees(degrees) / 360) * sectors.length);
  // An angle just below 360° rounds to the index after the last.
  return sectors[index] ?? sectors[0];
}
