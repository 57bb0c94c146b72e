import {CalculationMethod, PrayerTimes} from 'adhan';
import {
  BERLIN,
  CAIRO,
  LONDON,
  PARIS,
  REYKJAVIK,
  TORONTO,
  TROMSO,
  UMEA,
  USHUAIA,
} from '../../../test/schedule/locations';
import {calculateReferenceSun} from '../../../test/schedule/referenceSun';
import {countMinutesBetween} from '../calendar/duration';
import {listDates} from '../calendar/localDate';
import {
  calculateDaySchedule,
  isHighLatitudeRuleRelevant,
  mapPrayers,
  suggestCalculationSettings,
  type CalculationSettings,
  type GeoLocation,
} from '.';

function calculateSchedule(
  date: string,
  location: GeoLocation,
  overrides: Partial<CalculationSettings> = {},
) {
  return calculateDaySchedule(date, {
    location,
    method: 'MWL',
    madhab: 'Shafi',
    ...overrides,
  });
}

it.each([
  [undefined, '2027-06-21', LONDON, 1 / 7, 1 / 7],
  [undefined, '2027-12-21', USHUAIA, 1 / 7, 1 / 7],
  ['twilightAngle', '2027-06-21', LONDON, 18 / 60, 17 / 60],
  ['middleOfNight', '2027-06-21', LONDON, 1 / 2, 1 / 2],
] as const)(
  'divides a night of persistent twilight by rule %s on %s',
  (highLatitudeRule, date, location, fajrFraction, ishaFraction) => {
    const {times, estimates} = calculateSchedule(date, location, {
      highLatitudeRule,
    });
    const nightMinutes =
      1440 - countMinutesBetween(times.sunrise, times.maghrib);
    expect(
      countMinutesBetween(times.fajr, times.sunrise) / nightMinutes,
    ).toBeCloseTo(fajrFraction);
    expect(
      countMinutesBetween(times.maghrib, times.isha) / nightMinutes,
    ).toBeCloseTo(ishaFraction);
    expect(estimates).toMatchObject({
      fajr: 'persistentTwilight',
      maghrib: null,
      isha: 'persistentTwilight',
    });
  },
);

it('keeps a Fajr that occurs shortly after midnight', () => {
  const {times, estimates} = calculateSchedule('2027-05-20', LONDON);
  expect(calculateReferenceSun(times.fajr, LONDON).altitude).toBeCloseTo(
    -18,
    1,
  );
  expect(estimates.fajr).toBeNull();
});

it('marks a Fajr that the twilight-angle rule delays', () => {
  const {estimates} = calculateSchedule('2027-05-20', LONDON, {
    highLatitudeRule: 'twilightAngle',
  });
  expect(estimates.fajr).toBe('nightLimit');
});

it('keeps the Maghrib angle when only Isha is estimated', () => {
  const {times} = calculateSchedule('2027-12-21', USHUAIA, {method: 'Tehran'});
  expect(calculateReferenceSun(times.maghrib, USHUAIA).altitude).toBeCloseTo(
    -4.5,
    1,
  );
});

it('estimates Maghrib when its angle is not reached', () => {
  const {estimates} = calculateSchedule('2027-06-21', REYKJAVIK, {
    method: 'Tehran',
  });
  expect(estimates.maghrib).toBe('persistentTwilight');
});

