import {screen} from '@testing-library/react-native';
import {
  createProgressScenario,
  PROGRESS_SCENARIOS,
} from '../../dev/scenarios/progress';
import {listTrackingPauses} from '../../src/services/db/queries/trackingPauses';
import {pickDateTime, pressControl, renderApp, resumeApp} from '../renderApp';

const PAST_PAUSE = {startDate: '2027-05-01', endDate: '2027-05-05'};

function renderPauseScreen(...pauses) {
  return renderApp({
    ...createProgressScenario({days: [], pauses}),
    routes: [{name: 'PauseTracking'}],
  });
}

async function readPauseDates({database}) {
  const pauses = await database.read(listTrackingPauses);
  return pauses.map(({startDate, endDate}) => [startDate, endDate]);
}

async function saveDates(startDate, endDate) {
  await pickDateTime(/^First paused day/, startDate);
  await pickDateTime(/^Last paused day/, endDate);
  await pressControl('Save');
}

it('starts an open pause today with one tap', async () => {
  const services = await renderPauseScreen();

  await pressControl('Pause from today');

  expect(await readPauseDates(services)).toEqual([['2027-05-12', null]]);
});

it.each([
  ['an incomplete', '2027-05-12', 'oooo.'],
  ['a complete', '2027-05-13', 'ooooo'],
])(
  'at 00:30 after %s day, starts the pause on %s',
  async (_name, expected, pattern) => {
    const services = await renderApp({
      ...createProgressScenario({days: [pattern]}),
      now: '2027-05-13T00:30:00-04:00',
      routes: [{name: 'PauseTracking'}],
    });

    await pressControl('Pause from today');

    expect(await readPauseDates(services)).toEqual([[expected, null]]);
  },
);

describe('a pause started after all five prayers are logged', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      ...createProgressScenario({days: ['ooooo', 'ooooo', 'ooooo']}),
      now: '2027-05-12T23:00:00-04:00',
    });
    await pressControl('Pause tracking');
    await pressControl('Pause from tomorrow');
  });

  it('keeps the complete day in the streak', async () => {
    await pressControl('Back');
    await resumeApp('2027-05-16T12:00:00-04:00');

    expect(screen.getByLabelText('Current streak, 3 days')).toBeOnTheScreen();
  });

  it('shows on Today before it starts', async () => {
    await pressControl('Back');
    await pressControl('Today', 'tab');

    expect(screen.getByText('Tracking pauses tomorrow')).toBeOnTheScreen();
  });

  it('can be cancelled before it starts', async () => {
    await pressControl('Resume');
    await pressControl('Keep tracking');

    expect(await readPauseDates(services)).toEqual([]);
  });
});

it('leaves no pause when tracking resumes on its first day', async () => {
  const services = await renderPauseScreen({
    startDate: '2027-05-12',
    endDate: null,
  });

  await pressControl('Resume');
  await pressControl('Resume today');

  expect(await readPauseDates(services)).toEqual([]);
});

it('backdates an open pause', async () => {
  const services = await renderPauseScreen();

  await pressControl('Add earlier days');
  await pickDateTime(/^First paused day/, '2027-05-09');
  await pressControl('Keep paused until I resume', 'switch');
  await pressControl('Save');

  expect(await readPauseDates(services)).toEqual([['2027-05-09', null]]);
});

it('ignores the hidden last day of an open pause', async () => {
  const services = await renderPauseScreen();
  await pressControl('Add earlier days');
  await saveDates('2027-05-10', '2027-05-02');

  await pressControl('Keep paused until I resume', 'switch');
  await pressControl('Save');

  expect(await readPauseDates(services)).toEqual([['2027-05-10', null]]);
});

it('merges overlapping pauses', async () => {
  await renderPauseScreen(PAST_PAUSE);

  await pressControl('Add earlier days');
  await saveDates('2027-05-04', '2027-05-08');

  expect(screen.getByRole('button', {name: /^May/})).toHaveAccessibleName(
    'May 1 to May 8, 8 days',
  );
});

it('corrects a past pause', async () => {
  const services = await renderPauseScreen(PAST_PAUSE);

  await pressControl(/^May 1 to May 5/);
  await saveDates('2027-05-02', '2027-05-03');

  expect(await readPauseDates(services)).toEqual([
    ['2027-05-02', '2027-05-03'],
  ]);
});

it('removes a past pause after confirmation', async () => {
  const services = await renderPauseScreen(PAST_PAUSE);

  await pressControl(/^May 1 to May 5/);
  await pressControl('Remove pause');
  await pressControl('Remove');

  expect(await readPauseDates(services)).toEqual([]);
  expect(screen.queryByText('Edit pause')).toBeNull();
});

it.each([
  ['2027-05-08', '2027-05-07', "The last day can't be before the first."],
  ['2027-05-08', '2027-05-13', 'Choose today or an earlier day.'],
])('rejects %s to %s with "%s"', async (startDate, endDate, expected) => {
  const services = await renderPauseScreen();

  await pressControl('Add earlier days');
  await saveDates(startDate, endDate);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(await readPauseDates(services)).toEqual([]);
});

it('keeps the chosen dates when the save fails', async () => {
  const services = await renderPauseScreen(PAST_PAUSE);
  services.fakes.sqlDriver.failurePattern = /^insert/;

  await pressControl('Add earlier days');
  await saveDates('2027-05-08', '2027-05-09');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByText('May 8, 2027')).toBeOnTheScreen();
  expect(await readPauseDates(services)).toEqual([
    ['2027-05-01', '2027-05-05'],
  ]);
});

describe('the banner on Today', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(PROGRESS_SCENARIOS['progress-paused-today']);
    await pressControl('Resume');
  });

  it('makes today count again on "Resume today"', async () => {
    await pressControl('Resume today');

    expect(await readPauseDates(services)).toContainEqual([
      '2027-05-10',
      '2027-05-11',
    ]);
    expect(screen.queryByText('Tracking is paused')).toBeNull();
  });

  it('stays until the next date on "Resume tomorrow"', async () => {
    await pressControl('Resume tomorrow');
    expect(screen.getByText('Paused until tomorrow')).toBeOnTheScreen();

    await resumeApp('2027-05-13T08:00:00-04:00');
    expect(screen.queryByRole('button', {name: 'Resume'})).toBeNull();
  });
});
