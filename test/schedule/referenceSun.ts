// The US Naval Observatory's approximate solar coordinates, accurate to about 0.02°.
// It shares no code with the model, so tests can use it as an independent reference.
import type {Coordinates} from '../../src/model/schedule';

export const RADIAN = 180 / Math.PI;
export const sin = (degrees: number): number => Math.sin(degrees / RADIAN);
export const cos = (degrees: number): number => Math.cos(degrees / RADIAN);

/** In degrees. `hourAngle` is not wrapped: it grows by 360 each day. */
export function calculateReferenceSun(
  instant: Date,
  {latitude, longitude}: Coordinates,
): {declination: number; hourAngle: number; altitude: number} {
  const days = (instant.getTime() - Date.UTC(2000, 0, 1, 12)) / 86_400_000;
  const anomaly = 357.529 + 0.98560028 * days;
  const meanLongitude = 280.459 + 0.98564736 * days;
  const eclipticLongitude =
    meanLongitude + 1.915 * sin(anomaly) + 0.02 * sin(2 * anomaly);
  const obliquity = 23.439 - 0.00000036 * days;
  const rightAscension =
    RADIAN *
    Math.atan2(cos(obliquity) * sin(eclipticLongitude), cos(eclipticLongitude));
  const declination =
    RADIAN * Math.asin(sin(obliquity) * sin(eclipticLongitude));
  const equationOfTime =
    RADIAN * Math.asin(sin(meanLongitude - rightAscension));
  const hourAngle = 360 * days + longitude + equationOfTime;
  const altitude =
    RADIAN *
    Math.asin(
      sin(latitude) * sin(declination) +
        cos(latitude) * cos(declination) * cos(hourAngle),
    );
  return {declination, hourAngle, altitude};
}
