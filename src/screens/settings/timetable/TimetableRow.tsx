import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Text} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import {
  getIsoWeekday,
  isFriday,
  splitLocalDate,
} from '../../../model/calendar/localDate';
import type {TimetableDay} from '../../../model/settings/timetable';
import type {ColorName} from '../../../theme';
import {CellText} from './CellText';
import {TABLE_EVENTS, TableColumns} from './TableColumns';
import {useIsStackedTable} from './useIsStackedTable';

interface TimetableRowProps {
  day: TimetableDay;
  isToday: boolean;
  timeZone: string;
}

export function TimetableRow({
  day: {date, hijriDate, times, estimates},
  isToday,
  timeZone,
}: TimetableRowProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isStacked = useIsStackedTable();
  const {day} = splitLocalDate(date);
  const weekday = formatter.formatShortWeekday(getIsoWeekday(date));
  const fullHijriDate = formatter.formatHijriDate(hijriDate);
  const weekdayBackground = isFriday(date) ? 'surfaceTint' : 'transparent';
  const getTextColor = (color: ColorName): ColorName =>
    isToday ? 'onPrimary' : color;
  return (
    <Box
      accessible
      role="group"
      aria-label={formatter.formatList([
        isToday && t('settings.timetable.today'),
        formatter.formatDate(date, 'withWeekday'),
        fullHijriDate,
        ...TABLE_EVENTS.flatMap(event => [
          `${t(`common.prayers.${event}`)} ${formatter.formatTime(times[event], timeZone)}`,
          estimates[event] !== null && t('today.estimate.label'),
        ]),
      ])}
      paddingVertical={isStacked ? 'sm' : 'xs'}
      borderRadius="tile"
      backgroundColor={isToday ? 'primary' : weekdayBackground}>
      <TableColumns
        dateCell={
          isStacked ? (
            <Text variant="small" color={getTextColor('text')}>
              {t('settings.timetable.weekdayAndDay', {weekday, day})}
            </Text>
          ) : (
            <>
              <CellText variant="strong" color={getTextColor('text')}>
                {formatter.formatNumber(day)}
              </CellText>
              <CellText variant="micro" color={getTextColor('textMuted')}>
                {weekday}
              </CellText>
            </>
          )
        }
        hijriCell={
          <CellText variant="micro" color={getTextColor('accent')}>
            {isStacked ? fullHijriDate : formatter.formatNumber(hijriDate.day)}
          </CellText>
        }
        renderCell={event => (
          <CellText
            // The smaller size leaves room for the estimate mark.
            variant={estimates[event] === null ? 'caption' : 'micro'}
            color={getTextColor(event === 'sunrise' ? 'textMuted' : 'text')}>
            {formatter.formatShortTime(times[event], timeZone)}
            {estimates[event] !== null && '*'}
          </CellText>
        )}
      />
    </Box>
  );
}
