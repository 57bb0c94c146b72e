import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Section} from '../../components';
import {useSendTestReminder} from '../../hooks/reminders/useSendTestReminder';
import {useConfiguration} from '../../hooks/useConfiguration';
import {PRAYER_REMINDER_KINDS} from '../../model/reminders/reminderEvent';
import {PRAYERS} from '../../model/schedule';
import {NotificationPermissionBanner} from './NotificationPermissionBanner';
import {ReminderSwitchRow} from './ReminderSwitchRow';
import {SchedulingBanners} from './SchedulingBanners';

export function ReminderSettingsSection(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {settings, calculation} = useConfiguration();
  const sendTestReminder = useSendTestReminder();
  const isEveryPrayerSelected = PRAYER_REMINDER_KINDS.every(
    kind => settings[`${kind}Prayers`].length === PRAYERS.length,
  );
  return (
    <Section
      title={t('reminders.title')}
      footnote={calculation ? undefined : t('reminders.noLocation')}>
      <NotificationPermissionBanner />
      <ListGroup>
        {PRAYER_REMINDER_KINDS.map(kind => (
          <ReminderSwitchRow key={kind} kind={kind} />
        ))}
        <ListRow
          icon={ListChecks}
          title={t('reminders.prayers.title')}
          value={t(
            `reminders.prayers.${isEveryPrayerSelected ? 'all' : 'custom'}`,
          )}
          onPress={() => navigation.navigate('ReminderPrayers')}
        />
        <ListRow
          icon={BellRing}
          title={t('reminders.test.send')}
          trailing={null}
          onPress={sendTestReminder}
        />
      </ListGroup>
      <SchedulingBanners />
    </Section>
  );
}
