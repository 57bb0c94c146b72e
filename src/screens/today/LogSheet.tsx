import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {useLastPresentValue} from '../../hooks/useLastPresentValue';
import {
  getDefaultTiming,
  type LogDetails,
  type PrayerKey,
  type PrayerLog,
} from '../../model/logging/prayerLog';
import {
  calculateDaySchedule,
  type CalculationSettings,
  getPrayerEnd,
} from '../../model/schedule';
import {PRAYER_ICONS} from '../shared/prayerIcons';
import {LogForm} from './LogForm';
import {OtherScriptName} from './OtherScriptName';

interface LogSheetProps {
  /** Null hides the sheet. */
  prayerKey: PrayerKey | null;
  log: PrayerLog | undefined;
  calculation: CalculationSettings;
  now: Date;
  onSave: (key: PrayerKey, details: LogDetails) => void;
  onRemove: (key: PrayerKey) => void;
  onClose: () => void;
}

export function LogSheet({
  prayerKey,
  log,
  calculation,
  now,
  onSave,
  onRemove,
  onClose,
}: LogSheetProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const key = useLastPresentValue(prayerKey);
  if (key === null) {
    return null;
  }
  const {date, prayer} = key;
  const {timeZone} = calculation.location;
  return (
    <BottomSheet
      isVisible={prayerKey !== null}
      icon={PRAYER_ICONS[prayer]}
      title={formatter.formatPrayerName(prayer, date)}
      titleAccessory={
        <OtherScriptName
          prayer={prayer}
          date={date}
          variant="heading"
          color="textMuted"
        />
      }
      subtitle={t('today.log.period', {
        date: formatter.formatDate(date),
        start: formatter.formatTime(
          calculateDaySchedule(date, calculation).times[prayer],
          timeZone,
        ),
        end: formatter.formatTime(
          getPrayerEnd(date, prayer, calculation),
          timeZone,
        ),
      })}
      onClose={onClose}>
      <LogForm
        initialDetails={
          log ?? {timing: getDefaultTiming(key, now, calculation), note: null}
        }
        onSave={details => onSave(key, details)}
        onRemove={log && (() => onRemove(key))}
      />
    </BottomSheet>
  );
}
