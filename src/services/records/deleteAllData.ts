import {deleteAllRows} from '../db/queries/records';
import {synchronizeSchedules} from '../scheduling/synchronizeSchedules';
import type {Services} from '../Services';

export async function deleteAllData(services: Services): Promise<void> {
  // The flags go first, so that a failure leaves the user in Settings, able to try again.
  await services.flagStore.clear();
  await services.database.write(deleteAllRows);
  await synchronizeSchedules(services);
  // Synchronization leaves the reminders that are already displayed.
  await services.notifier.cancelAll();
}
