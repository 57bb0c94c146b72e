import Sunset from 'lucide-react-native/icons/sunset';
import Utensils from 'lucide-react-native/icons/utensils';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, StepperRow, SwitchRow} from '../../../components';
import {useChangeFastReminder} from '../../../hooks/ramadan/useChangeFastReminder';
import {useNotificationPermission} from '../../../hooks/reminders/useNotificationPermission';
import {useFormatter} from '../../../hooks/useFormatter';
import {useNow} from '../../../hooks/useNow';
import {getLocalDate} from '../../../model/calendar/timeZone';
import {findNextFastReminderTime} from '../../../model/ramadan/fastingDay';
import {
  type FastReminderSetting,
  MAX_FAST_REMINDER_OFFSET_MINUTES,
} from '../../../model/ramadan/fastReminder';
import type {RamadanPeriod} from '../../../model/ramadan/period';
import type {CalculationSettings} from '../../../model/schedule';

interface FastReminderCardProps {
  setting: FastReminderSetting;
  period: RamadanPeriod;
  calculation: CalculationSettings;
}

const REMINDER_ICONS = {suhoor: Utensils, iftar: Sunset};
const OFFSET_STEP_MINUTES = 5;

export function FastReminderCard({
  setting,
  period,
  calculation,
}: FastReminderCardProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const change = useChangeFastReminder();
  const {permission, ensurePermission} = useNotificationPermission();
  const {kind, offsetMin} = setting;
  const {timeZone} = calculation.location;
  const isOn = setting.enabled && permission === 'granted';
  const nextTime =
    isOn && findNextFastReminderTime(setting, now, period, calculation);

  async function setEnabled(enabled: boolean): Promise<void> {
    if (!enabled || (await ensurePermission())) {
      change.mutate({kind, enabled});
    }
  }

  return (
    <ListGroup>
      <SwitchRow
        icon={REMINDER_ICONS[kind]}
        title={t(`ramadan.reminders.${kind}.title`)}
        subtitle={
          nextTime
            ? t('ramadan.reminders.next', {
                date: formatter.formatDate(getLocalDate(nextTime, timeZone)),
                time: formatter.formatTime(nextTime, timeZone),
              })
            : t(`ramadan.reminders.${kind}.description`)
        }
        isOn={isOn}
        onChange={setEnabled}
      />
      <StepperRow
        title={t(`ramadan.reminders.${kind}.offset`)}
        value={offsetMin}
        valueLabel={
          offsetMin === 0
            ? t('ramadan.reminders.noOffset')
            : formatter.formatMinutes(offsetMin)
        }
        minimum={0}
        maximum={MAX_FAST_REMINDER_OFFSET_MINUTES}
        step={OFFSET_STEP_MINUTES}
        onChange={minutes =>
          change.mutate({kind, offsetDeltaMinutes: minutes - offsetMin})
        }
      />
    </ListGroup>
  );
}
