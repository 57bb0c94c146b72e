import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, PressableBox, Row, Text} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import type {LocalDate} from '../../../model/calendar/localDate';
import type {MissedFast} from '../../../model/ramadan/missedFast';
import {type ColorName, MIN_TOUCH_SIZE} from '../../../theme';
import {formatCellDate} from '../period/formatPeriod';

interface CalendarDayProps {
  date: LocalDate;
  dayNumber: number;
  today: LocalDate;
  fast: MissedFast | undefined;
  onPress: () => void;
}

type DayState = 'past' | 'today' | 'future' | 'missed' | 'madeUp';
type DayColors = Record<'fill' | 'border' | 'number' | 'date', ColorName>;

const DAY_COLORS: Record<DayState, DayColors> = {
  past: {fill: 'surface', border: 'surface', number: 'text', date: 'textMuted'},
  today: {
    fill: 'surfaceTint',
    border: 'surfaceTint',
    number: 'primary',
    date: 'primary',
  },
  future: {
    fill: 'surface',
    border: 'surface',
    number: 'textMuted',
    date: 'textMuted',
  },
  missed: {
    fill: 'accentTint',
    border: 'accent',
    number: 'accent',
    date: 'accent',
  },
  madeUp: {
    fill: 'primary',
    border: 'primary',
    number: 'onPrimary',
    date: 'onPrimary',
  },
};

function getDayState({date, today, fast}: CalendarDayProps): DayState {
  if (fast) {
    return fast.madeUpOn === null ? 'missed' : 'madeUp';
  }
  if (date === today) {
    return 'today';
  }
  return date < today ? 'past' : 'future';
}

export function CalendarDay(props: CalendarDayProps): ReactNode {
  const {date, dayNumber, onPress} = props;
  const {t} = useTranslation();
  const formatter = useFormatter();
  const state = getDayState(props);
  const colors = DAY_COLORS[state];
  const dateLabel = formatCellDate(date, formatter);
  return (
    <PressableBox
      aria-label={formatter.formatList([
        t('ramadan.dayNumber', {day: dayNumber}),
        dateLabel,
        state !== 'past' &&
          state !== 'future' &&
          t(`ramadan.calendar.${state}`),
      ])}
      onPress={onPress}
      flexGrow={1}
      minHeight={MIN_TOUCH_SIZE}
      paddingVertical="xs"
      borderRadius="tile"
      borderWidth={1}
      borderColor={colors.border}
      backgroundColor={colors.fill}>
      <Row justifyContent="center" gap="xxs">
        <Text variant="label" color={colors.number}>
          {formatter.formatNumber(dayNumber)}
        </Text>
        {state === 'madeUp' && (
          <Icon icon={Check} color="onPrimary" size={11} strokeWidth={3} />
        )}
      </Row>
      <Text variant="micro" color={colors.date} align="center">
        {dateLabel}
      </Text>
    </PressableBox>
  );
}
