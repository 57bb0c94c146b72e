import {getAngleDifference} from '../geo/angle';

const MAX_JUMP_DEGREES = 25;
const JUMP_INTERVAL_MS = 1000;
/** Keeps the banner from flickering while readings alternate between reliable and unreliable. */
const RECOVERY_DELAY_MS = 3000;

export interface CompassReading {
  /** Tilt-compensated, clockwise from magnetic north, in [0, 360). */
  magneticHeadingDegrees: number;
  isAccuracyLow: boolean;
}

export interface TimedReading extends CompassReading {
  timestampMs: number;
}

export interface Calibration {
  isNeeded: boolean;
  lastReading: TimedReading;
  lastUnreliableAtMs: number;
}

/** Compares consecutive readings only, so that a user's smooth turn is not a jump. */
function isJump(previous: TimedReading, reading: TimedReading): boolean {
  const differenceDegrees = getAngleDifference(
    previous.magneticHeadingDegrees,
    reading.magneticHeadingDegrees,
  );
  return (
    reading.timestampMs - previous.timestampMs <= JUMP_INTERVAL_MS &&
    Math.abs(differenceDegrees) > MAX_JUMP_DEGREES
  );
}

/** `previous` is undefined for the first reading. */
export function updateCalibration(
  previous: Calibration | undefined,
  reading: TimedReading,
): Calibration {
  const isUnreliable =
    reading.isAccuracyLow || isJump(previous?.lastReading ?? reading, reading);
  const lastUnreliableAtMs = isUnreliable
    ? reading.timestampMs
    : (previous?.lastUnreliableAtMs ?? -Infinity);
  return {
    isNeeded: reading.timestampMs - lastUnreliableAtMs < RECOVERY_DELAY_MS,
    lastReading: reading,
    lastUnreliableAtMs,
  };
}
