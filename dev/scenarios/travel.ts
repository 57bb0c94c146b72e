import type {Scenarios} from './scenario';

export const TRAVEL_SCENARIOS = {} satisfies Scenarios;
