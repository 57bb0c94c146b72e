import {screen} from '@testing-library/react-native';
import {
  createLogs,
  createProgressScenario,
  PROGRESS_SCENARIOS,
  repeatDay,
} from '../../dev/scenarios/progress';
import {seedLogs} from '../../dev/scenarios/seeds';
import {saveSettings} from '../../src/services/settings/saveSettings';
import {advanceTime, pressControl, renderApp} from '../renderApp';

const WITHOUT_LAST_ISHA = createProgressScenario({
  days: [...repeatDay('ooooo', 3), 'oooo.'],
});

it("leads with today's count and what completes the day after the first log", async () => {
  await renderApp(PROGRESS_SCENARIOS['progress-empty']);
  await pressControl('Go to Today');
  await pressControl(/^Fajr/);

  await pressControl('Progress', 'tab');

  expect(
    screen.getByRole('heading', {name: '1 prayer logged today'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('To complete the day: Dhuhr, Asr, Maghrib, Isha'),
  ).toBeOnTheScreen();
});

it('counts neither days before the first log nor prayers whose time has not ended', async () => {
  await renderApp(createProgressScenario({days: ['o.ooo', 'o....']}));

  expect(screen.getByText('5 of 6')).toBeOnTheScreen();
});

it('keeps the streak at 00:30 while Isha is not logged', async () => {
  await renderApp({...WITHOUT_LAST_ISHA, now: '2027-05-13T00:30:00-04:00'});

  expect(screen.getByLabelText('Current streak, 3 days')).toBeOnTheScreen();
  expect(screen.getByText('To complete the day: Isha')).toBeOnTheScreen();
});

it('ends the streak when the next Fajr starts, with the screen open', async () => {
  await renderApp({...WITHOUT_LAST_ISHA, now: '2027-05-13T04:17:00-04:00'});

  await advanceTime(60_000);

  expect(screen.getByText('A new day')).toBeOnTheScreen();
  expect(screen.getByText('Best streak · 3 days')).toBeOnTheScreen();
});

describe('10 complete days, 6 paused days and 1 complete day', () => {
  beforeEach(() =>
    renderApp({
      ...createProgressScenario({
        days: [...repeatDay('ooooo', 10), ...repeatDay('.....', 6), 'ooooo'],
        pauses: [{startDate: '2027-05-06', endDate: '2027-05-11'}],
      }),
      now: '2027-05-12T23:00:00-04:00',
    }),
  );

  it('is a streak of 11', () => {
    expect(screen.getByLabelText('Current streak, 11 days')).toBeOnTheScreen();
  });

  it('leaves the paused days out of the 30-day chart', async () => {
    await pressControl('30 days', 'radio');

    expect(screen.getByText('55 of 55')).toBeOnTheScreen();
    expect(screen.getByLabelText('Friday, May 7, Paused')).toBeOnTheScreen();
  });
});

it("reads out each of a day's marks", async () => {
  await renderApp(createProgressScenario({days: ['ol.oo', '.....']}));

  expect(
    screen.getByRole('img', {
      name: 'Tuesday, May 11, Fajr: On time, Dhuhr: Late, Asr: Not logged, Maghrib: On time, Isha: On time',
    }),
  ).toBeOnTheScreen();
});

it('shows a subscriber the insights', async () => {
  await renderApp(PROGRESS_SCENARIOS.progress);

  for (const title of [
    'Dhuhr is your steadiest',
    'Fajr has the most room to grow',
    '92% on time',
    'Up from last week',
    'Monday is your fullest day',
  ]) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
});

it('tells a new subscriber when insights appear', async () => {
  await renderApp(PROGRESS_SCENARIOS['progress-first-log']);

  expect(screen.getByText('Insights are on their way')).toBeOnTheScreen();
});

it('shows a free user one locked card instead of the insights', async () => {
  await renderApp(PROGRESS_SCENARIOS['progress-free']);

  expect(
    screen.getByRole('button', {name: /Included with Premium/}),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/steadiest/)).toBeNull();
});

it.each(['America/Toronto', 'GMT+03:00'])(
  'shows the streak with no location, on a phone whose zone is %s',
  async timeZone => {
    await renderApp({
      tab: 'ProgressTab',
      prepare: async services => {
        services.fakes.device.preferences.timeZone = timeZone;
        await saveSettings(services, {onboarded: true});
        await seedLogs(services, createLogs(['ooooo', '.....']));
      },
    });

    expect(screen.getByLabelText('Current streak, 1 day')).toBeOnTheScreen();
  },
);
