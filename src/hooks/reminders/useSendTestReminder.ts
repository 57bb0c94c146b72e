import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {sendTestReminder} from '../../services/notifications/adHocReminders';
import {showToast} from '../../stores/toastStore';
import {useConfiguration} from '../useConfiguration';
import {useNotificationPermission} from './useNotificationPermission';

export function useSendTestReminder(): () => Promise<void> {
  const {t} = useTranslation();
  const services = useServices();
  const {language} = useConfiguration();
  const {ensurePermission} = useNotificationPermission();
  return async () => {
    if (!(await ensurePermission())) {
      return;
    }
    try {
      await sendTestReminder(services, language);
      showToast({message: t('reminders.test.sent'), tone: 'success'});
    } catch {
      showToast({message: t('reminders.test.failed'), tone: 'error'});
    }
  };
}
