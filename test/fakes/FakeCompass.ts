import type {CompassReading} from '../../src/model/qibla/calibration';
import type {
  Compass,
  ReadingListener,
} from '../../src/services/compass/Compass';

export const READING_INTERVAL_MS = 50;

/** Emits readings at the rate of the Android sensor. Change a field to change what it reports. */
export class FakeCompass implements Compass {
  hasMagnetometer = true;
  magneticHeadingDegrees = 30;
  isAccuracyLow = false;
  listenerCount = 0;

  getReading(): CompassReading {
    const {magneticHeadingDegrees, isAccuracyLow} = this;
    return {magneticHeadingDegrees, isAccuracyLow};
  }

  async isAvailable(): Promise<boolean> {
    return this.hasMagnetometer;
  }

  watchHeading(listener: ReadingListener): () => void {
    const timer = setInterval(
      () => listener(this.getReading()),
      READING_INTERVAL_MS,
    );
    this.listenerCount++;
    return () => {
      clearInterval(timer);
      this.listenerCount--;
    };
  }
}
