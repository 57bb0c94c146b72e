import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, IconButton, PressableBox, Row, Text} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import type {Formatter} from '../../i18n/formatter';
import {
  addDays,
  countDaysBetween,
  type LocalDate,
} from '../../model/calendar/localDate';
import {getEarliestLoggableDate} from '../../model/logging/prayerLog';

interface DayPickerProps {
  date: LocalDate;
  today: LocalDate;
  sunrise: Date;
  timeZone: string;
  onChange: (date: LocalDate) => void;
}

function describeDate(
  date: LocalDate,
  today: LocalDate,
  formatter: Formatter,
): string {
  const values = {date: formatter.formatDate(date)};
  switch (countDaysBetween(today, date)) {
    case -1:
      return formatter.t('today.yesterdayDate', values);
    case 0:
      return formatter.t('today.todayDate', values);
    case 1:
      return formatter.t('today.tomorrowDate', values);
    default:
      return formatter.formatDate(date, 'withWeekday');
  }
}

export function DayPicker({
  date,
  today,
  sunrise,
  timeZone,
  onChange,
}: DayPickerProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const dateLabel = describeDate(date, today, formatter);
  const sunriseLabel = t('today.sunriseAt', {
    time: formatter.formatTime(sunrise, timeZone),
  });
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('today.previousDay')}
        isDirectional
        isDisabled={date <= getEarliestLoggableDate(today)}
        onPress={() => onChange(addDays(date, -1))}
      />
      <PressableBox
        aria-label={t('today.openTimetable', {
          date: dateLabel,
          sunrise: sunriseLabel,
        })}
        onPress={() => navigation.navigate('Timetable', {date})}
        flex={1}
        minHeight={58}
        alignItems="center"
        justifyContent="center">
        <Row gap="sm">
          <Text variant="label" align="center">
            {dateLabel}
          </Text>
          <Icon icon={CalendarDays} color="textMuted" size={14} />
        </Row>
        <Text variant="caption" color="textMuted" align="center">
          {sunriseLabel}
        </Text>
      </PressableBox>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t('today.nextDay')}
        isDirectional
        onPress={() => onChange(addDays(date, 1))}
      />
    </Row>
  );
}
