import type {PrayerReminderKind} from '../../model/reminders/reminderEvent';
import type {Prayer} from '../../model/schedule';
import {toggleReminderPrayer} from '../../services/notifications/toggleReminderPrayer';
import {useSaveSettings} from '../settings/useSaveSettings';
import {useConfiguration} from '../useConfiguration';
import {useWrite} from '../useWrite';
import {useNotificationPermission} from './useNotificationPermission';

interface ReminderSetting {
  /** False without permission. The stored choice applies again once it is granted. */
  isOn: boolean;
  prayers: readonly Prayer[];
  setIsOn: (isOn: boolean) => Promise<void>;
  togglePrayer: (prayer: Prayer) => void;
}

export function useReminderSetting(kind: PrayerReminderKind): ReminderSetting {
  const {settings} = useConfiguration();
  const {permission, ensurePermission} = useNotificationPermission();
  const settingsWrite = useSaveSettings();
  const prayerWrite = useWrite((services, prayer: Prayer) =>
    toggleReminderPrayer(services, kind, prayer),
  );

  async function setIsOn(isOn: boolean): Promise<void> {
    if (isOn && !(await ensurePermission())) {
      return;
    }
    settingsWrite.mutate({[`${kind}Enabled`]: isOn});
  }

  return {
    isOn: permission === 'granted' && settings[`${kind}Enabled`],
    prayers: settings[`${kind}Prayers`],
    setIsOn,
    togglePrayer: prayerWrite.mutate,
  };
}
