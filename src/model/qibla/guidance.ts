import {getAngleDifference} from '../geo/angle';
import {
  type Calibration,
  type TimedReading,
  updateCalibration,
} from './calibration';
import {type QiblaTarget, roundBearing} from './qiblaTarget';

// Hysteresis keeps sensor noise from toggling the aligned state and the displayed digits.
const ALIGNMENT_ENTRY_DEGREES = 3;
const ALIGNMENT_EXIT_DEGREES = 5;
const HEADING_DEADBAND_DEGREES = 0.8;

export interface Guidance {
  /** The true heading, continuous across north (359° is followed by 361°), for animation. */
  unwrappedHeadingDegrees: number;
  /** The true heading in whole degrees. */
  headingDegrees: number;
  /** The shortest turn to the Qibla in whole degrees. Positive is clockwise. */
  turnDegrees: number;
  isAligned: boolean;
  calibration: Calibration;
}

/** `previous` is null for the first reading. */
export function updateGuidance(
  previous: Guidance | null,
  reading: TimedReading,
  {bearingDegrees, declinationDegrees}: QiblaTarget,
): Guidance {
  const trueHeading = reading.magneticHeadingDegrees + declinationDegrees;
  const previousHeading = previous?.unwrappedHeadingDegrees ?? trueHeading;
  const headingDegrees =
    previous !== null &&
    Math.abs(getAngleDifference(previous.headingDegrees, trueHeading)) <
      HEADING_DEADBAND_DEGREES
      ? previous.headingDegrees
      : roundBearing(trueHeading);
  const turnDegrees = getAngleDifference(
    headingDegrees,
    roundBearing(bearingDegrees),
  );
  const toleranceDegrees = previous?.isAligned
    ? ALIGNMENT_EXIT_DEGREES
    : ALIGNMENT_ENTRY_DEGREES;
  return {
    unwrappedHeadingDegrees:
      previousHeading + getAngleDifference(previousHeading, trueHeading),
    headingDegrees,
    turnDegrees,
    isAligned: Math.abs(turnDegrees) <= toleranceDegrees,
    calibration: updateCalibration(previous?.calibration, reading),
  };
}
