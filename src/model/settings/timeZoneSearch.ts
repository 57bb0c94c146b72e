import {getUtcOffsetMinutes, listTimeZones} from '../calendar/timeZone';
import {normalizeNumericText} from '../input/normalize';
import {normalizeSearchText} from '../input/searchText';
import type {City} from '../location/city';
import type {LocationNames} from '../location/namedLocation';
import type {GeoLocation} from '../schedule';

/** The names are those of the city in the zone's identifier. */
export interface TimeZoneOption extends LocationNames {
  timeZone: string;
  /** Undefined for a zone without a bundled city. */
  countryCode: string | undefined;
  /** Normalized words of the identifier and of the zone's and the country's names. */
  primaryTerms: string;
  /** Normalized words of the names of the zone's cities. */
  cityTerms: string;
}

const UTC_OFFSET_PATTERN = /^(?:utc|gmt)?\s*([+-])\s*(\d{1,2})(?::?(\d{2}))?$/i;

/** The leading space lets `includes` match at the start of any word. */
function joinTerms(terms: readonly (string | null)[]): string {
  return ` ${normalizeSearchText(terms.join(' '))}`;
}

function listCityNames({location, alternateNames}: City): (string | null)[] {
  return [location.name, location.arabicName, ...alternateNames];
}

/** One option for each zone. `cities` must be sorted largest first. */
export function createTimeZoneOptions(
  cities: readonly City[],
  countryNames: Record<string, readonly string[]>,
): TimeZoneOption[] {
  const citiesByZone = new Map<string, City[]>(
    listTimeZones().map(timeZone => [timeZone, []]),
  );
  for (const city of cities) {
    citiesByZone.get(city.location.timeZone)?.push(city);
  }
  return [...citiesByZone].map(([timeZone, zoneCities]) => {
    const name = timeZone.replace(/.*\//, '').replace(/_/g, ' ');
    const nameTerm = joinTerms([name]);
    const arabicName =
      zoneCities.find(city => joinTerms(listCityNames(city)).includes(nameTerm))
        ?.location.arabicName ?? null;
    const countryCode = zoneCities[0]?.location.countryCode;
    return {
      timeZone,
      name,
      arabicName,
      countryCode,
      primaryTerms: joinTerms([
        timeZone,
        arabicName,
        ...(countryNames[countryCode ?? ''] ?? []),
      ]),
      cityTerms: joinTerms(zoneCities.flatMap(listCityNames)),
    };
  });
}

/** The zone of `location` first, then `deviceZone`, the zones of the country, and the rest by name. */
export function sortTimeZones(
  options: readonly TimeZoneOption[],
  location: GeoLocation,
  deviceZone: string,
): TimeZoneOption[] {
  function getRank({timeZone, countryCode}: TimeZoneOption): number {
    if (timeZone === location.timeZone) {
      return 0;
    }
    if (timeZone === deviceZone) {
      return 1;
    }
    return countryCode === location.countryCode ? 2 : 3;
  }
  return [...options].sort(
    (first, second) =>
      getRank(first) - getRank(second) || (first.name < second.name ? -1 : 1),
  );
}

function parseUtcOffsetMinutes(text: string): number | null {
  const match = UTC_OFFSET_PATTERN.exec(
    normalizeNumericText(text).replace(/^(utc|gmt)$/i, '+0'),
  );
  if (match === null) {
    return null;
  }
  const [, sign, hours, minutes = '0'] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Matches an offset at `now`, such as "UTC+3", or else names. A match by city alone ranks last. */
export function searchTimeZones(
  options: readonly TimeZoneOption[],
  text: string,
  now: Date,
): TimeZoneOption[] {
  const offsetMinutes = parseUtcOffsetMinutes(text);
  if (offsetMinutes !== null) {
    return options.filter(
      ({timeZone}) => getUtcOffsetMinutes(now, timeZone) === offsetMinutes,
    );
  }
  const query = joinTerms([text]);
  return [
    ...new Set([
      ...options.filter(option => option.primaryTerms.includes(query)),
      ...options.filter(option => option.cityTerms.includes(query)),
    ]),
  ];
}
