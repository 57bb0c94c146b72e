import type {Scenarios} from './scenario';

export const REMINDERS_SCENARIOS = {} satisfies Scenarios;
