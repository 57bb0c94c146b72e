import {screen} from '@testing-library/react-native';
import {seedOnboardedUser} from '../../dev/scenarios/seeds';
import {pressControl, renderApp, restartApp} from '../renderApp';

describe('acceptance check 1: fresh install, location set', () => {
  it('shows only the "Log your first prayer" card, with no numbers', async () => {
    await renderApp({prepare: seedOnboardedUser});

    await pressControl('Progress', 'tab');

    expect(
      screen.getAllByRole('heading').map(heading => heading.props.children),
    ).toEqual(['Progress', 'Log your first prayer']);
    expect(screen.queryByText(/\d/)).toBeNull();
  });
});

describe('acceptance check 3: first log', () => {
  it('shows a streak of 0 and the log on Progress, after a restart', async () => {
    const services = await renderApp({prepare: seedOnboardedUser});
    await pressControl(/^Fajr/);
    await restartApp(services);

    await pressControl('Progress', 'tab');

    expect(screen.getByText('Current streak · 0 days')).toBeOnTheScreen();
    expect(screen.getByText('1 prayer logged today')).toBeOnTheScreen();
  });
});
