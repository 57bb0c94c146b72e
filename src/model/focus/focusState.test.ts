import * as fc from 'fast-check';
import {TORONTO} from '../../../dev/scenarios/locations';
import {PARIS} from '../../../test/schedule/locations';
import {addMinutes} from '../calendar/duration';
import {suggestCalculationSettings} from '../schedule';
import {DEFAULT_FOCUS_CONFIG} from './focusConfig';
import {getFocusState} from './focusState';

// On Wednesday 2027-05-12: Dhuhr 13:15, Maghrib 20:33, Isha 22:09.
const CALCULATION = suggestCalculationSettings(TORONTO);

function createInstant(time, date = '2027-05-12') {
  return new Date(`${date}T${time}-04:00`);
}

function createEntitlement(lastCheckedAt) {
  return {
    premium: true,
    expiresAt: '2028-01-01T00:00:00.000Z',
    lastCheckedAt: lastCheckedAt.toISOString(),
  };
}

function createInputs({focusConfig, access, ...changes} = {}) {
  return {
    focusConfig: {
      ...DEFAULT_FOCUS_CONFIG,
      enabled: true,
      appSelectionToken: 'token',
      ...focusConfig,
    },
    access: {status: 'granted', isSelectionRevoked: false, ...access},
    calculation: CALCULATION,
    entitlement: createEntitlement(createInstant('09:00:00')),
    trackingPauses: [],
    endedWindows: [],
    hasFailed: false,
    ...changes,
  };
}

function getStateAt(time, changes) {
  return getFocusState(createInstant(time), createInputs(changes));
}

it.each([
  ['13:09:59', 'scheduled'],
  ['13:10:00', 'active'],
  ['13:34:59', 'active'],
  ['13:35:00', 'scheduled'],
])('at %s is %s', (time, expectedStatus) => {
  expect(getStateAt(time).status).toBe(expectedStatus);
});

it.each([
  ['locked', {entitlement: null}],
  ['locked', {entitlement: createEntitlement(new Date('2027-05-04'))}],
  ['noLocation', {calculation: null}],
  ['unsupported', {access: {status: 'unsupported'}}],
  ['failure', {hasFailed: true}],
  ['accessDenied', {access: {status: 'denied'}}],
  ['disabled', {focusConfig: {enabled: false}}],
  ['accessNeeded', {access: {status: 'notDetermined'}}],
  ['noApps', {focusConfig: {appSelectionToken: ''}}],
  ['selectionRevoked', {access: {isSelectionRevoked: true}}],
  ['noPrayers', {focusConfig: {prayers: []}}],
  ['noDays', {focusConfig: {days: []}}],
  ['zeroLength', {focusConfig: {beforeMin: 0, afterMin: 0}}],
  ['paused', {trackingPauses: [{startDate: '2027-05-12', endDate: null}]}],
])('is off with reason %s and plans nothing for %j', (reason, changes) => {
  expect(getStateAt('13:12:00', changes)).toEqual({
    status: 'off',
    reason,
    intervals: [],
  });
});

it('plans the days after a pause that has an end date', () => {
  const state = getStateAt('13:12:00', {
    trackingPauses: [{startDate: '2027-05-10', endDate: '2027-05-13'}],
  });

  expect(state.reason).toBe('paused');
  expect(state.intervals[0].windows).toMatchObject([
    {date: '2027-05-14', prayer: 'fajr'},
  ]);
});

it('skips an ended window and keeps the same prayer on the next day', () => {
  const state = getStateAt('13:12:00', {
    focusConfig: {prayers: ['dhuhr']},
    endedWindows: [{date: '2027-05-12', prayer: 'dhuhr'}],
  });

  expect(state).toMatchObject({
    status: 'scheduled',
    nextWindow: {date: '2027-05-13'},
  });
});

it('stays scheduled when a weekly window is ended and the next starts after midnight', () => {
  const now = new Date('2027-05-16T23:55+02:00');
  const inputs = createInputs({
    calculation: {location: PARIS, method: 'MWL', madhab: 'Shafi'},
    entitlement: createEntitlement(now),
    focusConfig: {prayers: ['isha'], days: [7]},
    endedWindows: [{date: '2027-05-16', prayer: 'isha'}],
  });

  expect(getFocusState(now, inputs)).toMatchObject({
    status: 'scheduled',
    nextWindow: {date: '2027-05-23'},
  });
});

describe('with a Maghrib window of 20:23-21:23 and an Isha window of 21:19-22:19', () => {
  const overlap = {
    calculation: {
      ...CALCULATION,
      adjustments: {fajr: 0, dhuhr: 0, asr: 0, maghrib: 20, isha: -20},
    },
    focusConfig: {beforeMin: 30, afterMin: 30},
  };

  it('ends with the later window', () => {
    expect(getStateAt('20:30:00', overlap).endsAt).toEqual(
      createInstant('22:19:00'),
    );
  });

  it.each([
    ['20:30:00', ['maghrib']],
    ['21:20:00', ['maghrib', 'isha']],
    ['21:23:00', ['isha']],
  ])('at %s has the active windows %j', (time, expectedPrayers) => {
    const {activeWindows} = getStateAt(time, overlap);

    expect(activeWindows.map(({prayer}) => prayer)).toEqual(expectedPrayers);
  });

  it('starts the later window after the earlier one was ended', () => {
    const endedWindows = [{date: '2027-05-12', prayer: 'maghrib'}];

    const {intervals} = getStateAt('20:30:00', {...overlap, endedWindows});

    expect(intervals[0].start).toEqual(createInstant('21:19:00'));
  });
});

describe('with a cached entitlement that lapses at 13:20:40', () => {
  const entitlement = createEntitlement(
    createInstant('13:20:40', '2027-05-05'),
  );

  it('ends the plan on the last whole minute of premium', () => {
    expect(getStateAt('13:12:00', {entitlement}).intervals).toMatchObject([
      {end: createInstant('13:20:00')},
    ]);
  });

  it('is off when no window starts before the lapse', () => {
    const state = getStateAt('12:00:00', {
      entitlement,
      focusConfig: {prayers: ['asr']},
    });

    expect(state.reason).toBe('subscriptionUnconfirmed');
  });
});

it("stays scheduled for a weekly window just beyond a fresh check's deadline", () => {
  const state = getStateAt('14:00:00', {
    focusConfig: {prayers: ['dhuhr'], days: [3]},
  });

  expect(state).toMatchObject({
    status: 'scheduled',
    nextWindow: {date: '2027-05-19'},
    intervals: [],
  });
});

it('is active exactly when a plan made earlier shields', async () => {
  const plannedAt = createInstant('09:00:00');
  const marginArbitrary = fc.integer({min: 0, max: 30});
  await fc.assert(
    fc.property(
      fc.record({beforeMin: marginArbitrary, afterMin: marginArbitrary}),
      fc.integer({min: 0, max: 8}),
      fc.integer({min: -35, max: 35}),
      (focusConfig, dayOffset, minuteOffset) => {
        const inputs = createInputs({focusConfig});
        const now = addMinutes(
          createInstant('13:15:00'),
          dayOffset * 24 * 60 + minuteOffset,
        );
        const isShielded = getFocusState(plannedAt, inputs).intervals.some(
          ({start, end}) => start <= now && now < end,
        );

        expect(getFocusState(now, inputs).status === 'active').toBe(isShielded);
      },
    ),
    {seed: 4},
  );
});
