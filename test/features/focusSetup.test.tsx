import {fireEvent, screen} from '@testing-library/react-native';
import {FOCUS_SCENARIOS, seedFocus} from '../../dev/scenarios/focus';
import {readFocusConfig} from '../../src/services/db/queries/focus';
import {advanceTime, pressControl, renderApp, restartApp} from '../renderApp';

const SCHEDULED = FOCUS_SCENARIOS['focus-scheduled'];
const ACTIVE = FOCUS_SCENARIOS['focus-active'];

it.each([
  ['2027-05-12T12:00:00-04:00', 'Next: Dhuhr, 1:10 to 1:35 PM'],
  ['2027-05-13T23:00:00-04:00', "Next: Jumu'ah tomorrow, 1:10 to 1:35 PM"],
  [
    '2027-05-15T12:00:00-04:00',
    'Next: Dhuhr on Monday, May 17, 1:10 to 1:35 PM',
  ],
])('at %s shows "%s"', async (now, expectedText) => {
  await renderApp({...SCHEDULED, now});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("lists the timeline's windows for screen readers", async () => {
  await renderApp({
    ...SCHEDULED,
    prepare: services => seedFocus(services, {prayers: ['fajr', 'isha']}),
  });

  expect(
    screen.getByLabelText(
      "Today's quiet windows: Fajr 4:15 to 4:40 AM, Isha 10:04 to 10:29 PM",
    ),
  ).toBeOnTheScreen();
});

it.each([
  ['focus-first-use', 'Turn on to quiet your apps'],
  ['focus-nothing-selected', 'Choose at least one prayer.'],
  ['focus-nothing-selected', 'Choose at least one day.'],
  ['focus-zero-length', /^A window of 0 minutes quiets nothing/],
  ['focus-paused', 'No quiet windows on paused days'],
  ['focus-unsupported', /^It needs iOS 16 or later/],
  ['focus-no-location', 'Set your location to use Prayer Focus'],
  ['focus-locked', 'Prayer Focus is part of Premium'],
  ['focus-lapsed', /Your apps, prayers and days are saved/],
  ['focus-subscription-unconfirmed', "Couldn't confirm your subscription"],
])('in %s shows %s', async (name, expectedText) => {
  await renderApp(FOCUS_SCENARIOS[name]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('counts down the time left in an active window', async () => {
  await renderApp(ACTIVE);

  await advanceTime(1000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:22:59');
});

it('keeps a window ended after "End now" and a restart', async () => {
  const services = await renderApp(ACTIVE);

  await pressControl('End now');
  await restartApp(services);

  expect(screen.getByText('Prayer Focus · Scheduled')).toBeOnTheScreen();
  expect(services.fakes.focusShield.listShieldedApps()).toEqual([]);
});

it.each([
  ['Prayer Focus', 'switch'],
  ['Dhuhr', 'checkbox'],
  ['Wednesday', 'checkbox'],
  ['Every day', 'switch'],
])('lifts and restores the shield with the "%s" %s', async (name, role) => {
  const {focusShield} = (await renderApp(ACTIVE)).fakes;

  await pressControl(name, role);
  expect(focusShield.listShieldedApps()).toEqual([]);

  await pressControl(name, role);
  expect(focusShield.listShieldedApps()).toHaveLength(6);
});

it('shields a new selection at once', async () => {
  const {focusShield} = (await renderApp(ACTIVE)).fakes;

  await pressControl(/^Apps to quiet/);

  expect(focusShield.listShieldedApps()).toEqual(['Clips', 'Feed']);
});

it('keeps the selection when the picker is cancelled', async () => {
  const {focusShield} = (await renderApp(ACTIVE)).fakes;
  focusShield.answerPicker = async () => null;

  await pressControl(/^Apps to quiet/);

  expect(screen.getByText('6 chosen')).toBeOnTheScreen();
});

it('saves every tap that is made while the database is busy', async () => {
  const {database} = await renderApp(SCHEDULED);
  database.read(() => new Promise(resolve => setTimeout(resolve, 500)));

  for (const label of [
    'Increase Before prayer',
    'Asr',
    'Increase Before prayer',
    'Isha',
  ]) {
    await fireEvent.press(screen.getByLabelText(label));
  }
  await advanceTime(500);

  expect(await database.read(readFocusConfig)).toMatchObject({
    beforeMin: 7,
    prayers: ['dhuhr', 'maghrib'],
  });
});

it('shows the stored value again when a write fails', async () => {
  const {fakes} = await renderApp(SCHEDULED);
  fakes.sqlDriver.failurePattern = /^insert/;

  await pressControl('Increase Before prayer');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "Couldn't save, try again",
  );
  expect(screen.getByText('5 min')).toBeOnTheScreen();
});

it.each(['schedule', 'getAccess'])(
  'recovers with Retry after %s rejected at launch',
  async method => {
    const {fakes} = await renderApp({
      ...ACTIVE,
      prepare: services => {
        services.fakes.focusShield.failingMethods.add(method);
        return seedFocus(services);
      },
    });
    expect(screen.getByText("Couldn't update Prayer Focus")).toBeOnTheScreen();

    fakes.focusShield.failingMethods.clear();
    await pressControl('Retry');

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(fakes.focusShield.listShieldedApps()).toHaveLength(6);
  },
);
