import type {Coordinates} from '../geo/coordinates';
import {calculateDistanceKm} from '../geo/greatCircle';
import type {LocationMatch, NamedLocation} from '../location/namedLocation';

/** Either name is empty when unknown. */
export interface MosqueSite extends Coordinates {
  name: string;
  arabicName: string;
}

export interface NearbyMosque extends MosqueSite {
  distanceKm: number;
}

export interface MosqueList {
  center: NamedLocation;
  /** Nearest to `center` first. */
  mosques: NearbyMosque[];
  /** ISO 8601 instant. */
  fetchedAt: string;
}

const MAX_MOSQUE_COUNT = 20;
const SHARED_DECIMAL_COUNT = 2;
const CACHE_MATCH_RADIUS_KM = 25;

const ROAD_DETOUR_FACTOR = 1.3;
const URBAN_DISTANCE_KM = 10;
const URBAN_SPEED_KMH = 30;
const HIGHWAY_SPEED_KMH = 80;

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

export function findNearestMosques(
  center: Coordinates,
  sites: readonly MosqueSite[],
): NearbyMosque[] {
  return sites
    .map(site => ({...site, distanceKm: calculateDistanceKm(center, site)}))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_MOSQUE_COUNT);
}

/**
 * The formula of server/mosques/driving.py. The API's `driveMin` starts at the rounded
 * centre, so it can disagree with the distance from the exact one.
 */
export function estimateDriveMinutes(distanceKm: number): number {
  const roadKm = distanceKm * ROAD_DETOUR_FACTOR;
  const urbanKm = Math.min(roadKm, URBAN_DISTANCE_KM);
  const hours =
    urbanKm / URBAN_SPEED_KMH + (roadKm - urbanKm) / HIGHWAY_SPEED_KMH;
  return Math.max(1, Math.ceil(hours * 60));
}

/**
 * The list to show when a search fails: one cached near `center`, with its distances
 * measured from `center`, else the latest. `cachedLists` is ordered latest first.
 */
export function selectCachedList(
  cachedLists: readonly MosqueList[],
  center: Coordinates | null,
): MosqueList | null {
  const latestList = cachedLists[0] ?? null;
  if (center === null) {
    return latestList;
  }
  const [match] = cachedLists
    .map(list => ({list, offsetKm: calculateDistanceKm(center, list.center)}))
    .filter(({offsetKm}) => offsetKm <= CACHE_MATCH_RADIUS_KM)
    .sort((first, second) => first.offsetKm - second.offsetKm);
  return match
    ? {...match.list, mosques: findNearestMosques(center, match.list.mosques)}
    : latestList;
}
