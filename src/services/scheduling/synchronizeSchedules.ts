import {synchronizeFocus} from '../focus/synchronizeFocus';
import {synchronizeReminders} from '../notifications/synchronizeReminders';
import {createSerialQueue} from '../serialQueue';
import type {Services} from '../Services';
import {loadConfiguration} from '../settings/loadConfiguration';
import {applyTimeout} from '../timeout';

export interface SynchronizationResult {
  hasFocusFailed: boolean;
  haveRemindersFailed: boolean;
}

/** A native call that never settles must not block every later synchronization. */
const PART_TIMEOUT_MS = 60_000;

const enqueueTask = createSerialQueue();

/**
 * Brings the system's reminders and Focus windows in line with the database. Calls run
 * one at a time and are idempotent. A failure of one part does not stop the other.
 */
export function synchronizeSchedules(
  services: Services,
): Promise<SynchronizationResult> {
  return enqueueTask(async () => {
    const configurationPromise = loadConfiguration(services);

    async function tryPart(
      synchronizePart: typeof synchronizeFocus,
    ): Promise<boolean> {
      try {
        await applyTimeout(
          synchronizePart(services, await configurationPromise),
          PART_TIMEOUT_MS,
        );
        return true;
      } catch {
        return false;
      }
    }

    const [isFocusCurrent, areRemindersCurrent] = await Promise.all([
      tryPart(synchronizeFocus),
      tryPart(synchronizeReminders),
    ]);
    return {
      hasFocusFailed: !isFocusCurrent,
      haveRemindersFailed: !areRemindersCurrent,
    };
  });
}
