import * as fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  getIsoWeekday,
  isLocalDate,
} from './localDate';

it.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('adds to %s %i days and returns %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it('counts the days that addDays added', async () => {
  await fc.assert(
    fc.property(fc.integer({min: -20000, max: 20000}), dayCount => {
      expect(
        countDaysBetween('2027-01-08', addDays('2027-01-08', dayCount)),
      ).toBe(dayCount);
    }),
    {seed: 1},
  );
});

it.each([
  ['2027-01-04', 1],
  ['2027-01-08', 5],
  ['2027-01-10', 7],
])('numbers the weekday of %s as %i', (date, expected) => {
  expect(getIsoWeekday(date)).toBe(expected);
});

it.each(['2027-02-29', '2027-1-8', '٢٠٢٧-٠١-٠٨', ''])(
  'rejects "%s" as a date',
  text => {
    expect(isLocalDate(text)).toBe(false);
  },
);
