import {screen} from '@testing-library/react-native';
import {SETTINGS_SCENARIOS} from '../../dev/scenarios/settings';
import {pressControl, renderApp} from '../renderApp';

describe('the timetable of Toronto', () => {
  beforeEach(() => renderApp(SETTINGS_SCENARIOS['settings-timetable']));

  it('marks today and gives its Hijri date and times', () => {
    expect(
      screen.getByLabelText(
        /^Today, Wednesday, May 12, 5 Dhul Hijjah 1448, Fajr 4:20 AM, .* Isha 10:09 PM$/,
      ),
    ).toBeOnTheScreen();
  });

  it('lists every day of the next month', async () => {
    await pressControl('Next month');

    expect(screen.getAllByLabelText(/day, Jun \d+,/)).toHaveLength(30);
    expect(
      screen.getByText('Dhul Hijjah 1448 – Muharram 1449'),
    ).toBeOnTheScreen();
  });

  it('returns to the current month', async () => {
    await pressControl('Previous month');
    expect(screen.getByText('April 2027')).toBeOnTheScreen();

    await pressControl('Today');

    expect(screen.getByText('May 2027')).toBeOnTheScreen();
  });
});

it('explains the estimates under the midnight sun', async () => {
  await renderApp(SETTINGS_SCENARIOS['settings-timetable-estimates']);

  await pressControl('* Estimated times. Why?');

  expect(screen.getByText(/from the nearest latitude/)).toBeOnTheScreen();
});
