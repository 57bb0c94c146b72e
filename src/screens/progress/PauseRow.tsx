import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import type {Formatter} from '../../i18n/formatter';
import {type LocalDate, splitLocalDate} from '../../model/calendar/localDate';
import {countPausedDays} from '../../model/progress/pauseRules';
import type {TrackingPause} from '../../model/progress/trackingPause';

interface PauseRowProps {
  pause: TrackingPause;
  today: LocalDate;
  onPress: () => void;
}

export function PauseRow({pause, today, onPress}: PauseRowProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <ListGroup>
      <ListRow
        icon={CalendarRange}
        title={describeDates(pause, today, formatter)}
        subtitle={t('progress.days', {count: countPausedDays(pause, today)})}
        onPress={onPress}
      />
    </ListGroup>
  );
}

function describeDates(
  {startDate, endDate}: TrackingPause,
  today: LocalDate,
  formatter: Formatter,
): string {
  const {t} = formatter;
  const isCurrentYear =
    splitLocalDate(startDate).year === splitLocalDate(today).year;
  const style = isCurrentYear ? 'short' : 'withYear';
  const start = formatter.formatDate(startDate, style);
  if (endDate === null) {
    return t('progress.pause.since', {date: start});
  }
  return endDate === startDate
    ? start
    : t('progress.dateSpan', {
        start,
        end: formatter.formatDate(endDate, style),
      });
}