describe('the nearest-latitude rule', () => {
  it('gives the times of 65.48° as estimates under the midnight sun', () => {
    const location = {
      latitude: 66.7222,
      longitude: 17.7189,
      timeZone: 'Europe/Stockholm',
    };
    const {times, estimates} = calculateSchedule('2020-06-21', location);
    const instants = Object.values(times).map(Number);
    expect(instants).toEqual([...new Set(instants)].sort((a, b) => a - b));
    expect(estimates).toMatchObject(mapPrayers(() => 'nearestLatitude'));
    expect(
      calculateReferenceSun(times.maghrib, {...location, latitude: 65.48})
        .altitude,
    ).toBeCloseTo(-0.83, 1);
  });

  it('puts Asr well before Maghrib when the sun casts no noon shadow', () => {
    const {times} = calculateSchedule('2026-01-02', {
      latitude: 67.378,
      longitude: -67.2625,
      timeZone: 'America/Iqaluit',
    });
    expect(countMinutesBetween(times.asr, times.maghrib)).toBeGreaterThan(60);
  });

  it('keeps the real Fajr in the polar night', () => {
    const {times, estimates} = calculateSchedule('2027-12-21', TROMSO);
    expect(calculateReferenceSun(times.fajr, TROMSO).altitude).toBeCloseTo(
      -18,
      1,
    );
    expect(estimates).toMatchObject({fajr: null, maghrib: 'nearestLatitude'});
  });
});

describe('the Moonsighting method', () => {
  it.each([CAIRO, LONDON, REYKJAVIK, USHUAIA])(
    'is within a minute of adhan in $timeZone',
    location => {
      for (const date of [
        '2027-01-08',
        '2027-04-15',
        '2027-06-21',
        '2027-09-01',
      ]) {
        const {times} = calculateSchedule(date, location, {
          method: 'Moonsighting',
        });
        const expected = new PrayerTimes(
          location,
          new Date(`${date}T12:00`),
          CalculationMethod.MoonsightingCommittee(),
        );
        for (const prayer of ['fajr', 'isha'] as const) {
          const error = countMinutesBetween(expected[prayer], times[prayer]);
          expect(Math.abs(Math.round(error))).toBeLessThanOrEqual(1);
        }
      }
    },
  );

  it('moves Fajr and Isha by at most 15 minutes a day into and out of the polar night', () => {
    const schedules = listDates('2027-11-01', 100).map(date =>
      calculateSchedule(date, TROMSO, {method: 'Moonsighting'}),
    );
    const dailyChanges = schedules
      .slice(1)
      .flatMap(({times}, index) =>
        (['fajr', 'isha'] as const).map(prayer =>
          Math.abs(
            countMinutesBetween(schedules[index].times[prayer], times[prayer]) -
              1440,
          ),
        ),
      );
    expect(Math.max(...dailyChanges)).toBeLessThanOrEqual(15);
  });
});

describe("Diyanet's rule", () => {
  it('puts Isha about 77 minutes after Maghrib in Berlin at midsummer 2026', () => {
    const {times} = calculateSchedule('2026-06-21', BERLIN, {
      method: 'DiyanetEurope',
    });
    expect(
      Math.abs(countMinutesBetween(times.maghrib, times.isha) - 77),
    ).toBeLessThanOrEqual(1);
  });

  it.each([
    ['2026-04-01', null],
    ['2026-05-01', 'nightLimit'],
    ['2026-06-21', 'persistentTwilight'],
    ['2026-08-10', 'nightLimit'],
    ['2026-09-10', null],
  ])("marks Berlin's Fajr on %s as %s", (date, expected) => {
    const {estimates} = calculateSchedule(date, BERLIN, {
      method: 'DiyanetEurope',
    });
    expect(estimates).toMatchObject({fajr: expected, maghrib: null});
  });

  it.each([
    ['2026-06-21', 19],
    ['2026-12-21', 5],
  ])('limits the day of %s in Umeå to %i hours', (date, hours) => {
    const {times} = calculateSchedule(date, UMEA, {method: 'DiyanetEurope'});
    expect(countMinutesBetween(times.sunrise, times.maghrib)).toBe(hours * 60);
  });
});

it.each([
  {location: CAIRO, expected: false},
  {location: TORONTO, expected: false},
  {location: PARIS, expected: true},
  {location: LONDON, expected: true},
  {location: BERLIN, expected: true},
  {location: USHUAIA, expected: true},
  {location: TROMSO, expected: true},
])(
  'reports the relevance of the rule in $location.timeZone as $expected',
  ({location, expected}) => {
    expect(
      isHighLatitudeRuleRelevant(suggestCalculationSettings(location)),
    ).toBe(expected);
  },
);
