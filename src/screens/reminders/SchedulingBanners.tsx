import {useNavigation} from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useExactAlarmOffer} from '../../hooks/reminders/useExactAlarmOffer';
import {useReminderSetting} from '../../hooks/reminders/useReminderSetting';
import {useConfiguration} from '../../hooks/useConfiguration';
import {useSynchronizeSchedules} from '../../hooks/useSynchronizeSchedules';
import {useSynchronizationStore} from '../../stores/synchronizationStore';

/** Each reason why a reminder that is on would be late or absent. */
export function SchedulingBanners(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {iqamaOffsets} = useConfiguration();
  const iqamaSetting = useReminderSetting('iqama');
  const exactAlarmOffer = useExactAlarmOffer();
  const synchronizeSchedules = useSynchronizeSchedules();
  const hasFailed = useSynchronizationStore(state => state.haveRemindersFailed);
  return (
    <>
      {hasFailed && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('reminders.failure.title')}
          message={t('reminders.failure.message')}
          actions={[{label: t('common.retry'), onPress: synchronizeSchedules}]}
        />
      )}
      {iqamaSetting.isOn && iqamaOffsets.length === 0 && (
        <Banner
          icon={Clock}
          title={t('reminders.noIqama.title')}
          message={t('reminders.noIqama.message')}
          actions={[
            {
              label: t('reminders.noIqama.action'),
              onPress: () => navigation.navigate('IqamaSettings'),
            },
          ]}
        />
      )}
      {exactAlarmOffer.isNeeded && (
        <Banner
          icon={AlarmClock}
          title={t('reminders.exactAlarm.title')}
          message={t('reminders.exactAlarm.message')}
          actions={[
            {
              label: t('reminders.exactAlarm.action'),
              onPress: exactAlarmOffer.openSystemSettings,
            },
          ]}
        />
      )}
    </>
  );
}
