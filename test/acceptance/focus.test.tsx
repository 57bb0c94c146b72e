import {screen} from '@testing-library/react-native';
import {seedFocus} from '../../dev/scenarios/focus';
import {pressControl, renderApp, resumeApp} from '../renderApp';

let fakes;

// Dhuhr is at 13:15.
beforeEach(async () => {
  ({fakes} = await renderApp({
    now: '2027-05-12T13:12:00-04:00',
    prepare: services =>
      seedFocus(services, {
        prayers: ['dhuhr'],
        days: [1, 2, 3, 4, 5, 6, 7],
        beforeMin: 5,
      }),
  }));
});

describe('acceptance check 5: Prayer Focus active', () => {
  it('shows Active three minutes before Dhuhr', () => {
    expect(screen.getByText('Prayer Focus · Active')).toBeOnTheScreen();
  });

  it('shields the chosen apps', () => {
    expect(fakes.focusShield.listShieldedApps()).toEqual([
      'Arcade',
      'Chatter',
      'Clips',
      'Feed',
      'Market',
      'Stream',
    ]);
  });
});

describe('acceptance check 6: Prayer Focus permission denied', () => {
  beforeEach(async () => {
    fakes.focusShield.setAllGrants(false);
    await resumeApp();
  });

  it('shows Off and clears the plan', () => {
    expect(screen.getByText('Prayer Focus · Off')).toBeOnTheScreen();
    expect(fakes.focusShield.plan).toBeNull();
  });

  it('explains in Setup how to allow access again', async () => {
    await pressControl('Prayer Focus · Off');

    expect(
      screen.getByText(/switch on Sukun under Screen Time in Settings/),
    ).toBeOnTheScreen();
  });

  it('opens the system settings from Setup', async () => {
    await pressControl('Prayer Focus · Off');
    await pressControl('Open phone settings');

    expect(fakes.device.openedUrls).toEqual(['app-settings:']);
  });
});
