import * as fc from 'fast-check';
import {addDays, listDates} from '../calendar/localDate';
import {
  adjustRamadan,
  estimateRamadan,
  findCurrentOrNextRamadan,
  findLastCompletedRamadan,
  getHijriDate,
  getRamadanDayNumber,
  getRamadanEnd,
  getRamadanStart,
  getRamadanStatus,
  isRamadanNear,
} from './period';

it('estimates Ramadan 1448 as 30 days from 2027-02-08', () => {
  expect(estimateRamadan(1448)).toEqual({
    hijriYear: 1448,
    estimatedStart: '2027-02-08',
    adjustedStart: null,
    length: 30,
  });
});

it('moves the start and end of an adjusted period', () => {
  const period = adjustRamadan(1448, -1, 29);
  expect([getRamadanStart(period), getRamadanEnd(period)]).toEqual([
    '2027-02-07',
    '2027-03-07',
  ]);
});

it.each([3, -3, 0.5])('rejects a shift of %d days', shiftDays => {
  expect(() => adjustRamadan(1448, shiftDays, 30)).toThrow('shiftDays');
});

it.each([
  ['2027-01-08', [], 1447],
  ['2027-03-09', [], 1447],
  ['2027-03-10', [], 1448],
  ['2027-03-10', [adjustRamadan(1448, 1, 30)], 1447],
  ['2027-03-09', [adjustRamadan(1448, 0, 29)], 1448],
])(
  'on %s with %j completes %i and continues with the next year',
  (today, periods, expected) => {
    expect(findLastCompletedRamadan(today, periods).hijriYear).toBe(expected);
    expect(findCurrentOrNextRamadan(today, periods).hijriYear).toBe(
      expected + 1,
    );
  },
);

it.each([
  ['2027-02-08', null],
  ['2027-02-09', 1],
  ['2027-03-09', 29],
  ['2027-03-10', null],
])(
  'numbers %s as day %p of a Ramadan that starts a day late',
  (date, expected) => {
    expect(getRamadanDayNumber(date, [adjustRamadan(1448, 1, 29)])).toBe(
      expected,
    );
  },
);

it.each([
  ['estimated', estimateRamadan(1448)],
  ['confirmed', adjustRamadan(1448, 0, 30)],
  ['adjusted', adjustRamadan(1448, 0, 29)],
  ['adjusted', adjustRamadan(1448, -1, 30)],
])('gives the status %s to %j', (expected, period) => {
  expect(getRamadanStatus(period)).toBe(expected);
});

it.each([
  ['2027-01-08', false],
  ['2027-01-09', true],
  ['2027-03-09', true],
  ['2027-03-10', false],
])('on %s considers Ramadan 1448 near: %p', (today, expected) => {
  expect(isRamadanNear(today, estimateRamadan(1448))).toBe(expected);
});

describe('getHijriDate', () => {
  it.each([
    ['2027-02-08', 8, 30],
    ['2027-02-09', 9, 1],
    ['2027-03-10', 9, 30],
    ['2027-03-11', 10, 1],
  ])(
    'gives %s as month %i, day %i when Ramadan starts a day late',
    (date, month, day) => {
      expect(getHijriDate(date, [adjustRamadan(1448, 1, 30)])).toEqual({
        year: 1448,
        month,
        day,
      });
    },
  );

  it("leaves the next year's Ramadan at its estimate", () => {
    expect(getHijriDate('2027-02-08', [adjustRamadan(1447, -2, 29)])).toEqual({
      year: 1448,
      month: 9,
      day: 1,
    });
  });

  it('advances one day at a time through months of 29 or 30 days', async () => {
    const adjustment = fc.tuple(
      fc.integer({min: -2, max: 2}),
      fc.constantFrom(29, 30),
    );
    await fc.assert(
      fc.property(
        fc.integer({min: 1440, max: 1470}),
        adjustment,
        adjustment,
        (year, first, second) => {
          const period = adjustRamadan(year, ...first);
          const periods = [period, adjustRamadan(year + 1, ...second)];
          expect(getHijriDate(getRamadanStart(period), periods)).toEqual({
            year,
            month: 9,
            day: 1,
          });
          expect(
            getHijriDate(addDays(getRamadanEnd(period), 1), periods),
          ).toEqual({year, month: 10, day: 1});

          const days = listDates(addDays(period.estimatedStart, -100), 500).map(
            date => getHijriDate(date, periods).day,
          );
          const discontinuities = days.filter((day, index) => {
            const previous = days[index - 1] ?? day - 1;
            return (
              day > 30 ||
              (day !== previous + 1 && !(day === 1 && previous >= 29))
            );
          });
          expect(discontinuities).toEqual([]);
        },
      ),
      {
        seed: 1,
        numRuns: 15,
        examples: [
          [1447, [-2, 29], [2, 30]],
          [1448, [2, 30], [-2, 29]],
        ],
      },
    );
  });
});
