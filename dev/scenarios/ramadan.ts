import type {Scenarios} from './scenario';

export const RAMADAN_SCENARIOS = {} satisfies Scenarios;
