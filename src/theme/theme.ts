import {useTheme as useRestyleTheme} from '@shopify/restyle';
import {type ColorName, DARK_COLORS, LIGHT_COLORS} from './colors';
import {createTextVariants, type Script} from './textVariants';

export const MIN_TOUCH_SIZE = 44;
export const TITLE_BAR_HEIGHT = 56;
export const MOTION_DURATION_MS = 200;

const SPACING = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};
const BORDER_RADII = {
  none: 0,
  mark: 8,
  tile: 12,
  control: 14,
  card: 20,
  sheet: 28,
  pill: 999,
};

type Direction = 'ltr' | 'rtl';

export interface Theme {
  colors: Record<ColorName, string>;
  spacing: typeof SPACING;
  borderRadii: typeof BORDER_RADII;
  textVariants: ReturnType<typeof createTextVariants>;
  isDark: boolean;
  direction: Direction;
}

export function createAppTheme(isDark: boolean, script: Script): Theme {
  return {
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    spacing: SPACING,
    borderRadii: BORDER_RADII,
    textVariants: createTextVariants(script),
    isDark,
    direction: script === 'arabic' ? 'rtl' : 'ltr',
  };
}

export function useTheme(): Theme {
  return useRestyleTheme<Theme>();
}
