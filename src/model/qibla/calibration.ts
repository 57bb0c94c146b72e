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

interface HeadingSample {
  timestampMs: number;
  /** Continuous across north: 359° is followed by 361°. */
  unwrappedDegrees: number;
}

export interface Calibration {
  isNeeded: boolean;
  /** The samples of the last `JUMP_INTERVAL_MS`, oldest first. */
  samples: HeadingSample[];
  lastUnreliableAtMs: number;
}

/** True when `values` rise by more than `MAX_JUMP_DEGREES`, then fall by as much to `lastValue`. */
function hasPeak(values: readonly number[], lastValue: number): boolean {
  let minimum = Infinity;
  return values.some(value => {
    minimum = Math.min(minimum, value);
    return value - Math.max(minimum, lastValue) > MAX_JUMP_DEGREES;
  });
}

/** Sensor fusion spreads interference over several readings, as a deflection that returns. */
function hasOscillation(
  samples: readonly HeadingSample[],
  unwrappedDegrees: number,
): boolean {
  return [1, -1].some(sign =>
    hasPeak(
      samples.map(sample => sign * sample.unwrappedDegrees),
      sign * unwrappedDegrees,
    ),
  );
}

/**
 * A jump is one step, or an oscillation, of more than `MAX_JUMP_DEGREES` within
 * `JUMP_INTERVAL_MS`. A gradual change in one direction is the user turning, as the
 * screen asks. `previous` is undefined for the first reading.
 */
export function updateCalibration(
  previous: Calibration | undefined,
  {timestampMs, magneticHeadingDegrees, isAccuracyLow}: TimedReading,
): Calibration {
  const samples = (previous?.samples ?? []).filter(
    sample => timestampMs - sample.timestampMs <= JUMP_INTERVAL_MS,
  );
  const previousDegrees =
    samples[samples.length - 1]?.unwrappedDegrees ?? magneticHeadingDegrees;
  const stepDegrees = getAngleDifference(
    previousDegrees,
    magneticHeadingDegrees,
  );
  const unwrappedDegrees = previousDegrees + stepDegrees;
  const isUnreliable =
    isAccuracyLow ||
    Math.abs(stepDegrees) > MAX_JUMP_DEGREES ||
    hasOscillation(samples, unwrappedDegrees);
  const lastUnreliableAtMs = isUnreliable
    ? timestampMs
    : (previous?.lastUnreliableAtMs ?? -Infinity);
  return {
    isNeeded: timestampMs - lastUnreliableAtMs < RECOVERY_DELAY_MS,
    samples: [...samples, {timestampMs, unwrappedDegrees}],
    lastUnreliableAtMs,
  };
}
