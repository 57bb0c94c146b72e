import {CalculationParameters, PrayerTimes} from 'adhan';
import * as fc from 'fast-check';
import {CAIRO, MAKKAH, PARIS, TORONTO} from '../../../test/schedule/locations';
import {countMinutesBetween} from '../calendar/duration';
import {addDays} from '../calendar/localDate';
import {getClockTime} from '../calendar/timeZone';
import {
  calculateDaySchedule,
  fitCalculationSettings,
  fitMosqueTimes,
  mapPrayers,
  MosqueTimesError,
  PRAYERS,
  suggestCalculationSettings,
  type CalculationSettings,
} from '.';

const DATE = '2027-01-08';
const TORONTO_SETTINGS = suggestCalculationSettings(TORONTO);
const TORONTO_TIMES = {
  fajr: '06:25',
  dhuhr: '12:25',
  asr: '14:40',
  maghrib: '16:58',
  isha: '18:24',
};

function getClockTimes(date: string, settings: CalculationSettings) {
  const {times} = calculateDaySchedule(date, settings);
  return mapPrayers(prayer =>
    getClockTime(times[prayer], settings.location.timeZone),
  );
}

it('reproduces the entered times', () => {
  const mosqueTimes = {
    fajr: '06:08',
    dhuhr: '12:29',
    asr: '15:17',
    maghrib: '17:02',
    isha: '18:25',
  };
  const fitted = fitCalculationSettings(DATE, mosqueTimes, TORONTO_SETTINGS);
  expect(fitted).toMatchObject({
    method: 'Custom',
    fajrAngle: 18,
    ishaAngle: 15,
    madhab: 'Hanafi',
  });
  expect(getClockTimes(DATE, fitted)).toEqual(mosqueTimes);
});

it('replaces incorrect settings with the national method', () => {
  const expected = suggestCalculationSettings(CAIRO);
  const fitted = fitCalculationSettings(DATE, getClockTimes(DATE, expected), {
    location: CAIRO,
    method: 'Custom',
    madhab: 'Hanafi',
    fajrAngle: 12,
    highLatitudeRule: 'middleOfNight',
    adjustments: mapPrayers(() => 20),
  });
  expect(fitted).toEqual({...expected, adjustments: mapPrayers(() => 0)});
});

it("does not mistake Umm al-Qura's Ramadan Isha for an adjustment", () => {
  const settings = suggestCalculationSettings(MAKKAH);
  expect(
    fitCalculationSettings(
      '2027-02-15',
      getClockTimes('2027-02-15', settings),
      settings,
    ),
  ).toMatchObject({method: 'Makkah', adjustments: {isha: 0}});
});

it('recognises an Isha fixed at 80 minutes after Maghrib', () => {
  const mosqueTimes = {
    fajr: '03:45',
    dhuhr: '13:20',
    asr: '17:26',
    maghrib: '21:04',
    isha: '22:24',
  };
  const {times} = calculateDaySchedule(
    DATE,
    fitCalculationSettings('2027-06-21', mosqueTimes, TORONTO_SETTINGS),
  );
  expect(countMinutesBetween(times.maghrib, times.isha)).toBe(80);
});

it('offers both Isha rules when 15° and 80 minutes nearly coincide', () => {
  const mosqueTimes = {
    fajr: '06:03',
    dhuhr: '12:33',
    asr: '15:20',
    maghrib: '17:44',
    isha: '19:04',
  };

  expect(
    fitMosqueTimes('2027-02-12', mosqueTimes, TORONTO_SETTINGS)
      .ishaAlternatives,
  ).toMatchObject({
    intervalMinutes: 80,
    interval: {method: 'ISNAFixedIsha'},
    angle: {method: 'ISNA'},
  });
});

it('offers no fixed interval for an Isha 86 minutes after Maghrib', () => {
  expect(
    fitMosqueTimes(DATE, TORONTO_TIMES, TORONTO_SETTINGS).ishaAlternatives,
  ).toBeNull();
});

it('accepts an Isha after midnight', () => {
  const mosqueTimes = {
    fajr: '03:29',
    dhuhr: '13:53',
    asr: '18:10',
    maghrib: '21:58',
    isha: '00:16',
  };
  const fitted = fitCalculationSettings(
    '2027-06-21',
    mosqueTimes,
    suggestCalculationSettings(PARIS),
  );
  expect(calculateDaySchedule('2027-06-21', fitted).times.isha).toEqual(
    new Date('2027-06-22T00:16+02:00'),
  );
});

it.each([
  [
    'implausible',
    ['dhuhr', 'asr', 'isha'],
    {dhuhr: '13:00', asr: '15:00', isha: '19:45'},
  ],
  ['implausible', ['maghrib'], {maghrib: '16:48'}],
  ['implausible', ['fajr'], {fajr: '07:15'}],
  ['outOfOrder', ['asr'], {asr: '02:40'}],
  ['outOfOrder', ['isha'], {maghrib: '18:24', isha: '16:58'}],
  ['invalidTime', ['fajr', 'isha'], {fajr: '', isha: '24:30'}],
])('reports %s for %j', (reason, prayers, overrides) => {
  const fitTimes = () =>
    fitCalculationSettings(
      DATE,
      {...TORONTO_TIMES, ...overrides},
      TORONTO_SETTINGS,
    );
  expect(fitTimes).toThrow(MosqueTimesError);
  expect(fitTimes).toThrow(expect.objectContaining({reason, prayers}));
});

it('keeps 97% of the year within 2 minutes for mosques with their own angles and margins', async () => {
  const mosques = await fc.sample(
    fc.record({
      latitude: fc.integer({min: -44, max: 44}),
      fajrAngle: fc.integer({min: 14, max: 20}),
      ishaAngle: fc.integer({min: 14, max: 18}),
      madhab: fc.constantFrom('shafi', 'hanafi'),
      margins: fc.record({
        dhuhr: fc.nat(5),
        asr: fc.nat(2),
        maghrib: fc.nat(5),
      }),
      fitDayIndex: fc.nat(364),
    }),
    {seed: 1, numRuns: 80, unbiased: true},
  );
  const errors = mosques.flatMap(
    ({latitude, fajrAngle, ishaAngle, madhab, margins, fitDayIndex}) => {
      const location = {latitude, longitude: 0, timeZone: 'UTC'};
      const parameters = new CalculationParameters(
        'Other',
        fajrAngle,
        ishaAngle,
      );
      parameters.madhab = madhab;
      Object.assign(parameters.adjustments, margins);
      const getTimetableRow = (date: string) =>
        new PrayerTimes(location, new Date(`${date}T12:00`), parameters);

      const fitDate = addDays('2027-01-01', fitDayIndex);
      const mosqueTimes = mapPrayers(prayer =>
        getClockTime(getTimetableRow(fitDate)[prayer], 'UTC'),
      );
      const fitted = fitCalculationSettings(
        fitDate,
        mosqueTimes,
        suggestCalculationSettings(location),
      );
      return Array.from({length: 12}, (_, month) =>
        addDays('2027-01-15', month * 30),
      ).flatMap(date => {
        const {times} = calculateDaySchedule(date, fitted);
        const expected = getTimetableRow(date);
        return PRAYERS.map(prayer =>
          Math.abs(countMinutesBetween(expected[prayer], times[prayer])),
        );
      });
    },
  );
  expect(
    errors.filter(error => error <= 2).length / errors.length,
  ).toBeGreaterThanOrEqual(0.97);
});
