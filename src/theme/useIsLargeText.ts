import {useWindowDimensions} from 'react-native';

/** Just below the narrowest phone, so that only enlarged text falls under it. */
const MIN_WIDTH_POINTS = 310;

/** True when enlarged text no longer fits the columns that a 320-point phone shows. */
export function useIsLargeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_POINTS;
}
