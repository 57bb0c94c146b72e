import {listTimeZoneCountries, listTimeZones} from '../calendar/timeZone';
import {findCountryCode} from './region';

const DELHI = {latitude: 28.61, longitude: 77.21};

it.each([
  ['Asia/Riyadh', 'SA'],
  ['Asia/Singapore', 'SG'],
  ['America/Toronto', 'CA'],
  ['Asia/Kuwait', 'KW'],
  ['Asia/Calcutta', 'IN'],
])('derives the country of %s as %s', (timeZone, expected) => {
  expect(findCountryCode({...DELHI, timeZone})).toBe(expected);
});

it('prefers the given country code, in any case', () => {
  expect(
    findCountryCode({...DELHI, timeZone: 'Asia/Dubai', countryCode: 'om'}),
  ).toBe('OM');
});

it('returns no country at sea', () => {
  expect(
    findCountryCode({latitude: 0, longitude: -140, timeZone: 'UTC'}),
  ).toBeUndefined();
});

it('maps every zone to a country that uses it', () => {
  for (const timeZone of listTimeZones()) {
    expect(listTimeZoneCountries(timeZone)).toContain(
      findCountryCode({...DELHI, timeZone}),
    );
  }
});
