import * as fc from 'fast-check';
import {createLogs, repeatDay} from '../../../../dev/scenarios/progress';
import {seedLogs} from '../../../../dev/scenarios/seeds';
import {createTestServices} from '../../../../test/createTestServices';
import {
  dateArbitrary,
  pausesArbitrary,
  SAMPLE_DATES,
} from '../../../../test/progress/arbitraries';
import {countMarks} from '../../../model/progress/completion';
import {summarizeProgress} from '../../../model/progress/summary';
import {isDatePaused} from '../../../model/progress/trackingPause';
import {PRAYERS} from '../../../model/schedule';
import {readLogHistory} from './progress';

const logsArbitrary = fc
  .array(
    fc.oneof(
      {weight: 6, arbitrary: fc.constantFrom('ooooo', 'looll')},
      {
        weight: 1,
        arbitrary: fc.constantFrom('.....', '.oolo', 'oooo.', 'o.l..'),
      },
    ),
    {minLength: 20, maxLength: SAMPLE_DATES.length - 1, size: 'max'},
  )
  .map(patterns => createLogs(['..o..', ...patterns], SAMPLE_DATES.at(-1)));

const currentPrayerArbitrary = fc.record({
  date: dateArbitrary,
  prayer: fc.constantFrom(...PRAYERS),
});

async function readHistory(logs, trackingDate) {
  const {database} = await createTestServices({
    prepare: services => seedLogs(services, logs),
  });
  return database.read(connection => readLogHistory(connection, trackingDate));
}

/** Visits every prayer of every date. */
function calculateReference(logs, pauses, current) {
  const result = {currentDays: 0, bestDays: 0, loggedCount: 0, dueCount: 0};
  const dates = SAMPLE_DATES.filter(date => date <= current.date);
  for (const date of dates) {
    if (isDatePaused(date, pauses) || date < logs[0].date) {
      continue;
    }
    const loggedPrayers = logs
      .filter(log => log.date === date)
      .map(log => log.prayer);
    if (loggedPrayers.length === 5) {
      result.currentDays++;
    } else if (date !== current.date) {
      result.currentDays = 0;
    }
    result.bestDays = Math.max(result.bestDays, result.currentDays);
    if (dates.slice(-30).includes(date)) {
      const endedPrayers =
        date === current.date
          ? PRAYERS.slice(0, PRAYERS.indexOf(current.prayer))
          : PRAYERS;
      result.loggedCount += loggedPrayers.length;
      result.dueCount += new Set([...loggedPrayers, ...endedPrayers]).size;
    }
  }
  return result;
}

it('returns null for an empty table', async () => {
  expect(await readHistory([], '2027-05-12')).toBeNull();
});

it('reduces ten complete years to one run and 31 days of logs', async () => {
  const history = await readHistory(
    createLogs(repeatDay('ooooo', 3650)),
    '2027-05-12',
  );

  expect(history.completeRuns).toEqual([
    {startDate: '2017-05-15', endDate: '2027-05-12'},
  ]);
  expect(history.recentLogs).toHaveLength(155);
});

it('yields the streaks and 30-day counts of a day-by-day reference', async () => {
  await fc.assert(
    fc.asyncProperty(
      logsArbitrary,
      pausesArbitrary,
      currentPrayerArbitrary,
      async (logs, pauses, currentPrayer) => {
        const history = await readHistory(logs, currentPrayer.date);
        const {streaks, recentDays} = summarizeProgress(
          history,
          pauses,
          currentPrayer,
        );

        expect({
          ...streaks,
          ...countMarks(recentDays.slice(-30)),
        }).toMatchObject(calculateReference(logs, pauses, currentPrayer));
      },
    ),
    {seed: 1},
  );
});
