/** A wall-clock time as ASCII 24-hour `HH:mm`. */
export type ClockTime = string;

export interface TimeParts {
  hour: number;
  minute: number;
}

export function splitClockTime(time: ClockTime): TimeParts {
  return {hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5))};
}

export function createClockTime({hour, minute}: TimeParts): ClockTime {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}
