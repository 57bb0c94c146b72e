import {screen} from '@testing-library/react-native';
import {FOCUS_SCENARIOS, seedFocus} from '../../dev/scenarios/focus';
import {seedOnboardedUser} from '../../dev/scenarios/seeds';
import {advanceTime, pressControl, renderApp, resumeApp} from '../renderApp';

describe('the chip', () => {
  it.each([
    ['13:09:59', 'Scheduled', 'Active'],
    ['13:34:59', 'Active', 'Scheduled'],
  ])('a second after %s changes from %s to %s', async (time, before, after) => {
    await renderApp({now: `2027-05-12T${time}-04:00`, prepare: seedFocus});
    expect(screen.getByText(`Prayer Focus · ${before}`)).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText(`Prayer Focus · ${after}`)).toBeOnTheScreen();
  });

  it.each([
    'focus-confirm-apps',
    'focus-lapsed',
    'focus-paused',
    'focus-scheduling-failure',
    'focus-zero-length',
  ])('reads Off in %s', async name => {
    await renderApp({prepare: FOCUS_SCENARIOS[name].prepare});

    expect(screen.getByText('Prayer Focus · Off')).toBeOnTheScreen();
  });

  it('shows no status until access is known', async () => {
    await renderApp({
      prepare: services => {
        const shield = services.fakes.focusShield;
        const delay = new Promise(resolve => setTimeout(resolve, 1000));
        shield.getAccess = () => delay.then(() => shield.readAccess());
        return seedFocus(services);
      },
    });
    expect(screen.getByText('Prayer Focus')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('Prayer Focus · Scheduled')).toBeOnTheScreen();
  });

  it('opens the paywall for a free user', async () => {
    await renderApp({prepare: seedOnboardedUser});

    await pressControl('Prayer Focus · Off, Premium');

    expect(
      screen.getByRole('button', {name: /^Subscribe for/}),
    ).toBeOnTheScreen();
  });

  it('skips the paywall on an unsupported phone', async () => {
    await renderApp({
      prepare: services => {
        services.fakes.focusShield.isSupported = false;
        return seedOnboardedUser(services);
      },
    });

    await pressControl('Prayer Focus · Off');

    expect(screen.getByText(/needs iOS 16 or later/)).toBeOnTheScreen();
  });
});

it('opens Setup from the Settings row, which shows the status', async () => {
  await renderApp({tab: 'SettingsTab', prepare: seedFocus});

  await pressControl('Prayer Focus, Scheduled');

  expect(screen.getByText('Apps to quiet')).toBeOnTheScreen();
});

describe('logging during the Dhuhr window', () => {
  let shield;

  beforeEach(async () => {
    const {fakes} = await renderApp(FOCUS_SCENARIOS['focus-end-offer']);
    shield = fakes.focusShield;
  });

  it('ends the window when the offer is accepted', async () => {
    await pressControl(/^Dhuhr/);
    await pressControl('End now');

    expect(screen.getByText('Prayer Focus · Scheduled')).toBeOnTheScreen();
    expect(shield.listShieldedApps()).toEqual([]);
  });

  it('keeps the window when the offer is declined', async () => {
    await pressControl(/^Dhuhr/);
    await pressControl('Keep apps quiet');

    expect(screen.queryByText('End now')).toBeNull();
    expect(shield.listShieldedApps()).toHaveLength(6);
  });

  it('makes no offer for another prayer', async () => {
    await pressControl(/^Fajr/);

    expect(screen.queryByText('End now')).toBeNull();
  });

  it("makes no offer for yesterday's Dhuhr", async () => {
    await pressControl('Previous day');
    await pressControl(/^Dhuhr/);

    expect(screen.queryByText('End now')).toBeNull();
  });

  it('withdraws the offer when the window ends', async () => {
    await pressControl(/^Dhuhr/);

    await resumeApp('2027-05-12T13:35:00-04:00');
    await advanceTime(1000);

    expect(screen.queryByText('End now')).toBeNull();
  });
});
