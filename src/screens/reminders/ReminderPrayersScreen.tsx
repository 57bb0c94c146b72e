import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components';
import {PRAYER_REMINDER_KINDS} from '../../model/reminders/reminderEvent';
import {NotificationPermissionBanner} from './NotificationPermissionBanner';
import {ReminderPrayersCard} from './ReminderPrayersCard';
import {SchedulingBanners} from './SchedulingBanners';

export function ReminderPrayersScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('reminders.prayers.title')}>
      <NotificationPermissionBanner />
      {PRAYER_REMINDER_KINDS.map(kind => (
        <ReminderPrayersCard key={kind} kind={kind} />
      ))}
      <SchedulingBanners />
    </Screen>
  );
}
