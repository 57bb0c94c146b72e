import {TORONTO, TROMSO} from '../../../dev/scenarios/locations';
import {adjustRamadan} from '../ramadan/period';
import {
  findMostEstimatedDay,
  getMonthStart,
  listTimetableDays,
} from './timetable';

const SETTINGS = {location: TORONTO, method: 'ISNA', madhab: 'Shafi'};

it.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-12-15', 1, '2028-01-01'],
  ['2027-01-01', -1, '2026-12-01'],
])('moves %s by %i months to %s', (date, monthOffset, monthStart) => {
  expect(getMonthStart(date, monthOffset)).toBe(monthStart);
});

it.each([
  ['2027-02-01', 28],
  ['2028-02-01', 29],
  ['2027-03-01', 31],
])('lists the month from %s as %i days', (monthStart, dayCount) => {
  expect(listTimetableDays(monthStart, SETTINGS)).toHaveLength(dayCount);
});

it('follows an adjusted Ramadan in its Hijri dates', () => {
  const adjustedRamadans = [adjustRamadan(1448, 1, 30)];

  expect(
    listTimetableDays('2027-02-01', {...SETTINGS, adjustedRamadans})[8],
  ).toMatchObject({date: '2027-02-09', hijriDate: {month: 9, day: 1}});
});

it('explains a month by the midnight sun when that starts within it', () => {
  const days = listTimetableDays('2027-05-01', {...SETTINGS, location: TROMSO});

  expect(findMostEstimatedDay(days).estimates.maghrib).toBe('nearestLatitude');
});

it('finds no estimated day at a middle latitude', () => {
  expect(
    findMostEstimatedDay(listTimetableDays('2027-06-01', SETTINGS)),
  ).toBeUndefined();
});
