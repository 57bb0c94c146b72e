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
import {calculateReferenceSun} from '../../../test/schedule/referenceSun';
import {listDates} from '../calendar/localDate';
import {calculateDaySchedule, suggestCalculationSettings} from '.';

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

it.each([
  ['LB', 33.89, 35.5, 'Asia/Beirut'],
  ['IN', 19.07, 72.88, 'Asia/Kolkata'],
  ['CA', 43.65, -79.38, 'America/Toronto'],
  ['DK', 57.72, 10.58, 'Europe/Copenhagen'],
  ['IS', 65.68, -18.1, 'Atlantic/Reykjavik'],
])(
  'never suggests a Maghrib before sunset in %s',
  (countryCode, latitude, longitude, timeZone) => {
    const location = {countryCode, latitude, longitude, timeZone};
    const settings = suggestCalculationSettings(location);

    const altitudes = listDates('2027-01-01', 365).map(date => {
      const {maghrib} = calculateDaySchedule(date, settings).times;
      return calculateReferenceSun(maghrib, location).altitude;
    });

    // Sunset is at -0.83°, and the reference is accurate to 0.02°.
    expect(Math.max(...altitudes)).toBeLessThan(-0.81);
  },
);
