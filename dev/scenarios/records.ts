import type {Scenarios} from './scenario';

export const RECORDS_SCENARIOS = {} satisfies Scenarios;
