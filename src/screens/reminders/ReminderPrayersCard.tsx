import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Card} from '../../components';
import {useReminderSetting} from '../../hooks/reminders/useReminderSetting';
import {useFormatter} from '../../hooks/useFormatter';
import {CHECK_IN_DELAY_MINUTES} from '../../model/reminders/checkIn';
import type {PrayerReminderKind} from '../../model/reminders/reminderEvent';
import {PrayerChips} from '../shared/PrayerChips';
import {ReminderSwitchRow} from './ReminderSwitchRow';

interface ReminderPrayersCardProps {
  kind: PrayerReminderKind;
}

export function ReminderPrayersCard({
  kind,
}: ReminderPrayersCardProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {isOn, prayers, togglePrayer} = useReminderSetting(kind);
  return (
    <Card padding="none" paddingVertical="xs">
      <Box paddingHorizontal="lg">
        <ReminderSwitchRow
          kind={kind}
          subtitle={t(`reminders.${kind}.description`, {
            duration: formatter.formatMinutes(CHECK_IN_DELAY_MINUTES),
          })}
        />
      </Box>
      {isOn && (
        <Box paddingHorizontal="md" paddingTop="xs" paddingBottom="sm">
          <PrayerChips
            selectedPrayers={prayers}
            accessibilityContext={t(`reminders.${kind}.name`)}
            onToggle={togglePrayer}
          />
        </Box>
      )}
    </Card>
  );
}
