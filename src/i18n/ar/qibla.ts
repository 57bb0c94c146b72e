export const qibla = {};
