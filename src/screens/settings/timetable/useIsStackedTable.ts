import {useWindowDimensions} from 'react-native';

/** Fits the two dates and six 24-hour times with estimate marks, at normal text size. */
const MIN_SINGLE_LINE_WIDTH_POINTS = 375;

/** True when a day's dates must go above its times. */
export function useIsStackedTable(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SINGLE_LINE_WIDTH_POINTS;
}
