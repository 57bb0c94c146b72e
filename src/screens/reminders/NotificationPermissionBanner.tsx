import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useNotificationPermission} from '../../hooks/reminders/useNotificationPermission';
import {useLinkOpener} from '../../hooks/useLinkOpener';

/** Renders only while notification permission is denied. */
export function NotificationPermissionBanner(): ReactNode {
  const {t} = useTranslation();
  const {permission} = useNotificationPermission();
  const {openAppSettings} = useLinkOpener();
  if (permission !== 'denied') {
    return null;
  }
  return (
    <Banner
      icon={BellOff}
      title={t('reminders.permission.title')}
      message={t('reminders.permission.message')}
      actions={[{label: t('common.openSettings'), onPress: openAppSettings}]}
    />
  );
}
