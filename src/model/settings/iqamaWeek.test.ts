import {TORONTO} from '../../../dev/scenarios/locations';
import {findIqamaFallback, listIqamaDays} from './iqamaWeek';

const SETTINGS = {location: TORONTO, method: 'ISNA', madhab: 'Shafi'};
const DHUHR = {prayer: 'dhuhr', minutesAfter: 15, fixedTime: '13:15'};
const JUMUAH = {prayer: 'jumuah', minutesAfter: 15, fixedTime: '13:45'};

function findFallback(offset, today) {
  return findIqamaFallback(
    offset,
    listIqamaDays(offset.prayer, [offset], today, SETTINGS),
  );
}

it("lists only the next Friday for Jumu'ah, without Dhuhr's iqama", () => {
  expect(
    listIqamaDays('jumuah', [DHUHR], '2027-05-08', SETTINGS),
  ).toMatchObject([{date: '2027-05-14', iqama: null}]);
});

it.each([
  ['Friday without', [DHUHR], '2027-05-14'],
  ['Saturday with', [DHUHR, JUMUAH], '2027-05-15'],
])("starts Dhuhr on %s a Jumu'ah row", (_name, offsets, date) => {
  expect(listIqamaDays('dhuhr', offsets, '2027-05-14', SETTINGS)[0].date).toBe(
    date,
  );
});

it('finds the fallback that a clock change causes later in the week', () => {
  expect(findFallback(DHUHR, '2027-03-10')).toMatchObject({
    date: '2027-03-14',
    reason: 'beforeAdhan',
    startsAt: new Date('2027-03-14T13:43:00-04:00'),
  });
});

it('finds no fallback while the fixed time applies all week', () => {
  expect(findFallback(DHUHR, '2027-03-07')).toBeUndefined();
});
