import {FOCUS_SCENARIOS} from './focus';
import {ONBOARDING_SCENARIOS} from './onboarding';
import {PROGRESS_SCENARIOS} from './progress';
import {QIBLA_SCENARIOS} from './qibla';
import {RAMADAN_SCENARIOS} from './ramadan';
import {RECORDS_SCENARIOS} from './records';
import {REMINDERS_SCENARIOS} from './reminders';
import type {Scenarios} from './scenario';
import {SETTINGS_SCENARIOS} from './settings';
import {SUBSCRIPTION_SCENARIOS} from './subscription';
import {TODAY_SCENARIOS} from './today';
import {TRAVEL_SCENARIOS} from './travel';

export const SCENARIOS: Scenarios = {
  ...ONBOARDING_SCENARIOS,
  ...TODAY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...FOCUS_SCENARIOS,
  ...REMINDERS_SCENARIOS,
  ...PROGRESS_SCENARIOS,
  ...QIBLA_SCENARIOS,
  ...RAMADAN_SCENARIOS,
  ...TRAVEL_SCENARIOS,
  ...SUBSCRIPTION_SCENARIOS,
  ...RECORDS_SCENARIOS,
};
