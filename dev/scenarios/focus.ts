import type {Scenarios} from './scenario';

export const FOCUS_SCENARIOS = {} satisfies Scenarios;
