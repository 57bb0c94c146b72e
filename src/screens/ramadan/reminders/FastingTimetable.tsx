import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, ListGroup, Row, Section, Text} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import {useToday} from '../../../hooks/useToday';
import {
  type FastingDay,
  listRemainingFastingDays,
} from '../../../model/ramadan/fastingDay';
import {
  FAST_REMINDER_KINDS,
  FAST_REMINDER_PRAYERS,
  type FastReminderKind,
} from '../../../model/ramadan/fastReminder';
import type {RamadanPeriod} from '../../../model/ramadan/period';
import type {CalculationSettings} from '../../../model/schedule';

interface FastingTimetableProps {
  period: RamadanPeriod;
  calculation: CalculationSettings;
}

interface FastingTimesRowProps {
  day: FastingDay;
  isToday: boolean;
  timeZone: string;
}

/** The end of suhoor and iftar for each remaining day of `period`. */
export function FastingTimetable({
  period,
  calculation,
}: FastingTimetableProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const days = useMemo(
    () => listRemainingFastingDays(today, period, calculation),
    [today, period, calculation],
  );
  const hasEstimates = days.some(
    ({estimates}) => estimates.fajr ?? estimates.maghrib,
  );
  return (
    <Section
      title={t('ramadan.reminders.timetable')}
      footnote={hasEstimates ? t('ramadan.reminders.estimateNote') : undefined}>
      <ListGroup>
        <Row aria-hidden gap="xs" paddingVertical="md">
          <Box flex={1} />
          {FAST_REMINDER_KINDS.map(kind => (
            <Box key={kind} flex={1}>
              <Text variant="caption" color="textMuted" align="end">
                {t(`ramadan.today.${kind}`)}
              </Text>
            </Box>
          ))}
        </Row>
        {days.map(day => (
          <FastingTimesRow
            key={day.date}
            day={day}
            isToday={day.date === today}
            timeZone={calculation.location.timeZone}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function FastingTimesRow({
  day,
  isToday,
  timeZone,
}: FastingTimesRowProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();

  function formatBoundary(kind: FastReminderKind): string {
    const prayer = FAST_REMINDER_PRAYERS[kind];
    const time = formatter.formatTime(day.times[prayer], timeZone);
    return day.estimates[prayer] === null ? time : `${time}*`;
  }

  const title = t('ramadan.dayNumber', {day: day.dayNumber});
  const dateLabel = formatter.formatDate(day.date);
  const variant = isToday ? 'strong' : 'label';
  const color = isToday ? 'primary' : 'text';
  return (
    <Row
      accessible
      role="group"
      aria-label={formatter.formatList([
        title,
        dateLabel,
        ...FAST_REMINDER_KINDS.map(
          kind => `${t(`ramadan.today.${kind}`)} ${formatBoundary(kind)}`,
        ),
      ])}
      gap="xs"
      paddingVertical="sm">
      <Box flex={1}>
        <Text variant={variant} color={color}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {dateLabel}
        </Text>
      </Box>
      {FAST_REMINDER_KINDS.map(kind => (
        <Box key={kind} flex={1}>
          <Text variant={variant} color={color} align="end">
            {formatBoundary(kind)}
          </Text>
        </Box>
      ))}
    </Row>
  );
}
