import type {Coordinates} from '../geo/coordinates';
import {calculateDistanceKm} from '../geo/greatCircle';
import type {LocationMatch, NamedLocation} from '../location/namedLocation';

interface DriveEstimate {
  /** In a straight line. */
  distanceKm: number;
  driveMinutes: number;
}

/** Either name is empty when unknown. */
export interface NearbyMosque extends Coordinates, DriveEstimate {
  name: string;
  arabicName: string;
}

export interface MosqueList {
  center: NamedLocation;
  /** Where the distances start, when a cached list was measured again. By default, `center`. */
  measuredFrom?: NamedLocation;
  /** Nearest first. */
  mosques: NearbyMosque[];
  /** ISO 8601 instant. */
  fetchedAt: string;
}

const MAX_MOSQUE_COUNT = 20;
const SHARED_DECIMAL_COUNT = 2;
const CACHE_MATCH_RADIUS_KM = 25;
/** Further outside a list, its city pace would overstate a highway drive. */
const MAX_EXTRAPOLATION_KM = 10;
/** Under this distance, the server's rounding to whole minutes dominates the pace. */
const MIN_PACE_DISTANCE_KM = 1;

/** An airport is named with its code, since it can be far from the centre of its city. */
export function getSearchCenter({
  location,
  airport,
}: LocationMatch): NamedLocation {
  const suffix = airport ? ` (${airport.code})` : '';
  return {
    ...location,
    name: location.name + suffix,
    arabicName: location.arabicName && location.arabicName + suffix,
  };
}

/** The precision at which a search centre leaves the phone: about 1 km. */
export function roundCoordinates({
  latitude,
  longitude,
}: Coordinates): Coordinates {
  return {
    latitude: Number(latitude.toFixed(SHARED_DECIMAL_COUNT)),
    longitude: Number(longitude.toFixed(SHARED_DECIMAL_COUNT)),
  };
}

function compareDistances(first: DriveEstimate, second: DriveEstimate): number {
  return first.distanceKm - second.distanceKm;
}

/** `samples` are ordered by distance. Beyond the last one, its average pace applies. */
function interpolateDriveMinutes(
  distanceKm: number,
  samples: readonly DriveEstimate[],
): number {
  const lower = samples
    .filter(sample => sample.distanceKm <= distanceKm)
    .at(-1) ?? {distanceKm: 0, driveMinutes: 0};
  const upper = samples.find(sample => sample.distanceKm > distanceKm);
  const minutesPerKm = upper
    ? (upper.driveMinutes - lower.driveMinutes) /
      (upper.distanceKm - lower.distanceKm)
    : lower.driveMinutes / Math.max(lower.distanceKm, MIN_PACE_DISTANCE_KM);
  const extraMinutes = (distanceKm - lower.distanceKm) * minutesPerKm;
  return Math.max(1, Math.round(lower.driveMinutes + extraMinutes));
}

/**
 * Measures `mosques` again from `center`. Their own figures start at another point, so each
 * driving time is interpolated from those figures at the new distance.
 */
export function findNearestMosques(
  center: Coordinates,
  mosques: readonly NearbyMosque[],
): NearbyMosque[] {
  const samples = [...mosques].sort(compareDistances);
  return mosques
    .map(mosque => ({
      ...mosque,
      distanceKm: calculateDistanceKm(center, mosque),
    }))
    .sort(compareDistances)
    .slice(0, MAX_MOSQUE_COUNT)
    .map(mosque => ({
      ...mosque,
      driveMinutes: interpolateDriveMinutes(mosque.distanceKm, samples),
    }));
}

function getMatchRadiusKm({mosques}: MosqueList): number {
  const listRadiusKm = mosques.at(-1)?.distanceKm ?? 0;
  return Math.min(listRadiusKm + MAX_EXTRAPOLATION_KM, CACHE_MATCH_RADIUS_KM);
}

/**
 * The list to show when a search fails: one cached near `center`, with its distances
 * measured from `center`, else the latest. `cachedLists` is ordered latest first.
 */
export function selectCachedList(
  cachedLists: readonly MosqueList[],
  center: NamedLocation | null,
): MosqueList | null {
  const latestList = cachedLists[0] ?? null;
  if (center === null) {
    return latestList;
  }
  const [match] = cachedLists
    .map(list => ({list, offsetKm: calculateDistanceKm(center, list.center)}))
    .filter(({list, offsetKm}) => offsetKm <= getMatchRadiusKm(list))
    .sort((first, second) => first.offsetKm - second.offsetKm);
  if (match === undefined) {
    return latestList;
  }
  const mosques = findNearestMosques(center, match.list.mosques);
  return {...match.list, measuredFrom: center, mosques};
}
