import Bell from 'lucide-react-native/icons/bell';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfiguration} from '../../../hooks/useConfiguration';
import {
  FAST_REMINDER_KINDS,
  resolveFastReminder,
} from '../../../model/ramadan/fastReminder';
import type {RamadanPeriod} from '../../../model/ramadan/period';
import {NotificationPermissionBanner} from '../../reminders/NotificationPermissionBanner';
import {NoLocationCard} from '../../shared/NoLocationCard';
import {CoverageCard} from '../period/CoverageCard';
import {FastingTimetable} from './FastingTimetable';
import {FastReminderCard} from './FastReminderCard';

interface FastRemindersSectionProps {
  /** The current or next period. */
  period: RamadanPeriod;
}

export function FastRemindersSection({
  period,
}: FastRemindersSectionProps): ReactNode {
  const {t} = useTranslation();
  const {calculation, fastReminders} = useConfiguration();
  if (calculation === null) {
    return (
      <NoLocationCard
        skyPhase="dusk"
        title={t('ramadan.reminders.noLocation')}
      />
    );
  }
  return (
    <>
      <CoverageCard
        caption={t('ramadan.reminders.coverage')}
        icon={Bell}
        period={period}
      />
      <NotificationPermissionBanner />
      {FAST_REMINDER_KINDS.map(kind => (
        <FastReminderCard
          key={kind}
          setting={resolveFastReminder(kind, fastReminders)}
          period={period}
          calculation={calculation}
        />
      ))}
      <FastingTimetable period={period} calculation={calculation} />
    </>
  );
}
