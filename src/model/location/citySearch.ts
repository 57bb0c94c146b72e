import {normalizeSearchText} from '../input/searchText';
import type {City} from './city';

/** The longest query that the geocoder accepts. */
export const MAX_QUERY_LENGTH = 100;
const MAX_MATCH_COUNT = 8;

/**
 * Returns a search by name prefix, optionally followed by a country. Exact names rank
 * first, and ties keep the order of `cities`.
 */
export function createCitySearch(
  cities: readonly City[],
  countryNames: Record<string, readonly string[]>,
): (query: string) => City[] {
  const countryTerms = new Map(
    Object.entries(countryNames).map(([code, names]) => [
      code,
      [code, ...names].map(normalizeSearchText),
    ]),
  );
  const entries = cities.map(city => ({
    city,
    names: [
      city.location.name,
      city.location.arabicName ?? '',
      ...city.alternateNames,
    ]
      .filter(Boolean)
      .map(normalizeSearchText),
  }));

  function scoreName(name: string, countryCode: string, query: string): number {
    if (name.startsWith(query)) {
      return name === query ? 3 : 2;
    }
    if (!query.startsWith(`${name} `)) {
      return 0;
    }
    // The list has no regions, so an unknown qualifier lowers a match without removing it.
    const qualifier = query.slice(name.length + 1);
    return countryTerms
      .get(countryCode)
      ?.some(term => term.startsWith(qualifier))
      ? 2
      : 1;
  }

  return text => {
    const query = normalizeSearchText(text);
    if (query === '') {
      return [];
    }
    return entries
      .map(({city, names}) => ({
        city,
        score: Math.max(
          ...names.map(name =>
            scoreName(name, city.location.countryCode, query),
          ),
        ),
      }))
      .filter(({score}) => score > 0)
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_MATCH_COUNT)
      .map(({city}) => city);
  };
}
