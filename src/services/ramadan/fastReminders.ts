import {
  type FastReminderKind,
  MAX_FAST_REMINDER_OFFSET_MINUTES,
  resolveFastReminder,
} from '../../model/ramadan/fastReminder';
import {clamp} from '../../model/schedule/numeric';
import {listFastReminders, upsertFastReminder} from '../db/queries/ramadan';
import type {Services} from '../Services';

export interface FastReminderChange {
  kind: FastReminderKind;
  enabled?: boolean;
  /** Added to the stored offset, so that queued changes accumulate. */
  offsetDeltaMinutes?: number;
}

export function changeFastReminder(
  {database}: Services,
  {kind, enabled, offsetDeltaMinutes = 0}: FastReminderChange,
): Promise<void> {
  return database.write(async connection => {
    const stored = resolveFastReminder(
      kind,
      await listFastReminders(connection),
    );
    await upsertFastReminder(connection, {
      kind,
      enabled: enabled ?? stored.enabled,
      offsetMin: clamp(
        stored.offsetMin + offsetDeltaMinutes,
        0,
        MAX_FAST_REMINDER_OFFSET_MINUTES,
      ),
    });
  });
}
