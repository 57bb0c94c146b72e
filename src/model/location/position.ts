import type {Coordinates} from '../schedule';

export type PositionFailure = 'denied' | 'unavailable' | 'timeout';

export type PositionResult =
  {status: 'found'; coordinates: Coordinates} | {status: PositionFailure};
