import {screen} from '@testing-library/react-native';
import {SETTINGS_SCENARIOS} from '../../dev/scenarios/settings';
import {pickDateTime, pressControl, renderApp} from '../renderApp';

describe('editing an iqama', () => {
  beforeEach(() => renderApp(SETTINGS_SCENARIOS['settings-iqama']));

  it('shows a saved offset on Today', async () => {
    await pressControl(/^Dhuhr/);
    await pressControl('20 min', 'radio');
    await pressControl('Increase After the adhan');
    await pressControl('Save');
    await pressControl('Back');

    expect(screen.getByText('Iqama 1:36')).toBeOnTheScreen();
  });

  it("saves a fixed Jumu'ah time", async () => {
    await pressControl(/^Jumu'ah/);
    await pickDateTime(/^Iqama time/, '14:00');
    await pressControl('Save');

    expect(
      screen.getByLabelText("Jumu'ah, Fixed at 2:00 PM, 2:00 PM"),
    ).toBeOnTheScreen();
  });

  it("proposes the offset's time, rounded up, as the fixed time", async () => {
    await pressControl('Isha, 10 min after adhan, 10:19 PM');
    await pressControl('Fixed time', 'radio');

    expect(screen.getByLabelText('Iqama time, 10:20 PM')).toBeOnTheScreen();
  });

  it('removes an iqama', async () => {
    await pressControl(/^Asr/);
    await pressControl('None', 'radio');
    await pressControl('Save');

    expect(screen.getByLabelText('Asr, None')).toBeOnTheScreen();
  });

  it('explains a fixed Fajr time after sunrise before it is saved', async () => {
    await pressControl(/^Fajr/);
    await pressControl('Fixed time', 'radio');
    await pickDateTime(/^Iqama time/, '06:30');

    expect(
      screen.getByText(
        "The fixed time, 6:30 AM, is after this prayer's time has ended.",
      ),
    ).toBeOnTheScreen();
  });

  it('asks before an edit is discarded', async () => {
    await pressControl(/^Asr/);
    await pressControl('30 min', 'radio');
    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('says why a fixed time before the adhan fell back to the offset', async () => {
  await renderApp(SETTINGS_SCENARIOS['settings-iqama-fallback']);

  expect(
    screen.getByText('Dhuhr iqama moves to 1:43 PM on Mar 14'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(
      'The fixed time, 1:15 PM, is before the adhan at 1:28 PM.',
    ),
  ).toBeOnTheScreen();
});
