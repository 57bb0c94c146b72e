import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import type {NotificationPermission} from '../../services/notifications/Notifier';
import {showToast} from '../../stores/toastStore';
import {DEVICE_QUERY_KEY} from '../queryClient';
import {useWrite} from '../useWrite';

const PERMISSION_QUERY_KEY = [DEVICE_QUERY_KEY, 'notificationPermission'];

interface NotificationPermissionState {
  /** Undefined while loading. */
  permission: NotificationPermission | undefined;
  /** Prompts if the system allows it, and resolves to whether reminders can be shown. */
  ensurePermission: () => Promise<boolean>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const {t} = useTranslation();
  const {notifier} = useServices();
  const queryClient = useQueryClient();
  const {data: permission} = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.getPermission(),
  });
  const request = useWrite(async () => {
    const result = await notifier.requestPermission();
    // Android's prompt causes a foreground refetch, whose older result must not win.
    await queryClient.cancelQueries({queryKey: PERMISSION_QUERY_KEY});
    queryClient.setQueryData(PERMISSION_QUERY_KEY, result);
    if (permission === 'denied' && result === 'denied') {
      // Nothing else on the screen changes in response to this press.
      showToast({message: t('reminders.permission.required'), tone: 'error'});
    }
    return result === 'granted';
  });
  return {
    permission,
    // `useWrite` has already shown the failure.
    ensurePermission: () => request.mutateAsync().catch(() => false),
  };
}
