import * as fc from 'fast-check';
import {
  LONDON,
  RIYADH,
  TORONTO,
  TROMSO,
} from '../../../dev/scenarios/locations';
import {createReminderInputs} from '../../../test/reminders/createReminderInputs';
import {getClockTime, getLocalDate} from '../calendar/timeZone';
import {adjustRamadan} from '../ramadan/period';
import {PRAYERS} from '../schedule';
import {PLAN_LIMITS, planReminders} from './plan';

// Toronto, Wednesday 2027-05-12: 04:20, 13:15, 17:13, 20:33 and 22:09.
const NOW = '2027-05-12T15:00:00-04:00';
// The tabular Ramadan 1448 runs from Monday 2027-02-08 to 2027-03-09.
const BEFORE_RAMADAN = '2027-02-03T22:00:00-05:00';
const IFTAR = {kind: 'iftar', enabled: true, offsetMin: 0};
const READING_BLOCK = {
  id: 'a',
  time: '21:00',
  durationMin: 20,
  days: [1, 3],
  hijriYear: 1448,
};
const PREMIUM = {premium: true, lastCheckedAt: BEFORE_RAMADAN};

function createPlan(now, overrides, platform = 'android') {
  return planReminders(
    createReminderInputs(now, overrides),
    PLAN_LIMITS[platform],
  );
}

function listTimes(plan, kind) {
  const {timeZone} = TORONTO;
  return plan
    .filter(({events}) => events.some(event => event.kind === kind))
    .map(
      ({firesAt}) =>
        `${getLocalDate(firesAt, timeZone)} ${getClockTime(firesAt, timeZone)}`,
    );
}

function listDates(plan, kind) {
  return listTimes(plan, kind).map(time => time.slice(0, 10));
}

function enableEverything(minutesAfter, offsetMin) {
  return {
    settings: {adhanEnabled: true, iqamaEnabled: true, checkInEnabled: true},
    iqamaOffsets: PRAYERS.map(prayer => ({
      prayer,
      minutesAfter,
      fixedTime: null,
    })),
    fastReminders: ['suhoor', 'iftar'].map(kind => ({
      kind,
      enabled: true,
      offsetMin,
    })),
  };
}

it('is empty when every reminder is off', () => {
  expect(createPlan(NOW, {})).toEqual([]);
});

it('has 35 adhans in 7 days', () => {
  const plan = createPlan(NOW, {settings: {adhanEnabled: true}});

  expect(listTimes(plan, 'adhan')).toHaveLength(35);
});

it.each([
  ['adhan', '2027-05-12 20:33'],
  ['iqama', '2027-05-12 20:43'],
  ['checkIn', '2027-05-12 21:03'],
])('plans %s for the selected prayers only', (kind, expectedFirstTime) => {
  const plan = createPlan(NOW, {
    ...enableEverything(10, 0),
    settings: {[`${kind}Enabled`]: true, [`${kind}Prayers`]: ['maghrib']},
  });

  expect(listTimes(plan, kind)).toHaveLength(7);
  expect(listTimes(plan, kind)[0]).toBe(expectedFirstTime);
});

it('follows a changed iqama offset', () => {
  const firstTimes = [10, 20].map(
    minutes =>
      listTimes(
        createPlan('2027-05-12T20:00:00-04:00', enableEverything(minutes, 0)),
        'iqama',
      )[0],
  );

  expect(firstTimes).toEqual(['2027-05-12 20:43', '2027-05-12 20:53']);
});

it("uses the Jumu'ah time on Friday", () => {
  const plan = createPlan(NOW, {
    settings: {iqamaEnabled: true},
    iqamaOffsets: [
      {prayer: 'dhuhr', minutesAfter: 0, fixedTime: '13:30'},
      {prayer: 'jumuah', minutesAfter: 0, fixedTime: '14:00'},
    ],
  });

  expect(listTimes(plan, 'iqama').slice(0, 3)).toEqual([
    '2027-05-13 13:30',
    '2027-05-14 14:00',
    '2027-05-15 13:30',
  ]);
});

it('has no check-in on a paused date', () => {
  const plan = createPlan(NOW, {
    settings: {checkInEnabled: true, checkInPrayers: ['asr']},
    trackingPauses: [{id: 'a', startDate: '2027-05-13', endDate: '2027-05-17'}],
  });

  expect(listDates(plan, 'checkIn')).toEqual(['2027-05-12', '2027-05-18']);
});

