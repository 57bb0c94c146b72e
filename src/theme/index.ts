export {CARD_GRADIENTS, type ColorName} from './colors';
export {SKY_LIGHTS, SKY_PALETTES} from './sky';
export {FONT_FAMILIES, getMaxFontScale, type TextVariant} from './textVariants';
export {
  createAppTheme,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  type Theme,
  TITLE_BAR_HEIGHT,
  useTheme,
} from './theme';
export {useIsNarrowLayout} from './useIsNarrowLayout';
export {useIsLargeText} from './useIsLargeText';
