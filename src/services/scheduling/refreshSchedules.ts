import {refreshEntitlement} from '../billing/refreshEntitlement';
import type {Services} from '../Services';
import {
  type SynchronizationResult,
  synchronizeSchedules,
} from './synchronizeSchedules';

/** Runs on launch, on foreground and in background fetch. Never rejects. */
export async function refreshSchedules(
  services: Services,
): Promise<SynchronizationResult> {
  // The entitlement decides what is scheduled. If its refresh fails, the cached one applies.
  await Promise.allSettled([refreshEntitlement(services)]);
  return synchronizeSchedules(services);
}
