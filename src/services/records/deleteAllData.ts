import {deleteAllRows} from '../db/queries/records';
import type {Services} from '../Services';

/** The records go last, so that a failure leaves the user in Settings, able to try again. */
export async function deleteAllData({
  database,
  flagStore,
  focusShield,
  notifier,
}: Services): Promise<void> {
  // A failed cancellation must not prevent the deletion. The next synchronization repeats it.
  await Promise.allSettled([focusShield.clear(), notifier.cancelAll()]);
  await flagStore.clear();
  await database.write(deleteAllRows);
}
