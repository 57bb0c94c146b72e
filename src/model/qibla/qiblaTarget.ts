import {getSector, normalizeDegrees} from '../geo/angle';
import type {Coordinates} from '../geo/coordinates';
import {calculateKaabaDistanceKm, calculateQiblaBearing} from './bearing';
import {calculateDeclination} from './declination';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** Covers the Sacred Mosque, and the coordinates that a city search returns for Makkah. */
const AT_KAABA_RADIUS_KM = 0.5;
/** Covers the city, where moving between districts can reverse the bearing. */
const MAKKAH_RADIUS_KM = 25;
/** Within it, standing 15 km from a city's centre can change the bearing by more than 5°. */
const NEAR_KAABA_RADIUS_KM = 150;

type CompassPoint = (typeof COMPASS_POINTS)[number];
type Proximity = 'atKaaba' | 'inMakkah' | 'near' | 'far';

export interface QiblaTarget {
  /** Clockwise from true north. */
  bearingDegrees: number;
  declinationDegrees: number;
  distanceKm: number;
  proximity: Proximity;
}

function getProximity(distanceKm: number): Proximity {
  if (distanceKm < AT_KAABA_RADIUS_KM) {
    return 'atKaaba';
  }
  if (distanceKm < MAKKAH_RADIUS_KM) {
    return 'inMakkah';
  }
  return distanceKm < NEAR_KAABA_RADIUS_KM ? 'near' : 'far';
}

export function calculateQiblaTarget(
  position: Coordinates,
  now: Date,
): QiblaTarget {
  const distanceKm = calculateKaabaDistanceKm(position);
  return {
    bearingDegrees: calculateQiblaBearing(position),
    declinationDegrees: calculateDeclination(position, now),
    distanceKm,
    proximity: getProximity(distanceKm),
  };
}

/** The nearest whole degree in [0, 359]. */
export function roundBearing(degrees: number): number {
  return normalizeDegrees(Math.round(degrees));
}

export function getCompassPoint(bearingDegrees: number): CompassPoint {
  return getSector(COMPASS_POINTS, bearingDegrees);
}
