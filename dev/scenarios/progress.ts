import type {Scenarios} from './scenario';

export const PROGRESS_SCENARIOS = {} satisfies Scenarios;
