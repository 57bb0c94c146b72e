import type {CompassReading} from '../../model/qibla/calibration';

export type ReadingListener = (reading: CompassReading) => void;

export interface Compass {
  /** False on a phone without a magnetometer. */
  isAvailable(): Promise<boolean>;
  /**
   * Starts the sensor, which calls `listener` many times a second, and returns the
   * function that stops it. Supports one listener at a time.
   */
  watchHeading(listener: ReadingListener): () => void;
}
