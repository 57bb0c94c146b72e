import type {PositionResult} from '../../model/location/position';

export interface LocationProvider {
  /** Asks for permission when needed, then takes one fix. */
  getPosition(): Promise<PositionResult>;
}
