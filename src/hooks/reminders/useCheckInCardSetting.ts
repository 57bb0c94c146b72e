import {useConfiguration} from '../useConfiguration';
import {useFlag} from '../useFlag';
import {useNotificationPermission} from './useNotificationPermission';

interface CheckInCardSetting {
  isOn: boolean;
  /** True without notification permission, which keeps the check-in toggle off. */
  hasOwnSwitch: boolean;
  setIsOn: (isOn: boolean) => void;
}

/** The card follows the check-in toggle. It needs no permission, so without one it is on by default. */
export function useCheckInCardSetting(): CheckInCardSetting {
  const {settings} = useConfiguration();
  const {permission} = useNotificationPermission();
  const flag = useFlag('reminders.isCheckInCardOn');
  const hasOwnSwitch = permission !== undefined && permission !== 'granted';
  return {
    isOn: hasOwnSwitch
      ? flag.value === null || flag.value === 'true'
      : settings.checkInEnabled,
    hasOwnSwitch,
    setIsOn: isOn => flag.setValue(String(isOn)),
  };
}
