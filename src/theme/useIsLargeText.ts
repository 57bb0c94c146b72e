import {useIsNarrowLayout} from './useIsNarrowLayout';

/** Just below the narrowest phone, so that only enlarged text falls under it. */
const MIN_WIDTH_POINTS = 310;

/** True when enlarged text no longer fits the columns that a 320-point phone shows. */
export function useIsLargeText(): boolean {
  return useIsNarrowLayout(MIN_WIDTH_POINTS);
}
