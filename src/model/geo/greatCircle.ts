import {
  getAngleDifference,
  normalizeDegrees,
  toDegrees,
  toRadians,
} from './angle';
import type {Coordinates} from './coordinates';

const EARTH_MEAN_RADIUS_KM = 6371.0088;

/** Both angles are in radians. */
interface Arc {
  centralAngle: number;
  initialBearing: number;
}

// The atan2 form keeps its precision for identical and antipodal points.
function calculateArc(start: Coordinates, end: Coordinates): Arc {
  const startLatitude = toRadians(start.latitude);
  const endLatitude = toRadians(end.latitude);
  const longitudeDelta = toRadians(end.longitude - start.longitude);
  const x = Math.cos(endLatitude) * Math.cos(longitudeDelta);
  const z = Math.sin(endLatitude);

  const east = Math.cos(endLatitude) * Math.sin(longitudeDelta);
  const north = z * Math.cos(startLatitude) - x * Math.sin(startLatitude);
  const up = z * Math.sin(startLatitude) + x * Math.cos(startLatitude);
  return {
    centralAngle: Math.atan2(Math.hypot(east, north), up),
    initialBearing: Math.atan2(east, north),
  };
}

export function calculateDistanceKm(
  start: Coordinates,
  end: Coordinates,
): number {
  return calculateArc(start, end).centralAngle * EARTH_MEAN_RADIUS_KM;
}

/** The initial bearing in degrees clockwise from true north, in [0, 360). */
export function calculateBearing(start: Coordinates, end: Coordinates): number {
  return normalizeDegrees(toDegrees(calculateArc(start, end).initialBearing));
}

/**
 * The point at `fraction` (0 to 1) of the arc from `start` to `end`. Antipodal points
 * lie on many great circles; every `fraction` uses the same one.
 */
export function interpolateGreatCircle(
  start: Coordinates,
  end: Coordinates,
  fraction: number,
): Coordinates {
  const {centralAngle, initialBearing} = calculateArc(start, end);
  const startLatitude = toRadians(start.latitude);
  const east = Math.sin(centralAngle * fraction) * Math.sin(initialBearing);
  const north = Math.sin(centralAngle * fraction) * Math.cos(initialBearing);
  const up = Math.cos(centralAngle * fraction);

  const x = up * Math.cos(startLatitude) - north * Math.sin(startLatitude);
  const z = up * Math.sin(startLatitude) + north * Math.cos(startLatitude);
  return {
    latitude: toDegrees(Math.atan2(z, Math.hypot(x, east))),
    longitude: getAngleDifference(
      0,
      start.longitude + toDegrees(Math.atan2(east, x)),
    ),
  };
}
