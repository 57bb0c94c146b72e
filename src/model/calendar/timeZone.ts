// The only importer of moment-timezone. Its bundled tzdata keeps times correct on
// phones whose system zone data is outdated, and it needs no Intl.
import moment from 'moment-timezone';
import type {ClockTime} from './clockTime';
import {addMinutes} from './duration';
import type {LocalDate} from './localDate';

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** Positive east of Greenwich. */
export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) {
    throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone`);
  }
  // moment-timezone stores POSIX offsets, which are positive west of Greenwich.
  return 0 - zone.utcOffset(instant.getTime());
}

function formatWallClock(instant: Date, timeZone: string): string {
  return addMinutes(
    instant,
    getUtcOffsetMinutes(instant, timeZone),
  ).toISOString();
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return formatWallClock(instant, timeZone).slice(0, 10);
}

export function getClockTime(instant: Date, timeZone: string): ClockTime {
  return formatWallClock(instant, timeZone).slice(11, 16);
}

/** A time skipped by a clock change moves forward; a repeated time takes its first occurrence. */
export function createInstant(
  date: LocalDate,
  time: ClockTime,
  timeZone: string,
): Date {
  return moment.tz(`${date}T${time}`, timeZone).toDate();
}

/** The IANA zones assigned to a country, without legacy aliases, in alphabetical order. */
export function listTimeZones(): string[] {
  const names = moment.tz
    .countries()
    .flatMap(countryCode => moment.tz.zonesForCountry(countryCode));
  return [...new Set(names)].sort();
}

/** ISO 3166-1 alpha-2 codes of the countries that use `timeZone`. */
export function listTimeZoneCountries(timeZone: string): string[] {
  return moment.tz
    .countries()
    .filter(code => moment.tz.zonesForCountry(code).includes(timeZone));
}
