/** Colours on the sky and on gradient cards, which are dark in both themes. */
const FIXED_COLORS = {
  transparent: 'transparent',
  brand: '#135A33',
  onSky: '#FFFFFF',
  onSkyMuted: '#E3EEE4',
  skyScrim: 'rgba(4, 20, 12, 0.42)',
  skyTrack: 'rgba(255, 255, 255, 0.2)',
  skyPositive: '#74D18C',
  gold: '#EBC673',
  goldSoft: '#FBE9A9',
  onGold: '#2A2005',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(6, 17, 12, 0.56)',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F4F8F3',
  surface: '#FFFFFF',
  surfaceTint: '#E6F3E4',
  border: '#E0E9DF',
  outline: '#7C8D82',
  text: '#14261C',
  textMuted: '#56685D',
  primary: '#1F7A3A',
  primaryMuted: '#8FBC9C',
  onPrimary: '#FFFFFF',
  accent: '#855C0B',
  accentTint: '#FAF0D7',
  danger: '#B3261E',
  dangerTint: '#FBEAE8',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#0B1410',
  surface: '#14211A',
  surfaceTint: '#1B3325',
  border: '#23352B',
  outline: '#6B8073',
  text: '#EAF3EC',
  textMuted: '#9BB0A2',
  primary: '#74D18C',
  primaryMuted: '#3F7A51',
  onPrimary: '#06210F',
  accent: '#EBC673',
  accentTint: '#2F2813',
  danger: '#F2A9A2',
  dangerTint: '#351C1A',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const CARD_GRADIENTS = {
  green: ['#135A33', '#27793D'],
  night: ['#0C2430', '#17453F'],
  twilight: ['#174F33', '#57485C', '#12293F'],
  neutral: ['#26352C', '#42544A'],
} as const;
