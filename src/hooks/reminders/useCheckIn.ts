import type {PrayerKey} from '../../model/logging/prayerLog';
import {
  findDueCheckIn,
  type ReminderInputs,
} from '../../model/reminders/checkIn';
import type {CheckInEvent} from '../../model/reminders/reminderEvent';
import {listSnoozes} from '../../services/db/queries/checkInSnoozes';
import {snoozeCheckIn} from '../../services/notifications/snoozeCheckIn';
import {useConfiguration} from '../useConfiguration';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useWrite, type Write} from '../useWrite';
import {useReminderSetting} from './useReminderSetting';

/** The check-in that Today shows. Null when there is none, and while loading. */
export function useDueCheckIn(
  inputs: Omit<ReminderInputs, 'configuration' | 'snoozes'>,
): CheckInEvent | null {
  const configuration = useConfiguration();
  const {isOn} = useReminderSetting('checkIn');
  const snoozes = useDatabaseQuery(['checkInSnoozes'], listSnoozes);
  return isOn && snoozes
    ? findDueCheckIn({...inputs, configuration, snoozes})
    : null;
}

export function useSnoozeCheckIn(): Write<PrayerKey> {
  return useWrite(snoozeCheckIn);
}
