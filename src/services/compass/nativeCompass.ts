import NativeHeading from '../../../specs/NativeHeading';
import type {Compass} from './Compass';

export const nativeCompass: Compass = {
  isAvailable: () => NativeHeading.isAvailable(),
  watchHeading(listener) {
    const subscription = NativeHeading.onReading(listener);
    NativeHeading.startUpdates();
    return () => {
      NativeHeading.stopUpdates();
      subscription.remove();
    };
  },
};
