import {countMinutesBetween} from '../../model/calendar/duration';
import {getFocusState} from '../../model/focus';
import type {Configuration} from '../../model/settings/configuration';
import {listEndedWindows} from '../db/queries/focus';
import type {Services} from '../Services';
import {checkFocusAccess} from './focusOperations';
import type {FocusShield, ShieldPlan} from './FocusShield';
import {createShieldPlan} from './shieldPlan';

interface Registration {
  serializedPlan: string;
  registeredAt: Date;
}

/** The system does not report a lost plan, so an unchanged one is registered again at this age. */
const REGISTRATION_LIFETIME_MINUTES = 15;

/** In memory only, so that every new process registers its plan. */
const lastRegistrations = new WeakMap<FocusShield, Registration>();

/** Returns null when there is nothing to shield. */
async function loadShieldPlan(
  services: Services,
  configuration: Configuration,
): Promise<ShieldPlan | null> {
  const {focusConfig, calculation} = configuration;
  if (focusConfig.appSelectionToken === '' || calculation === null) {
    return null;
  }
  // Access is checked while Focus is off too, because its loss voids the selection.
  const [access, endedWindows] = await Promise.all([
    checkFocusAccess(services),
    services.database.read(listEndedWindows),
  ]);
  const {intervals} = getFocusState(services.clock.getNow(), {
    ...configuration,
    access,
    endedWindows,
    hasFailed: false,
  });
  return intervals.length === 0
    ? null
    : createShieldPlan(intervals, calculation.location.timeZone, configuration);
}

async function registerPlan(
  {focusShield, clock}: Services,
  plan: ShieldPlan,
): Promise<void> {
  const now = clock.getNow();
  const serializedPlan = JSON.stringify(plan);
  const registration = lastRegistrations.get(focusShield);
  const isRegistered =
    registration?.serializedPlan === serializedPlan &&
    Math.abs(countMinutesBetween(registration.registeredAt, now)) <
      REGISTRATION_LIFETIME_MINUTES;
  if (!isRegistered) {
    await focusShield.schedule(plan);
    lastRegistrations.set(focusShield, {serializedPlan, registeredAt: now});
  }
}

function clearPlan({focusShield}: Services): Promise<void> {
  lastRegistrations.delete(focusShield);
  return focusShield.clear();
}

/**
 * Brings the system's plan in line with `configuration`. Any failure lifts the shield before
 * it is rethrown, because the previous plan may hold a window that no longer applies.
 */
export async function synchronizeFocus(
  services: Services,
  configuration: Configuration,
): Promise<void> {
  try {
    const plan = await loadShieldPlan(services, configuration);
    await (plan ? registerPlan(services, plan) : clearPlan(services));
  } catch (error) {
    await clearPlan(services);
    throw error;
  }
}
