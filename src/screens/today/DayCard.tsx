import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card} from '../../components';
import {useConfiguration} from '../../hooks/useConfiguration';
import {useDaySchedule} from '../../hooks/useDaySchedule';
import {
  findLog,
  type PrayerKey,
  type PrayerLog,
} from '../../model/logging/prayerLog';
import {calculateIqama, findNextPrayer, PRAYERS} from '../../model/schedule';
import type {TodayProps} from '../shared/todayProps';
import {DayPicker} from './DayPicker';
import {EstimateNotice} from './EstimateNotice';
import {PrayerRow} from './PrayerRow';

interface DayCardProps extends TodayProps {
  /** Undefined while loading. */
  logs: readonly PrayerLog[] | undefined;
  onLog: (key: PrayerKey) => void;
  onEdit: (key: PrayerKey) => void;
  onRemove: (key: PrayerKey) => void;
}

export function DayCard({
  calculation,
  now,
  today,
  logs,
  onLog,
  onEdit,
  onRemove,
}: DayCardProps): ReactNode {
  const {t} = useTranslation();
  const {iqamaOffsets} = useConfiguration();
  const [date, setDate] = useState(today);
  const schedule = useDaySchedule(date, calculation);
  const nextPrayer = findNextPrayer(now, calculation);
  const {timeZone} = calculation.location;
  return (
    <Card padding="xs">
      <DayPicker
        date={date}
        today={today}
        sunrise={schedule.times.sunrise}
        timeZone={timeZone}
        onChange={setDate}
      />
      {PRAYERS.map(prayer => {
        const key = {date, prayer};
        const log = findLog(logs ?? [], key);
        return (
          <PrayerRow
            key={prayer}
            occurrence={{...key, startsAt: schedule.times[prayer]}}
            iqamaAt={
              calculateIqama(date, prayer, iqamaOffsets, calculation)?.startsAt
            }
            timeZone={timeZone}
            log={log}
            isLoading={logs === undefined}
            isEstimated={schedule.estimates[prayer] !== null}
            isNext={nextPrayer.date === date && nextPrayer.prayer === prayer}
            hasStarted={schedule.times[prayer] <= now}
            onPress={() => (log ? onRemove(key) : onLog(key))}
            onLongPress={() => onEdit(key)}
          />
        );
      })}
      <EstimateNotice schedule={schedule} />
      {date !== today && (
        <Button
          label={t('today.backToToday')}
          variant="link"
          isCompact
          onPress={() => setDate(today)}
        />
      )}
    </Card>
  );
}
