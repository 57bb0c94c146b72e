import {synchronizeFocus} from '../focus/synchronizeFocus';
import {synchronizeReminders} from '../notifications/synchronizeReminders';
import {createSerialQueue} from '../serialQueue';
import type {Services} from '../Services';
import {loadConfiguration} from '../settings/loadConfiguration';

export interface SynchronizationResult {
  hasFocusFailed: boolean;
  haveRemindersFailed: boolean;
}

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
    const [focus, reminders] = await Promise.allSettled([
      configurationPromise.then(configuration =>
        synchronizeFocus(services, configuration),
      ),
      configurationPromise.then(configuration =>
        synchronizeReminders(services, configuration),
      ),
    ]);
    return {
      hasFocusFailed: focus.status === 'rejected',
      haveRemindersFailed: reminders.status === 'rejected',
    };
  });
}
