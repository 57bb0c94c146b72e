/** Gradient stops from zenith to horizon, and the colour of the silhouette. */
export const SKY_PALETTES = {
  dawn: {stops: ['#12293F', '#27585F', '#C99A76'], ground: '#0A2420'},
  morning: {stops: ['#14573F', '#2C7A55', '#B5D99A'], ground: '#0D4527'},
  midday: {stops: ['#135A33', '#27793D', '#9CCB7A'], ground: '#0D4527'},
  afternoon: {stops: ['#174F33', '#4A7436', '#E0BE69'], ground: '#0D4527'},
  dusk: {stops: ['#1B2C40', '#57485C', '#DD8F5E'], ground: '#061712'},
  night: {stops: ['#06111C', '#0C2430', '#17453F'], ground: '#061712'},
} as const;

export const SKY_LIGHTS = {
  sun: '#FBE9A9',
  moon: '#F6E3A8',
  star: '#FFFFFF',
  window: '#F6D98A',
};
