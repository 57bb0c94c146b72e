import NativeHeading from '../../../specs/NativeHeading';
import {nativeCompass} from './nativeCompass';

jest.mock('../../../specs/NativeHeading', () => ({
  onReading: jest.fn(),
  startUpdates: jest.fn(),
  stopUpdates: jest.fn(),
}));

it('runs the sensor and its subscription until the caller stops them', () => {
  const subscription = {remove: jest.fn()};
  NativeHeading.onReading.mockReturnValue(subscription);

  const stopWatching = nativeCompass.watchHeading(() => {});
  expect(NativeHeading.startUpdates).toHaveBeenCalledTimes(1);
  expect(NativeHeading.stopUpdates).not.toHaveBeenCalled();

  stopWatching();
  expect(NativeHeading.stopUpdates).toHaveBeenCalledTimes(1);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
