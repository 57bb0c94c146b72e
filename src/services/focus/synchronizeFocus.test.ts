import {FOCUS_SCENARIOS} from '../../../dev/scenarios/focus';
import {LONDON} from '../../../dev/scenarios/locations';
import {seedPremium} from '../../../dev/scenarios/seeds';
import {createTestServices} from '../../../test/createTestServices';
import {getLocationFields} from '../../model/settings/settings';
import {listEndedWindows, readFocusConfig} from '../db/queries/focus';
import {entitlement, focusConfig} from '../db/schema';
import {synchronizeSchedules} from '../scheduling/synchronizeSchedules';
import {saveSettings} from '../settings/saveSettings';
import {endFocusWindows, saveFocusConfig} from './focusOperations';

let services;
let shield;

// Wednesday 2027-05-12 at 13:12, inside the Dhuhr window of 13:10 to 13:35.
beforeEach(async () => {
  services = await createTestServices(FOCUS_SCENARIOS['focus-today-active']);
  shield = services.fakes.focusShield;
  await synchronizeSchedules(services);
});

function synchronizeAt(now) {
  jest.setSystemTime(new Date(now));
  return synchronizeSchedules(services);
}

it('registers absolute timestamps with the text of the shield', () => {
  expect(shield.plan.intervals[0]).toEqual({
    startMs: Date.parse('2027-05-12T13:10:00-04:00'),
    endMs: Date.parse('2027-05-12T13:35:00-04:00'),
    title: 'Quiet time for Dhuhr',
    message: 'This app is back at 1:35 PM.',
  });
});

it('translates the plan when the language changes', async () => {
  await saveSettings(services, {language: 'ar'});
  await synchronizeSchedules(services);

  expect(shield.plan.intervals[0].message).toBe(
    'يعود هذا التطبيق الساعة ١:٣٥ م.',
  );
  expect(shield.plan.labels).toEqual({
    closeButton: 'إغلاق',
    channelName: 'تركيز الصلاة',
    isRightToLeft: true,
  });
});

it.each([
  ['2027-05-12T13:35:00-04:00', 0],
  ['2027-05-18T13:20:00-04:00', 6],
  ['2027-05-19T13:11:59-04:00', 6],
  ['2027-05-19T13:12:00-04:00', 0],
  ['2027-06-12T13:20:00-04:00', 0],
])('without another launch, at %s shields %i apps', (now, expectedCount) => {
  jest.setSystemTime(new Date(now));

  expect(shield.listShieldedApps()).toHaveLength(expectedCount);
});

it('does not register an unchanged plan again', async () => {
  const scheduleSpy = jest.spyOn(shield, 'schedule');

  await synchronizeAt('2027-05-12T13:20:00-04:00');

  expect(scheduleSpy).not.toHaveBeenCalled();
});

it('restores a plan that the system lost', async () => {
  shield.plan = null;

  await synchronizeAt('2027-05-12T13:27:00-04:00');

  expect(shield.listShieldedApps()).toHaveLength(6);
});

it('extends the plan by a day on the next day', async () => {
  jest.setSystemTime(new Date('2027-05-13T14:00:00-04:00'));
  await seedPremium(services);
  await synchronizeSchedules(services);

  jest.setSystemTime(new Date('2027-05-20T13:20:00-04:00'));

  expect(shield.listShieldedApps()).toHaveLength(6);
});

it.each([
  ['location', getLocationFields(LONDON), '13:12'],
  ['method', {method: 'Egypt'}, '22:09'],
  ['madhab', {madhab: 'Hanafi'}, '17:14'],
  [
    'adjustment',
    {adjustments: {fajr: 0, dhuhr: 10, asr: 0, maghrib: 0, isha: 0}},
    '13:12',
  ],
])('moves a window when the %s changes', async (_name, changes, formerTime) => {
  await saveSettings(services, changes);
  await synchronizeSchedules(services);

  jest.setSystemTime(new Date(`2027-05-12T${formerTime}:00-04:00`));

  expect(shield.plan).not.toBeNull();
  expect(shield.listShieldedApps()).toEqual([]);
});

it.each([
  ['lost access', () => shield.setAllGrants(false)],
  [
    'a lapsed subscription',
    () =>
      services.database.write(connection =>
        connection.update(entitlement).set({premium: false}),
      ),
  ],
  ['the master switch', () => saveFocusConfig(services, {enabled: false})],
])(
  'clears the plan and keeps the choices after %s',
  async (_name, applyChange) => {
    await applyChange();
    await synchronizeSchedules(services);

    expect(shield.plan).toBeNull();
    expect(await services.database.read(readFocusConfig)).toMatchObject({
      appCount: 6,
      afterMin: 20,
    });
  },
);

it('clears the plan when the configuration is deleted', async () => {
  await services.database.write(connection => connection.delete(focusConfig));
  await synchronizeSchedules(services);

  expect(shield.plan).toBeNull();
});

it('never registers a selection that was revoked while Focus was off', async () => {
  await saveFocusConfig(services, {enabled: false});
  shield.setAllGrants(false);
  await synchronizeSchedules(services);

  shield.setAllGrants(true);
  await saveFocusConfig(services, {enabled: true});
  await synchronizeSchedules(services);

  expect(shield.plan).toBeNull();
});

it('keeps a window ended when its length changes', async () => {
  await endFocusWindows(services, [{date: '2027-05-12', prayer: 'dhuhr'}]);
  await saveFocusConfig(services, {afterMin: 30});
  await synchronizeSchedules(services);

  expect(shield.plan.intervals[0].title).toBe('Quiet time for Asr');
});

it('deletes old ended windows when another is ended', async () => {
  await endFocusWindows(services, [{date: '2027-05-09', prayer: 'asr'}]);
  await endFocusWindows(services, [{date: '2027-05-12', prayer: 'dhuhr'}]);

  expect(await services.database.read(listEndedWindows)).toEqual([
    {date: '2027-05-12', prayer: 'dhuhr'},
  ]);
});

describe.each(['getAccess', 'schedule'])('when %s rejects', method => {
  beforeEach(async () => {
    shield.failingMethods.add(method);
    await saveFocusConfig(services, {afterMin: 10});
  });

  it('lifts the shield and reports the failure', async () => {
    expect(await synchronizeSchedules(services)).toMatchObject({
      hasFocusFailed: true,
    });
    expect(shield.plan).toBeNull();
  });

  it('registers the former plan again once the system recovers', async () => {
    await synchronizeSchedules(services);

    shield.failingMethods.clear();
    await saveFocusConfig(services, {afterMin: 20});
    await synchronizeSchedules(services);

    expect(shield.listShieldedApps()).toHaveLength(6);
  });
});
