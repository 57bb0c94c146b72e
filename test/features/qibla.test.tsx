import {screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {QIBLA_SCENARIOS} from '../../dev/scenarios/qibla';
import * as compassDial from '../../src/screens/qibla/CompassDial';
import {READING_INTERVAL_MS} from '../fakes/FakeCompass';
import {advanceTime, pressControl, renderApp, setAppState} from '../renderApp';

const CALIBRATION_TITLE = 'Your compass needs calibration';

async function emitReading(compass, reading) {
  Object.assign(compass, reading);
  await advanceTime(READING_INTERVAL_MS);
}

async function renderCompass(reading = {}) {
  const {compass} = (await renderApp(QIBLA_SCENARIOS.qibla)).fakes;
  await emitReading(compass, reading);
  return compass;
}

function getMarkerAngle() {
  const markerArm = screen.getByLabelText('Qibla marker').parent;
  return parseFloat(getAnimatedStyle(markerArm).transform[0].rotate);
}

it('shows the bearing and distance from Toronto', async () => {
  await renderCompass();

  expect(screen.getByText('55° northeast')).toBeOnTheScreen();
  expect(screen.getByText('10,496 km')).toBeOnTheScreen();
});

it.each([
  [64.7, 'Facing the Qibla'],
  [55, 'Turn right 10°'],
  [110, 'Turn left 45°'],
])(
  'corrects magnetic heading %d° in Toronto and shows "%s"',
  async (magneticHeadingDegrees, expected) => {
    await renderCompass({magneticHeadingDegrees});

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('treats 359° to 1° as a 2° change, with no banner and no full spin', async () => {
  const compass = await renderCompass({magneticHeadingDegrees: 359});
  const initialAngle = getMarkerAngle();

  await emitReading(compass, {magneticHeadingDegrees: 1});
  await advanceTime(1500);

  expect(getMarkerAngle() - initialAngle).toBeCloseTo(-2, 1);
  expect(screen.queryByText(CALIBRATION_TITLE)).toBeNull();
});

it('shows the calibration banner after a jump, until readings are stable', async () => {
  const compass = await renderCompass({magneticHeadingDegrees: 30});

  await emitReading(compass, {magneticHeadingDegrees: 60});
  await advanceTime(2000);
  expect(screen.getByText(CALIBRATION_TITLE)).toBeOnTheScreen();

  await advanceTime(1100);
  expect(screen.queryByText(CALIBRATION_TITLE)).toBeNull();
});

it('updates the prompt without re-rendering the dial or its ancestors', async () => {
  const dialSpy = jest.spyOn(compassDial, 'CompassDial');
  const compass = await renderCompass({magneticHeadingDegrees: 30});
  expect(dialSpy).toHaveBeenCalled();
  dialSpy.mockClear();

  await emitReading(compass, {magneticHeadingDegrees: 40});

  expect(screen.getByText('Turn right 25°')).toBeOnTheScreen();
  expect(dialSpy).not.toHaveBeenCalled();
});

it.each(['Back', 'Toronto, change location'])(
  'stops the sensor after "%s" hides the screen',
  async name => {
    const compass = await renderCompass();

    await pressControl(name);

    expect(compass.listenerCount).toBe(0);
  },
);

it('runs the sensor only in the foreground', async () => {
  const compass = await renderCompass();

  await setAppState('background');
  expect(compass.listenerCount).toBe(0);

  await setAppState('active');
  expect(compass.listenerCount).toBe(1);
});

it.each([
  ['qibla-no-reading', 'Finding north'],
  ['qibla-unavailable', 'Compass unavailable'],
  ['qibla-makkah-centre', 'Where in Makkah are you?'],
  ['qibla-makkah-district', 'Where in Makkah are you?'],
  ['qibla-no-location', 'Set your location to find the Qibla'],
])('shows no marker in %s, and says "%s"', async (name, expected) => {
  await renderApp(QIBLA_SCENARIOS[name]);
  await advanceTime(READING_INTERVAL_MS);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Qibla marker')).toBeNull();
});

it('shows the true and magnetic bearings without a magnetometer', async () => {
  await renderApp(QIBLA_SCENARIOS['qibla-unavailable']);

  expect(screen.getByText('55° northeast')).toBeOnTheScreen();
  expect(screen.getByText(/the Qibla is at 65°/)).toBeOnTheScreen();
});
