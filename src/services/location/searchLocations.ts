import countryNames from '../../assets/data/countries.json';
import {isTimeZone} from '../../model/calendar/timeZone';
import {findTimeZone} from '../../model/geo/region';
import {hasArabicLetter} from '../../model/input/searchText';
import {type City, findCityAt} from '../../model/location/city';
import {
  createCitySearch,
  MAX_QUERY_LENGTH,
} from '../../model/location/citySearch';
import type {LocationMatch} from '../../model/location/namedLocation';
import type {Place} from '../api/ApiClient';
import type {Services} from '../Services';
import {loadCities} from './cityList';

export interface LocationSearchResult {
  matches: LocationMatch[];
  problem: 'noMatch' | 'unreachable' | 'tooLong' | null;
}

let searchCities: ReturnType<typeof createCitySearch> | undefined;

function searchBundledCities(
  cities: readonly City[],
  query: string,
): LocationMatch[] {
  searchCities ??= createCitySearch(cities, countryNames);
  return searchCities(query).map(({location}) => ({
    location,
    region: '',
    airport: null,
  }));
}

/** The server answers in the script of the query; the bundled list supplies the other one. */
function convertPlace(place: Place, cities: readonly City[]): LocationMatch {
  const coordinates = {latitude: place.lat, longitude: place.lon};
  const city = findCityAt(cities, coordinates, place.city)?.location;
  const isArabic = hasArabicLetter(place.city);
  return {
    location: {
      ...coordinates,
      // The server's zone data can be newer than the app's.
      timeZone: isTimeZone(place.tz) ? place.tz : findTimeZone(coordinates),
      countryCode: place.country,
      name: isArabic ? (city?.name ?? place.city) : place.city,
      arabicName: city?.arabicName ?? (isArabic ? place.city : null),
    },
    region: place.region,
    airport:
      place.kind === 'airport' ? {code: place.code, name: place.name} : null,
  };
}

/** Searches cities and airports on the server, and the bundled cities when that fails. */
export async function searchLocations(
  {api}: Services,
  query: string,
  signal?: AbortSignal,
): Promise<LocationSearchResult> {
  if (query.length > MAX_QUERY_LENGTH) {
    return {matches: [], problem: 'tooLong'};
  }
  const [cities, places] = await Promise.all([
    loadCities(),
    api.searchPlaces(query, signal).catch(() => null),
  ]);
  if (signal?.aborted) {
    return {matches: [], problem: null};
  }
  if (places === null) {
    return {
      matches: searchBundledCities(cities, query),
      problem: 'unreachable',
    };
  }
  return {
    matches: places.map(place => convertPlace(place, cities)),
    problem: places.length === 0 ? 'noMatch' : null,
  };
}
