import type {ColorName} from '../theme';

export type Tone = 'positive' | 'attention' | 'danger';

export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

export const TONE_COLORS: Record<Tone, ColorPair> = {
  positive: {background: 'surfaceTint', foreground: 'primary'},
  attention: {background: 'accentTint', foreground: 'accent'},
  danger: {background: 'dangerTint', foreground: 'danger'},
};
