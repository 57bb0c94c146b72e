import {useIsNarrowLayout} from '../../../theme';

/** Fits the two dates and six 24-hour times with estimate marks, at normal text size. */
const MIN_SINGLE_LINE_WIDTH_POINTS = 375;

/** True when a day's dates must go above its times. */
export function useIsStackedTable(): boolean {
  return useIsNarrowLayout(MIN_SINGLE_LINE_WIDTH_POINTS);
}
