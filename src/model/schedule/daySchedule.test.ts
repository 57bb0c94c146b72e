import {CalculationMethod, PrayerTimes} from 'adhan';
import {
  CAIRO,
  CHATHAM,
  MAKKAH,
  REYKJAVIK,
  TEHRAN,
  TORONTO,
} from '../../../test/schedule/locations';
import {countMinutesBetween} from '../calendar/duration';
import {listDates} from '../calendar/localDate';
import {getLocalDate} from '../calendar/timeZone';
import {adjustRamadan, estimateRamadan} from '../ramadan/period';
import {calculateDaySchedule, mapPrayers, type CalculationSettings} from '.';

it.each([
  ['dhuhr', '2023-04-27', '2023-04-27T11:54+02:00', 'Egypt', CAIRO],
  ['dhuhr', '2023-04-29', '2023-04-29T12:53+03:00', 'Egypt', CAIRO],
  ['maghrib', '2023-06-25', '2023-06-26T00:03Z', 'MWL', REYKJAVIK],
  ['isha', '2027-03-09', '2027-03-09T19:58+03:00', 'Makkah', MAKKAH],
  ['maghrib', '2027-01-08', '2027-01-08T17:27+03:30', 'Tehran', TEHRAN],
] as const)(
  'gives %s of %s within a minute of %s by the %s method',
  (prayer, date, expected, method, location) => {
    const {times} = calculateDaySchedule(date, {
      location,
      method,
      madhab: 'Shafi',
    });
    expect(
      Math.abs(countMinutesBetween(new Date(expected), times[prayer])),
    ).toBeLessThanOrEqual(1);
  },
);

it.each([CHATHAM.longitude, -180, 180])(
  'returns the requested date at longitude %d in a zone across the antimeridian',
  longitude => {
    const {times} = calculateDaySchedule('2024-01-06', {
      location: {...CHATHAM, longitude},
      method: 'MWL',
      madhab: 'Shafi',
    });
    const dates = Object.values(times).map(time =>
      getLocalDate(time, CHATHAM.timeZone),
    );
    expect(new Set(dates)).toEqual(new Set(['2024-01-06']));
  },
);

it('gives the 15° Fajr and Isha in Toronto on every date', () => {
  for (const date of listDates('2027-01-01', 365)) {
    const {fajr, isha} = new PrayerTimes(
      TORONTO,
      new Date(`${date}T12:00`),
      CalculationMethod.NorthAmerica(),
    );
    expect(
      calculateDaySchedule(date, {
        location: TORONTO,
        method: 'ISNA',
        madhab: 'Shafi',
      }),
    ).toMatchObject({
      times: {fajr, isha},
      estimates: {fajr: null, isha: null},
    });
  }
});

describe('the Makkah method', () => {
  it.each<[string, number, string, Partial<CalculationSettings>]>([
    ['before Ramadan', 90, '2027-02-07', {}],
    ['in Ramadan', 120, '2027-02-15', {}],
    [
      'in Ramadan with +2',
      122,
      '2027-02-15',
      {adjustments: {...mapPrayers(() => 0), isha: 2}},
    ],
    [
      'on Eid, tabular day 30',
      90,
      '2027-03-09',
      {adjustedRamadans: [estimateRamadan(1448)]},
    ],
    [
      'before an adjusted start',
      90,
      '2027-02-08',
      {adjustedRamadans: [adjustRamadan(1448, 1, 30)]},
    ],
    [
      'on an adjusted last day',
      120,
      '2027-03-10',
      {adjustedRamadans: [adjustRamadan(1448, 1, 30)]},
    ],
  ])(
    '%s puts Isha %i minutes after Maghrib',
    (_, expected, date, overrides) => {
      const {times} = calculateDaySchedule(date, {
        location: MAKKAH,
        method: 'Makkah',
        madhab: 'Shafi',
        ...overrides,
      });
      expect(countMinutesBetween(times.maghrib, times.isha)).toBe(expected);
    },
  );
});

describe('validation', () => {
  const settings = {
    location: TORONTO,
    method: 'Custom',
    madhab: 'Shafi',
  } as const;

  it.each([
    ['fajrAngle', {fajrAngle: 0}],
    ['ishaAngle', {ishaAngle: NaN}],
    ['adjustments.fajr', {adjustments: mapPrayers(() => 31)}],
    ['latitude', {location: {...TORONTO, latitude: 91}}],
    ['timeZone', {location: {...TORONTO, timeZone: 'Toronto'}}],
  ])('names an invalid %s', (field, overrides) => {
    expect(() =>
      calculateDaySchedule('2027-01-08', {...settings, ...overrides}),
    ).toThrow(field);
  });

  it('names an invalid date', () => {
    expect(() => calculateDaySchedule('2027-02-29', settings)).toThrow(
      '2027-02-29',
    );
  });

  it('ignores custom angles for other methods', () => {
    const isna = {...settings, method: 'ISNA'} as const;
    expect(calculateDaySchedule('2027-01-08', {...isna, fajrAngle: 0})).toEqual(
      calculateDaySchedule('2027-01-08', isna),
    );
  });
});
