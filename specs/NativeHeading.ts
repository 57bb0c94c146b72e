import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type NativeHeadingReading = {
  /** Tilt-compensated, clockwise from magnetic north, in [0, 360). */
  magneticHeadingDegrees: number;
  /** True when the sensor reports low, unreliable or invalid accuracy. */
  isAccuracyLow: boolean;
};

export interface Spec extends TurboModule {
  /** False on a device without a magnetometer. */
  isAvailable(): Promise<boolean>;
  startUpdates(): void;
  stopUpdates(): void;
  readonly onReading: CodegenTypes.EventEmitter<NativeHeadingReading>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeHeading');
