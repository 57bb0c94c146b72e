import {
  BERLIN,
  CAIRO,
  EDMONTON,
  ISTANBUL,
  LONDON,
  MAKKAH,
  REYKJAVIK,
  SYD,
  TORONTO,
  USHUAIA,
} from '../../../test/schedule/locations';
import {suggestCalculationSettings} from '.';

it.each([
  ['Makkah', 'Shafi', MAKKAH],
  ['Egypt', 'Shafi', CAIRO],
  ['Turkey', 'Shafi', ISTANBUL],
  ['ISNA', 'Shafi', TORONTO],
  ['London', 'Shafi', LONDON],
  ['DiyanetEurope', 'Shafi', BERLIN],
  ['MWL', 'Shafi', SYD],
  [
    'Karachi',
    'Hanafi',
    {latitude: 31.52, longitude: 74.36, timeZone: 'Asia/Karachi'},
  ],
  [
    'Kazakhstan',
    'Hanafi',
    {latitude: 54.87, longitude: 69.15, timeZone: 'Asia/Almaty'},
  ],
  [
    'Oman',
    'Shafi',
    {
      latitude: 23.6,
      longitude: 58.6,
      timeZone: 'Asia/Dubai',
      countryCode: 'OM',
    },
  ],
])('suggests %s and %s for %j', (method, madhab, location) => {
  expect(suggestCalculationSettings(location)).toEqual({
    location,
    method,
    madhab,
  });
});

it.each([EDMONTON, REYKJAVIK, USHUAIA])(
  'suggests Moonsighting in $timeZone, where twilight lasts all night in summer',
  location => {
    expect(suggestCalculationSettings(location).method).toBe('Moonsighting');
  },
);
