import {screen} from '@testing-library/react-native';
import {seedPremium} from '../../dev/scenarios/seeds';
import {TRAVEL_SCENARIOS} from '../../dev/scenarios/travel';
import {saveSettings} from '../../src/services/settings/saveSettings';
import {
  advanceTime,
  enterText,
  pickDateTime,
  pressControl,
  renderApp,
  restartApp,
} from '../renderApp';

async function renderFlightPane(scenario) {
  const services = await renderApp(scenario);
  await pressControl('Flight', 'radio');
  return services;
}

async function renderFilledForm() {
  const services = await renderFlightPane(TRAVEL_SCENARIOS['travel-flight']);
  await pressControl('Edit flight');
  return services;
}

async function chooseEndpoint(field, query, match) {
  await pressControl(field);
  await enterText('City or airport', query);
  await pressControl(match);
}

async function submitDeparture() {
  await pickDateTime(/^Departure date/, '2027-05-14');
  await pickDateTime(/^Departure time in London/, '14:00');
  await enterText('Duration', '٧:٠٠');
  await pressControl('Show prayers');
}

function listTexts(pattern) {
  return screen.queryAllByText(pattern).map(text => text.props.children);
}

function listPrayerNames() {
  return listTexts(/^(Fajr|Dhuhr|Jumu'ah|Asr|Maghrib|Isha)$/);
}

describe('form', () => {
  it('stores a flight that is shown offline after a restart', async () => {
    const services = await renderFlightPane(TRAVEL_SCENARIOS['travel-start']);
    await pressControl('Add flight');
    await chooseEndpoint(/^From/, 'lhr', /^London \(LHR\)/);
    await chooseEndpoint(/^To,/, 'dxb', /^Dubai \(DXB\)/);
    await submitDeparture();
    services.fakes.device.hasNetwork = false;

    await restartApp(services);
    await pressControl('Travel');
    await pressControl('Flight', 'radio');

    expect(screen.getByText('Dubai · 12:00 AM')).toBeOnTheScreen();
    expect(listPrayerNames()).toEqual(['Asr', 'Maghrib', 'Isha']);
  });

  it('works with bundled cities, no server and no saved location', async () => {
    await renderFlightPane({
      routes: [{name: 'Travel'}],
      async prepare(services) {
        await saveSettings(services, {onboarded: true});
        await seedPremium(services);
      },
    });
    await pressControl('Add flight');
    await chooseEndpoint(/^From/, 'london', 'London, United Kingdom');
    await chooseEndpoint(/^To,/, 'dubai', 'Dubai, United Arab Emirates');

    await submitDeparture();

    expect(listPrayerNames()).toEqual(['Asr', 'Maghrib', 'Isha']);
  });

  it('names each missing field', async () => {
    await renderFlightPane(TRAVEL_SCENARIOS['travel-start']);
    await pressControl('Add flight');

    await pressControl('Show prayers');

    expect(
      screen.getAllByRole('alert').map(alert => alert.props.children),
    ).toEqual([
      'Choose where the flight leaves from.',
      'Choose where the flight lands.',
      'Choose the departure time on your ticket.',
      'Enter hours and minutes, such as 7:30 or 45 min.',
    ]);
  });

  it.each([
    ['24:01', /up to 24 hours/],
    ['0', /^Enter hours and minutes/],
    ['7.30', /^Enter hours and minutes/],
  ])('rejects the duration "%s"', async (text, expected) => {
    await renderFilledForm();
    await enterText('Duration', text);

    await pressControl('Show prayers');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('accepts a duration of exactly 24 hours', async () => {
    await renderFilledForm();
    await enterText('Duration', '24h');

    await pressControl('Show prayers');

    expect(screen.getByText('Dubai · 5:00 PM')).toBeOnTheScreen();
  });

  it('rejects a departure more than a year away', async () => {
    await renderFilledForm();
    await pickDateTime(/^Departure date/, '2072-05-14');

    await pressControl('Show prayers');

    expect(screen.getByRole('alert')).toHaveTextContent(/within a year/);
  });

  it('rejects equal endpoints until one of them changes', async () => {
    await renderFilledForm();
    await chooseEndpoint(/^To,/, 'lhr', /^London \(LHR\)/);
    await pressControl('Show prayers');
    expect(screen.getByRole('alert')).toHaveTextContent(/other than the dep/);

    await chooseEndpoint(/^From/, 'dxb', /^Dubai \(DXB\)/);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the input when the save fails', async () => {
    const {fakes} = await renderFilledForm();
    fakes.sqlDriver.failurePattern = /^insert/;
    await enterText('Duration', '8');

    await pressControl('Show prayers');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('8');
  });

  it('asks before it discards a change', async () => {
    await renderFilledForm();
    await enterText('Duration', '8');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('schedule', () => {
  it('shows the elapsed time, the local time and the time in both cities', async () => {
    await renderFlightPane(TRAVEL_SCENARIOS['travel-flight']);

    // simulateFlight puts Asr at minute 109, in Central European Summer Time.
    expect(screen.getByText('1 h 49 min')).toBeOnTheScreen();
    expect(screen.getByText('About 4:49 PM local time')).toBeOnTheScreen();
    expect(
      screen.getByText('3:49 PM in London · 6:49 PM in Dubai'),
    ).toBeOnTheScreen();
  });

  it('gives the Qibla relative to an aircraft that passes north of Makkah', async () => {
    await renderFlightPane(TRAVEL_SCENARIOS['travel-flight']);

    expect(listTexts(/^Qibla /)).toEqual([
      'Qibla ahead, to the right',
      'Qibla ahead, to the right',
      'Qibla ahead, to the right',
    ]);
  });

  it('carries the estimate notice and one altitude note', async () => {
    await renderFlightPane(TRAVEL_SCENARIOS['travel-flight']);

    expect(screen.getByText(/sets later at altitude/)).toBeOnTheScreen();
    expect(
      screen.getByText('Estimates — check local guidance.'),
    ).toBeOnTheScreen();
  });

  it('opens on a flight in progress across the date line', async () => {
    await renderApp(TRAVEL_SCENARIOS['travel-flight-airborne']);

    expect(listPrayerNames()).toEqual([
      'Dhuhr',
      'Asr',
      'Maghrib',
      'Isha',
      'Fajr',
    ]);
    expect(screen.getByText('Los Angeles · 7:05 AM')).toBeOnTheScreen();
  });

  it('counts down to the next prayer only until landing', async () => {
    await renderApp(TRAVEL_SCENARIOS['travel-flight-airborne']);
    expect(listTexts(/^In \d/)).toHaveLength(1);

    jest.setSystemTime(new Date('2027-05-14T07:05:00-07:00'));
    await advanceTime(60_000);

    expect(listTexts(/^In \d/)).toHaveLength(0);
    expect(screen.getByRole('radio', {name: 'Flight'})).toBeChecked();
  });

  it.each([
    ['2027-05-14T10:14:00+10:00', '13 h 50 min'],
    ['2027-05-14T12:30:00+10:00', 'Lands in 11 h 35 min'],
    ['2027-05-14T07:05:00-07:00', '13 h 50 min'],
  ])('at %s labels the route "%s"', async (now, expectedText) => {
    await renderApp({...TRAVEL_SCENARIOS['travel-flight-airborne'], now});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says when no prayer begins during the flight', async () => {
    await renderFlightPane(TRAVEL_SCENARIOS['travel-flight-no-prayer']);

    expect(
      screen.getByText('No prayer begins during this flight'),
    ).toBeOnTheScreen();
  });

  it('removes the flight after a confirmation', async () => {
    await renderFlightPane(TRAVEL_SCENARIOS['travel-flight']);

    await pressControl('Remove flight');
    await pressControl('Remove');

    expect(screen.getByRole('button', {name: 'Add flight'})).toBeOnTheScreen();
  });
});
