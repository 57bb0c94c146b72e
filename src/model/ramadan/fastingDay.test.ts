import {REYKJAVIK, TORONTO} from '../../../test/schedule/locations';
import {suggestCalculationSettings} from '../schedule';
import {
  findFastingDay,
  findNextFastReminderTime,
  findPossibleEidDate,
  listRemainingFastingDays,
} from './fastingDay';
import {adjustRamadan, estimateRamadan} from './period';

const SETTINGS = suggestCalculationSettings(TORONTO);
const PERIOD = estimateRamadan(1448);

function createTorontoInstant(localTime) {
  return new Date(`${localTime}:00-05:00`);
}

describe('findFastingDay', () => {
  it.each([
    ['2027-02-07T12:00', undefined],
    ['2027-02-07T20:00', 1],
    ['2027-02-15T00:30', 8],
    ['2027-02-15T18:00', 8],
    ['2027-02-15T19:00', 9],
    ['2027-03-09T12:00', 30],
    ['2027-03-09T20:00', undefined],
  ])('at %s gives day %p', (localTime, expected) => {
    expect(
      findFastingDay(createTorontoInstant(localTime), PERIOD, SETTINGS)
        ?.dayNumber,
    ).toBe(expected);
  });

  it("keeps yesterday's fast until a Maghrib that falls after midnight", () => {
    const reykjavik = suggestCalculationSettings(REYKJAVIK);
    expect(
      findFastingDay(
        new Date('2016-06-22T00:01:00Z'),
        estimateRamadan(1437),
        reykjavik,
      ).date,
    ).toBe('2016-06-21');
  });
});

it.each([
  ['2027-03-08T17:00', 0, 30, null],
  ['2027-03-08T18:30', 0, 30, '2027-03-09'],
  ['2027-03-09T04:30', 0, 30, '2027-03-09'],
  ['2027-03-09T09:00', 0, 30, '2027-03-09'],
  ['2027-03-09T18:30', 0, 30, null],
  ['2027-03-08T18:30', 0, 29, null],
  ['2027-03-08T18:30', 1, 30, null],
  ['2027-03-09T18:30', 1, 30, '2027-03-10'],
])(
  'at %s, with a shift of %i and %i days, the possible Eid is %p',
  (localTime, shiftDays, length, expected) => {
    expect(
      findPossibleEidDate(
        createTorontoInstant(localTime),
        adjustRamadan(1448, shiftDays, length),
        SETTINGS,
      ),
    ).toBe(expected);
  },
);

it('has no next suhoor reminder after the last Fajr', () => {
  const setting = {kind: 'suhoor', enabled: true, offsetMin: 45};
  expect(
    findNextFastReminderTime(
      setting,
      createTorontoInstant('2027-03-09T12:00'),
      PERIOD,
      SETTINGS,
    ),
  ).toBeNull();
});

it('lists the remaining days with their numbers in the month', () => {
  expect(
    listRemainingFastingDays('2027-03-08', PERIOD, SETTINGS),
  ).toMatchObject([
    {date: '2027-03-08', dayNumber: 29},
    {date: '2027-03-09', dayNumber: 30},
  ]);
});
