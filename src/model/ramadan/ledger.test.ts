import * as fc from 'fast-check';
import {addDays} from '../calendar/localDate';
import {
  countFasts,
  countRemainingByYear,
  findMakeUpDateError,
  findMissedDateError,
} from './ledger';
import {createFastDraft} from './missedFast';
import {adjustRamadan} from './period';

// The tabular Ramadan 1447 is 2026-02-18 to 2026-03-19, and 1448 is 2027-02-08 to 2027-03-09.
const EARLIER_FAST = {...createFastDraft(1447, '2026-03-02'), id: 'earlier'};
const FIRST_DAY_FAST = {...createFastDraft(1448, '2027-02-08'), id: 'first'};
const MADE_UP_FAST = {
  ...createFastDraft(1448, '2027-02-17'),
  id: 'madeUp',
  madeUpOn: '2027-03-11',
};
const LEDGER = {
  fasts: [EARLIER_FAST, FIRST_DAY_FAST, MADE_UP_FAST],
  adjustedRamadans: [],
  today: '2027-05-12',
};
const SHIFTED_LEDGER = {
  ...LEDGER,
  adjustedRamadans: [adjustRamadan(1448, 2, 30)],
};

it('subtracts made-up fasts from missed fasts', () => {
  expect(countFasts(LEDGER.fasts)).toEqual({
    missedCount: 3,
    madeUpCount: 1,
    remainingCount: 2,
  });
});

it('omits a year with nothing remaining', () => {
  expect([...countRemainingByYear([EARLIER_FAST, MADE_UP_FAST])]).toEqual([
    [1447, 1],
  ]);
});

describe('findMissedDateError', () => {
  it.each([
    ['', 'required'],
    ['2027-02-07', 'outsidePeriod'],
    ['2027-02-08', 'duplicate'],
    ['2027-02-09', null],
    ['2027-03-09', null],
    ['2027-03-10', 'outsidePeriod'],
    ['2026-03-02', 'outsidePeriod'],
  ])('judges a new fast of 1448 on %p as %p', (date, expected) => {
    expect(findMissedDateError(createFastDraft(1448, date), LEDGER)).toBe(
      expected,
    );
  });

  it.each([
    ['2027-02-20', null],
    ['2027-02-21', 'future'],
  ])('judges %s as %p on 2027-02-20', (date, expected) => {
    expect(
      findMissedDateError(createFastDraft(1448, date), {
        ...LEDGER,
        today: '2027-02-20',
      }),
    ).toBe(expected);
  });

  it('accepts the unchanged date of a fast that an adjustment left outside the month', () => {
    expect(findMissedDateError(FIRST_DAY_FAST, SHIFTED_LEDGER)).toBeNull();
  });
});

describe('findMakeUpDateError', () => {
  it.each([
    [null, null],
    ['2026-01-01', 'notAfterMissedDate'],
    ['2026-03-02', 'notAfterMissedDate'],
    ['2026-03-19', 'insideRamadan'],
    ['2027-02-07', null],
    ['2027-02-08', 'insideRamadan'],
    ['2027-03-11', 'duplicate'],
    ['2027-05-12', null],
    ['2027-05-13', 'future'],
  ])(
    'judges %p as %p for a fast missed on 2026-03-02',
    (madeUpOn, expected) => {
      expect(findMakeUpDateError({...EARLIER_FAST, madeUpOn}, LEDGER)).toBe(
        expected,
      );
    },
  );

  it('accepts an unchanged make-up that an adjustment moved inside the month', () => {
    expect(findMakeUpDateError(MADE_UP_FAST, SHIFTED_LEDGER)).toBeNull();
  });
});

it('accepts each past date either as missed or as made up, by the adjusted month', async () => {
  await fc.assert(
    fc.property(
      fc.integer({min: 1370, max: 1470}),
      fc.integer({min: -2, max: 2}),
      fc.constantFrom(29, 30),
      fc.integer({min: -5, max: 35}),
      (year, shiftDays, length, offsetDays) => {
        const period = adjustRamadan(year, shiftDays, length);
        const ledger = {
          fasts: [],
          adjustedRamadans: [period],
          today: '2100-01-01',
        };
        const date = addDays(period.estimatedStart, offsetDays);
        const makeUp = {
          ...createFastDraft(year - 1, addDays(date, -350)),
          madeUpOn: date,
        };
        const isInside =
          offsetDays >= shiftDays && offsetDays < shiftDays + length;

        expect([
          findMissedDateError(createFastDraft(year, date), ledger),
          findMakeUpDateError(makeUp, ledger),
        ]).toEqual(
          isInside ? [null, 'insideRamadan'] : ['outsidePeriod', null],
        );
      },
    ),
    {seed: 1, numRuns: 300},
  );
});
