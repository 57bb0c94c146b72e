import {
  changeFastReminder,
  type FastReminderChange,
} from '../../services/ramadan/fastReminders';
import {useWrite, type Write} from '../useWrite';

export function useChangeFastReminder(): Write<FastReminderChange> {
  return useWrite(changeFastReminder);
}
