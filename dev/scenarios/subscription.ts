import type {Scenarios} from './scenario';

export const SUBSCRIPTION_SCENARIOS = {} satisfies Scenarios;
