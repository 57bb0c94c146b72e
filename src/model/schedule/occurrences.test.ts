import {CHICAGO, DUBAI, PARIS, TORONTO} from '../../../test/schedule/locations';
import {addMinutes} from '../calendar/duration';
import {getLocalDate} from '../calendar/timeZone';
import {
  calculateDaySchedule,
  findCurrentPrayer,
  findNextPrayer,
  getPrayerEnd,
  listPrayerOccurrences,
} from '.';

const settings = {location: TORONTO, method: 'ISNA', madhab: 'Shafi'} as const;

describe('findNextPrayer', () => {
  it.each(['2022-11-06T00:30-05:00', '2022-11-06T03:00-06:00'])(
    'gives Fajr at 05:10 on the day of a clock change when asked at %s',
    now => {
      expect(
        findNextPrayer(new Date(now), {...settings, location: CHICAGO})
          .startsAt,
      ).toEqual(new Date('2022-11-06T05:10-06:00'));
    },
  );

  it.each([
    ['2027-01-08T23:00-05:00', 'fajr', '2027-01-09'],
    ['2027-01-09T00:05-05:00', 'fajr', '2027-01-09'],
    ['2027-01-11T13:00-05:00', 'asr', '2027-01-11'],
  ])('at %s returns %s of %s', (now, prayer, date) => {
    expect(findNextPrayer(new Date(now), settings)).toMatchObject({
      prayer,
      date,
    });
  });

  it("reads the date in the location's zone", () => {
    expect(
      findNextPrayer(new Date('2027-01-08T22:00-08:00'), {
        ...settings,
        location: DUBAI,
      }),
    ).toMatchObject({prayer: 'dhuhr', date: '2027-01-09'});
  });

  it("returns the previous date's Isha when it starts after midnight", () => {
    const next = findNextPrayer(new Date('2027-06-22T00:45+02:00'), {
      ...settings,
      location: PARIS,
      method: 'MWL',
    });
    expect(next).toMatchObject({prayer: 'isha', date: '2027-06-21'});
  });
});

describe('findCurrentPrayer', () => {
  it.each([
    [-1, 'dhuhr'],
    [0, 'asr'],
  ])('%i minutes from the start of Asr returns %s', (minutes, expected) => {
    const {asr} = calculateDaySchedule('2027-01-08', settings).times;
    expect(findCurrentPrayer(addMinutes(asr, minutes), settings).prayer).toBe(
      expected,
    );
  });

  it("returns yesterday's Isha before Fajr", () => {
    expect(
      findCurrentPrayer(new Date('2027-01-09T03:00-05:00'), settings),
    ).toMatchObject({prayer: 'isha', date: '2027-01-08'});
  });

  it("returns tomorrow's Fajr when it starts before midnight", () => {
    const location = {
      latitude: 70.37,
      longitude: 31.11,
      timeZone: 'Europe/Oslo',
    };
    const current = findCurrentPrayer(new Date('2027-05-01T23:59+02:00'), {
      ...settings,
      location,
      highLatitudeRule: 'middleOfNight',
    });
    expect(current).toMatchObject({prayer: 'fajr', date: '2027-05-02'});
    expect(getLocalDate(current.startsAt, location.timeZone)).toBe(
      '2027-05-01',
    );
  });
});

it.each([
  ['fajr', 'dhuhr', '2027-01-08'],
  ['isha', 'fajr', '2027-01-09'],
] as const)('ends %s at %s of %s', (prayer, nextPrayer, nextDate) => {
  expect(getPrayerEnd('2027-01-08', prayer, settings)).toEqual(
    calculateDaySchedule(nextDate, settings).times[nextPrayer],
  );
});

it('lists five occurrences for each date', () => {
  const occurrences = listPrayerOccurrences('2027-12-31', 2, settings);
  expect(occurrences).toHaveLength(10);
  expect(occurrences[5]).toMatchObject({prayer: 'fajr', date: '2028-01-01'});
});
