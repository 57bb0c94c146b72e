import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {PRAYER_REMINDER_KINDS} from '../../model/reminders/reminderEvent';
import {showToast} from '../../stores/toastStore';
import {DEVICE_QUERY_KEY} from '../queryClient';
import {useConfiguration} from '../useConfiguration';
import {useNotificationPermission} from './useNotificationPermission';

interface ExactAlarmOffer {
  /** True while a reminder is on and Android withholds exact-alarm access. */
  isNeeded: boolean;
  openSystemSettings: () => void;
}

export function useExactAlarmOffer(): ExactAlarmOffer {
  const {t} = useTranslation();
  const {notifier} = useServices();
  const {settings, fastReminders, readingBlocks} = useConfiguration();
  const {permission} = useNotificationPermission();
  const {data: hasAccess} = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'exactAlarmAccess'],
    queryFn: () => notifier.hasExactAlarmAccess(),
  });
  const isAnyEnabled =
    PRAYER_REMINDER_KINDS.some(kind => settings[`${kind}Enabled`]) ||
    fastReminders.some(({enabled}) => enabled) ||
    readingBlocks.length > 0;
  return {
    isNeeded: isAnyEnabled && permission === 'granted' && hasAccess === false,
    openSystemSettings: () =>
      notifier
        .openExactAlarmSettings()
        .catch(() =>
          showToast({message: t('common.linkFailed'), tone: 'error'}),
        ),
  };
}
