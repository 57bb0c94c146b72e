import {act, screen} from '@testing-library/react-native';
import {RAMADAN_SCENARIOS} from '../../dev/scenarios/ramadan';
import {saveSettings} from '../../src/services/settings/saveSettings';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
} from '../renderApp';

const EMPTY_LEDGER = RAMADAN_SCENARIOS['ramadan-empty'];

describe('the selected period', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(EMPTY_LEDGER);
    await pressControl(/Choose a Ramadan$/);
    await pressControl('Earlier years');
    await pressControl('1432 · 2011', 'radio');
  });

  it('persists when the screen is reopened', async () => {
    await pressControl('Back');
    await pressControl('Ramadan');

    expect(screen.getByText('Aug 1 to Aug 30')).toBeOnTheScreen();
  });

  it('returns to the last completed after a restart', async () => {
    await restartApp(services);
    await pressControl('Ramadan');

    expect(screen.getByText('1448 · 2027')).toBeOnTheScreen();
  });

  it('returns to the last completed after onboarding runs again', async () => {
    for (const onboarded of [false, true]) {
      await act(() => saveSettings(services, {onboarded}));
      await advanceTime();
    }
    await pressControl('Ramadan');

    expect(screen.getByText('1448 · 2027')).toBeOnTheScreen();
  });
});

it('reaches a year with fasts remaining from the total', async () => {
  await renderApp(RAMADAN_SCENARIOS['ramadan-several-years']);

  await pressControl(/^5 remaining across all years/);
  await pressControl('1447 · 2026, 2 remaining');

  expect(screen.getByText('Day 13 · Mar 2')).toBeOnTheScreen();
});

it('offers the coming Ramadan in the month before it', async () => {
  await renderApp(RAMADAN_SCENARIOS['ramadan-approaching']);
  expect(screen.getByText('1447 · 2026')).toBeOnTheScreen();
  expect(screen.getByText('Ramadan is expected in 12 days')).toBeOnTheScreen();

  await pressControl('Show Ramadan 1448');

  expect(screen.getByText('Feb 8 to Mar 9')).toBeOnTheScreen();
  expect(screen.queryByText('Add a missed fast')).toBeNull();
});

it('limits the start to two days from the estimate', async () => {
  await renderApp(RAMADAN_SCENARIOS['ramadan-fast-outside-month']);

  await pressControl('Adjust dates');
  await pressControl('Increase First day');

  expect(screen.getByText('2 days later')).toBeOnTheScreen();
  expect(screen.getByLabelText('Increase First day')).toBeDisabled();
});

it('shortens the month to 29 days', async () => {
  await renderApp(EMPTY_LEDGER);

  await pressControl('Adjust dates');
  await pressControl('29 days', 'radio');
  await pressControl('Save');

  expect(screen.getByText('Feb 8 to Mar 8')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Day 30/)).toBeNull();
});

it('stays on a period that an adjustment extends to today', async () => {
  await renderApp({...EMPTY_LEDGER, now: '2027-03-10T09:00:00-05:00'});

  await pressControl('Adjust dates');
  await pressControl('Increase First day');
  await pressControl('Save');

  expect(screen.getByLabelText('Day 30, Mar 10, Today')).toBeOnTheScreen();
});

describe('Today', () => {
  it('has no Ramadan card outside the month', async () => {
    await renderApp({
      ...RAMADAN_SCENARIOS['ramadan-today'],
      now: '2027-03-10T09:00:00-05:00',
    });

    expect(screen.getByText('1 Shawwal 1448')).toBeOnTheScreen();
    expect(screen.queryByText('Suhoor ends')).toBeNull();
  });

  it('opens the current Ramadan from the card, and follows its adjustment', async () => {
    await renderApp(RAMADAN_SCENARIOS['ramadan-today']);

    await pressControl(/^Ramadan Day 8 Suhoor ends 5:57 AM Iftar 5:48 PM/);
    await pressControl('Adjust dates');
    await pressControl('Decrease First day');
    await pressControl('Save');
    await pressControl('Back');

    expect(screen.getByText('Day 9')).toBeOnTheScreen();
    expect(screen.getByText('9 Ramadan 1448')).toBeOnTheScreen();
  });
});

describe('on the evening of day 29', () => {
  const EID_QUESTION = RAMADAN_SCENARIOS['ramadan-eid-question'];

  it('ends the month when tomorrow is Eid', async () => {
    await renderApp(EID_QUESTION);

    await pressControl("Yes, it's Eid");
    expect(screen.queryByText('Is tomorrow Eid?')).toBeNull();
    expect(screen.queryByText('Day 30')).toBeNull();

    await resumeApp('2027-03-09T09:00:00-05:00');
    expect(screen.getByText('1 Shawwal 1448')).toBeOnTheScreen();
  });

  it('does not ask again after a no', async () => {
    const services = await renderApp(EID_QUESTION);

    await pressControl('No, one more fast');
    await restartApp(services);

    expect(
      screen.getByRole('button', {name: /^Tomorrow Day 30/}),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Is tomorrow Eid?')).toBeNull();
  });

  it.each(['04:30', '09:00'])(
    'asks about today at %s if still unanswered',
    async time => {
      await renderApp({...EID_QUESTION, now: `2027-03-09T${time}:00-05:00`});

      expect(screen.getByText('Is today Eid?')).toBeOnTheScreen();
    },
  );
});
