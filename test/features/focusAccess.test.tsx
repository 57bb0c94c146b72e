import {screen} from '@testing-library/react-native';
import {FOCUS_SCENARIOS} from '../../dev/scenarios/focus';
import {pressControl, renderApp, resumeApp} from '../renderApp';

async function renderScenario(name) {
  const {fakes} = await renderApp(FOCUS_SCENARIOS[name]);
  return fakes.focusShield;
}

describe('first use on iOS', () => {
  let shield;

  beforeEach(async () => {
    shield = await renderScenario('focus-first-use');
    await pressControl('Prayer Focus', 'switch');
  });

  it('explains the feature before the system prompt', () => {
    expect(
      screen.getByText('Next, your iPhone asks for Screen Time access.'),
    ).toBeOnTheScreen();
    expect(shield.readAccess().status).toBe('notDetermined');
  });

  it('continues through access and the picker to Scheduled', async () => {
    await pressControl('Continue');

    expect(screen.getByText('Scheduled')).toBeOnTheScreen();
    expect(screen.getByText('2 chosen')).toBeOnTheScreen();
    expect(shield.plan.intervals[0].title).toBe('Quiet time for Asr');
  });

  it('offers to continue after the explanation is left', async () => {
    await pressControl('Back');

    expect(screen.getByText('Allow access to begin')).toBeOnTheScreen();
  });

  it('stays Off and explains a refusal', async () => {
    shield.answerRequest = async () => false;

    await pressControl('Continue');

    expect(screen.getByText('Off')).toBeOnTheScreen();
    expect(screen.getByText('Screen Time access is off')).toBeOnTheScreen();
  });

  it('offers the picker again after it is cancelled', async () => {
    shield.answerPicker = async () => null;
    await pressControl('Continue');
    expect(screen.getByText('No apps chosen')).toBeOnTheScreen();

    shield.answerPicker = async () => ['Feed'];
    await pressControl('Choose apps');

    expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  });

  it.each([
    ['requestAccess', /^Couldn't get access/],
    ['pickApps', /^Couldn't open the list of apps/],
  ])('shows a message when %s rejects', async (method, expectedMessage) => {
    shield.failingMethods.add(method);

    await pressControl('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('after a revocation on iOS', () => {
  it('asks to confirm the apps once access is back', async () => {
    const shield = await renderScenario('focus-revoked');

    shield.setAllGrants(true);
    await resumeApp();

    expect(screen.getByText('Confirm your apps')).toBeOnTheScreen();
    expect(shield.plan).toBeNull();
  });

  it('opens the picker without the voided tokens', async () => {
    const shield = await renderScenario('focus-confirm-apps');
    const pickAppsSpy = jest.spyOn(shield, 'pickApps');

    await pressControl('Choose apps');

    expect(pickAppsSpy).toHaveBeenCalledWith('', expect.anything());
  });

  it('returns to Scheduled through "Ask again" and the picker', async () => {
    await renderScenario('focus-revoked');

    await pressControl('Ask again');

    expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  });
});

describe('on Android', () => {
  it('stays on the checklist while a grant is missing', async () => {
    await renderScenario('focus-android-checklist');

    await pressControl(/^Alarms & reminders/);

    expect(screen.getByText('Permissions: 2 of 3 allowed')).toBeOnTheScreen();
  });

  it('opens the picker after the last grant', async () => {
    await renderScenario('focus-android-checklist');

    await pressControl('Continue');
    await pressControl('Continue');

    expect(screen.getByText('2 chosen')).toBeOnTheScreen();
  });

  it('names the settings page that cannot be opened', async () => {
    const shield = await renderScenario('focus-android-checklist');
    shield.failingMethods.add('requestAccess');

    await pressControl('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Search for “Display over other apps”/,
    );
  });

  it('keeps the selection when a revoked grant is restored', async () => {
    await renderScenario('focus-android-revoked');

    await pressControl('Open phone settings');

    expect(screen.getByText('Scheduled')).toBeOnTheScreen();
    expect(screen.getByText('6 chosen')).toBeOnTheScreen();
  });
});
