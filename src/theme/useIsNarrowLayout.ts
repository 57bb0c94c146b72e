import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH_POINTS = 350;

/** True on a small phone or with enlarged text, where rows of text must wrap or stack. */
export function useIsNarrowLayout(
  minWidthPoints: number = NARROW_WIDTH_POINTS,
): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidthPoints;
}
