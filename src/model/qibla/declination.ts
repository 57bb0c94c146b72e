import {magvar, MODEL_EPOCH, MODEL_VALID_UNTIL} from 'magvar';
import type {Coordinates} from '../geo/coordinates';

const MODEL_START_MS = Date.UTC(MODEL_EPOCH, 0);
const MODEL_END_MS = Date.UTC(MODEL_VALID_UNTIL, 0) - 1;

/**
 * Degrees to add to a magnetic heading to get a true one, from the World Magnetic Model.
 * `now` is clamped to the model's five-year validity period. Declination typically drifts
 * by tenths of a degree a year, so the last valid value stays usable afterwards.
 */
export function calculateDeclination(
  {latitude, longitude}: Coordinates,
  now: Date,
): number {
  const timestamp = Math.min(
    Math.max(now.getTime(), MODEL_START_MS),
    MODEL_END_MS,
  );
  return magvar(latitude, longitude, 0, new Date(timestamp));
}
