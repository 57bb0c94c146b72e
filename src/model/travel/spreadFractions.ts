/**
 * Moves ascending `fractions` of a route so that each is at least `preferredGap` from its
 * neighbours and from 0 and 1. The gap shrinks when there are too many to fit.
 */
export function spreadFractions(
  fractions: readonly number[],
  preferredGap: number,
): number[] {
  const gap = Math.min(preferredGap, 1 / (fractions.length + 1));
  let previous = 0;
  return fractions.map((fraction, index) => {
    const maximum = 1 - gap * (fractions.length - index);
    previous = Math.min(Math.max(fraction, previous + gap), maximum);
    return previous;
  });
}
