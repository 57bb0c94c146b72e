import {screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {QIBLA_SCENARIOS} from '../../dev/scenarios/qibla';
import {advanceTime, renderApp} from '../renderApp';

describe('acceptance check 11: Qibla calibration', () => {
  beforeEach(async () => {
    await renderApp(QIBLA_SCENARIOS['qibla-calibration']);
    await advanceTime(100);
  });

  it('shows the calibration banner with a figure-eight hint', () => {
    expect(
      screen.getByText('Your compass needs calibration'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/figure eight/)).toBeOnTheScreen();
  });

  it('keeps the Qibla marker distinct from the heading needle, 35° to its right', () => {
    const markerArm = screen.getByRole('img', {name: 'Qibla marker'}).parent;
    const [{rotate}] = getAnimatedStyle(markerArm).transform;

    expect(markerArm).not.toContainElement(
      screen.getByRole('img', {name: 'Heading needle'}),
    );
    expect(parseFloat(rotate)).toBeCloseTo(35, 0);
  });
});
