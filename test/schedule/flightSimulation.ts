// A minute-by-minute flight simulation for the MWL method and the Shafi Asr, written
// from docs/calculation.md. It shares no code with the model.
import type {Flight} from '../../src/model/flight';
import type {Coordinates, Prayer} from '../../src/model/schedule';
import {calculateReferenceSun, cos, RADIAN, sin} from './referenceSun';

interface SimulatedPrayer {
  prayer: Prayer;
  minute: number;
}

const HORIZON = -0.8333;

/** Spherical linear interpolation. The longitude is continuous across the antimeridian. */
function interpolatePosition(
  {origin, destination}: Flight,
  fraction: number,
): Coordinates {
  const longitudeDelta = destination.longitude - origin.longitude;
  const endX = cos(destination.latitude) * cos(longitudeDelta);
  const arc =
    RADIAN *
    Math.acos(
      cos(origin.latitude) * endX +
        sin(origin.latitude) * sin(destination.latitude),
    );
  const startWeight = sin((1 - fraction) * arc) / sin(arc);
  const endWeight = sin(fraction * arc) / sin(arc);
  const x = startWeight * cos(origin.latitude) + endWeight * endX;
  const y = endWeight * cos(destination.latitude) * sin(longitudeDelta);
  const z =
    startWeight * sin(origin.latitude) + endWeight * sin(destination.latitude);
  return {
    latitude: RADIAN * Math.asin(z),
    longitude: origin.longitude + RADIAN * Math.atan2(y, x),
  };
}

/** Each prayer's hour angle in degrees, and its offset in minutes. */
function listPrayerThresholds(
  latitude: number,
  declination: number,
  noonDeclination: number,
): [Prayer, number, number][] {
  const nearestLatitude = Math.min(
    latitude,
    89 + noonDeclination,
    88.9167 - noonDeclination,
  );
  const solveHourAngle = (
    altitude: number,
    atLatitude = nearestLatitude,
  ): number =>
    RADIAN *
    Math.acos(
      (sin(altitude) - sin(atLatitude) * sin(declination)) /
        (cos(atLatitude) * cos(declination)),
    );
  const sunset = Math.max(
    solveHourAngle(HORIZON),
    solveHourAngle(HORIZON, latitude) || 0,
  );
  const solveTwilight = (altitude: number): number =>
    solveHourAngle(altitude, latitude) > sunset
      ? solveHourAngle(altitude, latitude)
      : solveHourAngle(altitude) || sunset + (360 - 2 * sunset) / 7;
  const zenithDistance = Math.abs(nearestLatitude - noonDeclination);
  const asrAltitude =
    RADIAN * Math.atan(1 / (1 + Math.tan(zenithDistance / RADIAN)));
  return [
    ['fajr', -solveTwilight(-18), 0],
    ['dhuhr', 0, 1],
    ['asr', solveHourAngle(asrAltitude), 0],
    ['maghrib', sunset, 0.5],
    ['isha', solveTwilight(-17), 0],
  ];
}

export function simulateFlight(flight: Flight): SimulatedPrayer[] {
  const starts = new Map<string, SimulatedPrayer>();
  const previousCycles = new Map<Prayer, number>();
  for (let minute = 0; minute <= flight.durationMinutes; minute += 1) {
    const position = interpolatePosition(
      flight,
      minute / flight.durationMinutes,
    );
    // Times are rounded to the nearest minute, so the next 30 seconds count as this minute.
    const instant = new Date(
      flight.departsAt.getTime() + (minute + 0.5) * 60_000,
    );
    const {declination, hourAngle} = calculateReferenceSun(instant, position);
    const degreesSinceNoon = hourAngle - 360 * Math.round(hourAngle / 360);
    const noon = new Date(instant.getTime() - degreesSinceNoon * 4 * 60_000);
    const thresholds = listPrayerThresholds(
      position.latitude,
      declination,
      calculateReferenceSun(noon, position).declination,
    );
    for (const [prayer, threshold, offsetMinutes] of thresholds) {
      const cycle = Math.floor(
        (hourAngle - threshold - offsetMinutes / 4) / 360,
      );
      const key = `${prayer} ${cycle}`;
      if (cycle > (previousCycles.get(prayer) ?? cycle) && !starts.has(key)) {
        starts.set(key, {prayer, minute});
      }
      previousCycles.set(prayer, cycle);
    }
  }
  return [...starts.values()];
}
