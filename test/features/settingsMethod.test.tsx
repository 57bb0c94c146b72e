import {fireEvent, screen} from '@testing-library/react-native';
import {SETTINGS_SCENARIOS} from '../../dev/scenarios/settings';
import {loadConfiguration} from '../../src/services/settings/loadConfiguration';
import {shiftAdjustment} from '../../src/services/settings/shiftAdjustment';
import {createTestServices} from '../createTestServices';
import {advanceTime, enterText, pressControl, renderApp} from '../renderApp';

describe('Calculation method', () => {
  beforeEach(() => renderApp(SETTINGS_SCENARIOS['settings-method']));

  it('lists all 36 methods, with the suggestion first', () => {
    const options = screen.getAllByRole('radio');

    expect(options).toHaveLength(36);
    expect(options[0]).toHaveAccessibleName(
      'North America (ISNA), Fajr 15° · Isha 15°',
    );
  });

  it('previews an Isha 90 minutes after Maghrib for Umm al-Qura', async () => {
    await pressControl(/^Umm al-Qura/, 'radio');

    expect(screen.getByLabelText('Maghrib 8:33 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Isha 10:03 PM')).toBeOnTheScreen();
  });

  it('saves custom angles typed with Arabic digits or a comma', async () => {
    await pressControl(/^Custom/, 'radio');
    await enterText('Fajr angle', '١٦٫٥');
    await enterText('Isha angle', '14,5°');
    await pressControl('Save');

    expect(
      screen.getByLabelText('Custom, Fajr 16.5° · Isha 14.5°'),
    ).toBeChecked();
  });

  it.each(['', '0', '45'])(
    'rejects the custom angle %j at its field',
    async text => {
      await pressControl(/^Custom/, 'radio');
      await enterText('Fajr angle', text);
      await pressControl('Save');

      expect(screen.getByRole('alert')).toHaveTextContent(
        'Enter an angle from 9 to 22.',
      );
    },
  );

  it('hides the high-latitude rule in Toronto', () => {
    expect(screen.queryByText('Short summer nights')).toBeNull();
  });
});

it('saves a high-latitude rule in London', async () => {
  await renderApp(SETTINGS_SCENARIOS['settings-method-high-latitude']);

  await pressControl("Short summer nights, Method's own rule");
  await pressControl(/^Twilight angle/, 'radio');

  expect(
    screen.getByLabelText('Short summer nights, Twilight angle'),
  ).toBeOnTheScreen();
});

describe('Adjust by minutes', () => {
  const scenario = SETTINGS_SCENARIOS['settings-adjustments'];

  it('counts each of several quick presses', async () => {
    await renderApp(scenario);
    const button = screen.getByLabelText('Increase Dhuhr');

    await fireEvent.press(button);
    await fireEvent.press(button);
    await fireEvent.press(button);
    await advanceTime();

    expect(screen.getByLabelText('Dhuhr 1:18 PM')).toBeOnTheScreen();
  });

  it('stops at 30 minutes', async () => {
    const services = await createTestServices(scenario);

    await shiftAdjustment(services, {prayer: 'fajr', deltaMinutes: -29});

    expect((await loadConfiguration(services)).settings.adjustments.fajr).toBe(
      -30,
    );
  });

  it('resets every prayer', async () => {
    await renderApp(scenario);

    await pressControl('Reset all');

    expect(screen.getAllByText('0 min')).toHaveLength(5);
  });
});
