export const ramadan = {};
