import {screen} from '@testing-library/react-native';
import {seedOnboardedUser} from '../../dev/scenarios/seeds';
import {advanceTime, pressControl, renderApp, restartApp} from '../renderApp';

describe('acceptance check 2: Today with nothing logged', () => {
  it('shows all five prayers as "Not logged"', async () => {
    await renderApp({prepare: seedOnboardedUser});

    expect(screen.getAllByText('Not logged')).toHaveLength(5);
  });
});

describe('acceptance check 3: first log', () => {
  it('shows Fajr as Prayed after a tap', async () => {
    await renderApp({prepare: seedOnboardedUser});

    await pressControl('Fajr, Not logged, 4:20 AM');

    expect(
      screen.getByRole('button', {name: /^Fajr, Prayed/}),
    ).toBeOnTheScreen();
  });

  it('keeps the log after a restart', async () => {
    const services = await renderApp({prepare: seedOnboardedUser});
    await pressControl(/^Fajr/);

    await restartApp(services);

    expect(
      screen.getByRole('button', {name: /^Fajr, Prayed/}),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 4: next prayer after Isha', () => {
  beforeEach(() =>
    renderApp({now: '2027-05-12T23:00:00-04:00', prepare: seedOnboardedUser}),
  );

  it("shows tomorrow's Fajr", () => {
    expect(screen.getByRole('heading', {name: 'Fajr'})).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow at 4:18 AM')).toBeOnTheScreen();
  });

  it('counts down to it by the second', async () => {
    expect(screen.getByRole('timer')).toHaveTextContent('5:18:00');

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('5:17:59');
  });
});
