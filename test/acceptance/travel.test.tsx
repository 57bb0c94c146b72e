import {screen} from '@testing-library/react-native';
import {TRAVEL_SCENARIOS} from '../../dev/scenarios/travel';
import {pressControl, renderApp, restartApp} from '../renderApp';

describe('acceptance check 10: offline travel', () => {
  it('shows "Needs a connection" and the cached list with its time', async () => {
    const services = await renderApp(TRAVEL_SCENARIOS['travel-start']);
    await pressControl('Near me');
    services.fakes.device.hasNetwork = false;
    jest.setSystemTime(new Date('2027-05-13T09:00:00-04:00'));
    await restartApp(services);

    await pressControl('Travel');

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(
      screen.getByText('Saved list: Toronto, May 12 at 2:33 PM'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Downtown Mosque')).toBeOnTheScreen();
  });

  it('shows "Needs a connection" and an empty state when nothing is cached', async () => {
    await renderApp(TRAVEL_SCENARIOS['travel-offline']);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByText(/^No mosques are saved yet/)).toBeOnTheScreen();
  });
});
