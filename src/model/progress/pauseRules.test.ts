import * as fc from 'fast-check';
import {
  dateArbitrary,
  pausesArbitrary,
  SAMPLE_DATES,
} from '../../../test/progress/arbitraries';
import {addDays} from '../calendar/localDate';
import {
  findPauseDateError,
  mergePauses,
  truncatePauses,
  upsertPause,
} from './pauseRules';
import {isDatePaused} from './trackingPause';

function listPausedDates(pauses) {
  return SAMPLE_DATES.filter(date => isDatePaused(date, pauses));
}

it('merges without changing which dates are paused', async () => {
  await fc.assert(
    fc.property(pausesArbitrary, pauses => {
      expect(listPausedDates(mergePauses(pauses))).toEqual(
        listPausedDates(pauses),
      );
    }),
    {seed: 1},
  );
});

it('merges each run of paused dates into one pause, in date order', async () => {
  await fc.assert(
    fc.property(pausesArbitrary, pauses => {
      expect(mergePauses(pauses).map(pause => pause.startDate)).toEqual(
        listPausedDates(pauses).filter(
          date => !isDatePaused(addDays(date, -1), pauses),
        ),
      );
    }),
    {seed: 2},
  );
});

it('truncates exactly the dates from the resume date on', async () => {
  await fc.assert(
    fc.property(pausesArbitrary, dateArbitrary, (pauses, resumeDate) => {
      expect(listPausedDates(truncatePauses(pauses, resumeDate))).toEqual(
        listPausedDates(pauses).filter(date => date < resumeDate),
      );
    }),
    {seed: 3},
  );
});

it('shortens a pause that is saved again under its id', () => {
  const pause = {id: 'a', startDate: '2027-05-01', endDate: '2027-05-09'};

  expect(upsertPause([pause], {...pause, endDate: '2027-05-03'})).toEqual([
    {id: 'a', startDate: '2027-05-01', endDate: '2027-05-03'},
  ]);
});

it.each([
  ['2027-05-09', 'beforeStart'],
  ['2027-05-10', null],
  ['2027-05-12', null],
  ['2027-05-13', 'inFuture'],
])('validates end date %s as %s', (date, expected) => {
  expect(findPauseDateError(date, '2027-05-10', '2027-05-12')).toBe(expected);
});
