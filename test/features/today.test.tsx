import {screen} from '@testing-library/react-native';
import {DUBAI} from '../../dev/scenarios/locations';
import {seedOnboardedUser} from '../../dev/scenarios/seeds';
import {TODAY_SCENARIOS} from '../../dev/scenarios/today';
import {Formatter} from '../../src/i18n/formatter';
import {
  advanceTime,
  pressControl,
  renderApp,
  resumeApp,
  setAppState,
} from '../renderApp';
import {UMEA} from '../schedule/locations';

it('rolls over at midnight', async () => {
  await renderApp({
    now: '2027-05-12T23:59:58-04:00',
    prepare: seedOnboardedUser,
  });

  await advanceTime(2000);

  expect(screen.getByText('Today, May 13')).toBeOnTheScreen();
});

it('shows the new date when it is resumed two days later', async () => {
  await renderApp({prepare: seedOnboardedUser});

  await resumeApp('2027-05-14T09:00:00-04:00');

  expect(screen.getByText('Today, May 14')).toBeOnTheScreen();
});

it("shows the date and times in the location's zone, not the phone's", async () => {
  await renderApp({
    now: '2027-01-09T06:00Z',
    prepare: async services => {
      await seedOnboardedUser(services, DUBAI);
      services.fakes.device.preferences.timeZone = 'America/Los_Angeles';
    },
  });

  expect(screen.getByText('Today, Jan 9')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: /^Dhuhr, Not logged, 12:29 PM/}),
  ).toBeOnTheScreen();
});

it("follows the phone's 24-hour setting", async () => {
  const services = await renderApp({prepare: seedOnboardedUser});

  services.fakes.device.preferences.uses24HourClock = true;
  await resumeApp();

  expect(screen.getByText('13:15')).toBeOnTheScreen();
});

it("names Friday's Dhuhr Jumu'ah", async () => {
  await renderApp(TODAY_SCENARIOS['today-friday-dawn']);

  expect(screen.getByRole('button', {name: /^Jumu'ah/})).toBeOnTheScreen();
});

it('goes back no further than 7 days', async () => {
  await renderApp({prepare: seedOnboardedUser});

  for (let dayCount = 0; dayCount < 7; dayCount++) {
    await pressControl('Previous day');
  }

  expect(screen.getByText('Wednesday, May 5')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Previous day'})).toBeDisabled();
});

it('returns to today from another day', async () => {
  await renderApp({prepare: seedOnboardedUser});

  await pressControl('Next day');
  await pressControl('Back to today');

  expect(screen.getByText('Today, May 12')).toBeOnTheScreen();
});

it('returns to today when it is resumed for a later prayer', async () => {
  await renderApp({prepare: seedOnboardedUser});
  await pressControl('Previous day');

  await resumeApp('2027-05-12T17:30:00-04:00');

  expect(screen.getByText('Today, May 12')).toBeOnTheScreen();
});

it("says so when Sweden's timetable puts Maghrib before sunset", async () => {
  await renderApp({
    now: '2027-06-21T12:00+02:00',
    prepare: services =>
      seedOnboardedUser(services, {...UMEA, name: 'Umeå', arabicName: null}),
  });

  await pressControl(/Estimated times/);

  expect(screen.getByText(/Maghrib comes before sunset/)).toBeOnTheScreen();
});

it('explains estimated times on tap', async () => {
  await renderApp(TODAY_SCENARIOS['today-midnight-sun']);

  await pressControl(/Estimated times/);

  expect(screen.getByText(/nearest latitude/)).toBeOnTheScreen();
});

it('asks for a location when there is none', async () => {
  await renderApp(TODAY_SCENARIOS['today-no-location']);

  expect(
    screen.getByText('Set your location to see prayer times'),
  ).toBeOnTheScreen();
});

describe('countdown ticks', () => {
  // Every render of the countdown calls the first; every render of the header or a row calls the second.
  const formatCountdown = jest.spyOn(Formatter.prototype, 'formatCountdown');
  const formatTime = jest.spyOn(Formatter.prototype, 'formatTime');

  beforeEach(() => renderApp({prepare: seedOnboardedUser}));

  it('re-render only the countdown', async () => {
    formatCountdown.mockClear();
    formatTime.mockClear();

    await advanceTime(1000);

    expect(formatCountdown).toHaveBeenCalledTimes(1);
    expect(formatTime).not.toHaveBeenCalled();
  });

  it.each([
    ['another tab is open', () => pressControl('Settings', 'tab')],
    ['the app is in the background', () => setAppState('background')],
  ])('stop while %s', async (_name, hideToday) => {
    await hideToday();
    formatCountdown.mockClear();

    await advanceTime(5000);

    expect(formatCountdown).not.toHaveBeenCalled();
  });
});