it('keeps two check-ins of the same minute in separate reminders', () => {
  const plan = createPlan('2027-05-12T17:28:00-04:00', {
    settings: {checkInEnabled: true},
    snoozes: [
      {date: '2027-05-12', prayer: 'dhuhr', remindAt: '2027-05-12T21:43:00Z'},
    ],
  });

  expect(plan.slice(0, 2)).toMatchObject([
    {id: '2027-05-12T21:43:00.000Z', events: [{prayer: 'asr'}]},
    {id: '2027-05-12T21:43:00.000Z+', events: [{prayer: 'dhuhr'}]},
  ]);
});

describe('in Ramadan', () => {
  it.each([
    [
      'the estimated start',
      BEFORE_RAMADAN,
      [],
      ['2027-02-08', '2027-02-09', '2027-02-10'],
    ],
    [
      'a start one day later',
      BEFORE_RAMADAN,
      [adjustRamadan(1448, 1, 30)],
      ['2027-02-09', '2027-02-10'],
    ],
    [
      'the estimated end',
      '2027-03-08T12:00:00-05:00',
      [],
      ['2027-03-08', '2027-03-09'],
    ],
    [
      'a month of 29 days',
      '2027-03-08T12:00:00-05:00',
      [adjustRamadan(1448, 0, 29)],
      ['2027-03-08'],
    ],
  ])('follows %s', (_name, now, adjustedRamadans, expectedDates) => {
    const plan = createPlan(now, {
      ...enableEverything(10, 30),
      adjustedRamadans,
    });

    expect(listDates(plan, 'iftar')).toEqual(expectedDates);
  });

  it.each([
    [
      'on its weekdays',
      PREMIUM,
      1448,
      ['2027-02-08 21:00', '2027-02-10 21:00'],
    ],
    ['never without premium', null, 1448, []],
    ['never in another year', PREMIUM, 1447, []],
  ])(
    'plans a reading block %s',
    (_name, entitlement, hijriYear, expectedTimes) => {
      const plan = createPlan(BEFORE_RAMADAN, {
        entitlement,
        readingBlocks: [{...READING_BLOCK, hijriYear}],
      });

      expect(listTimes(plan, 'reading')).toEqual(expectedTimes);
    },
  );
});

describe('the renewal notice', () => {
  it('follows the last reminder by a minute', () => {
    const [last, notice] = createPlan(
      NOW,
      enableEverything(10, 0),
      'ios',
    ).slice(-2);

    expect(notice.firesAt - last.firesAt).toBe(60_000);
  });

  it('comes the day before a Ramadan that is over 7 days away', () => {
    const plan = createPlan('2027-01-08T12:00:00-05:00', {
      fastReminders: [IFTAR],
    });

    expect(listTimes(plan, 'renewal')).toEqual(['2027-02-07 12:00']);
  });

  it('is absent when the plan holds the last iftar', () => {
    const plan = createPlan('2027-03-05T12:00:00-05:00', {
      fastReminders: [IFTAR],
    });

    expect(listTimes(plan, 'renewal')).toEqual([]);
  });
});

describe('for any location, time and offsets', () => {
  function assertForAllInputs(checkInputs) {
    return fc.assert(
      fc.property(
        fc.constantFrom(TORONTO, LONDON, RIYADH, TROMSO),
        fc.integer({min: Date.UTC(2027, 0), max: Date.UTC(2027, 6)}),
        fc.integer({min: 0, max: 60}),
        fc.integer({min: 0, max: 120}),
        (location, timestamp, iqamaMinutes, fastMinutes) =>
          checkInputs(new Date(timestamp).toISOString(), {
            location,
            ...enableEverything(iqamaMinutes, fastMinutes),
          }),
      ),
      {seed: 1448, numRuns: 40},
    );
  }

  it('has one reminder per minute, soonest first', async () => {
    await assertForAllInputs((now, overrides) => {
      const minutes = createPlan(now, overrides).map(({firesAt}) =>
        firesAt.toISOString().slice(0, 16),
      );

      expect(minutes).toEqual([...new Set(minutes)].sort());
    });
  });

  it("gives iOS the start of Android's plan, with room for a snooze", async () => {
    await assertForAllInputs((now, overrides) => {
      const plan = createPlan(now, overrides, 'ios');
      const androidPlan = createPlan(now, overrides).filter(
        ({firesAt}) => firesAt >= plan[0].firesAt,
      );

      expect(plan.length).toBeLessThan(64);
      expect(plan.slice(0, -1)).toEqual(androidPlan.slice(0, plan.length - 1));
    });
  });

  it.each(['ios', 'android'])(
    'ends with the only renewal notice on %s',
    async platform => {
      await assertForAllInputs((now, overrides) => {
        const kinds = createPlan(now, overrides, platform).map(
          ({events}) => events[0].kind,
        );

        expect(kinds.indexOf('renewal')).toBe(kinds.length - 1);
      });
    },
  );
});
