import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Row, Text} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {getIsoWeekday} from '../../model/calendar/localDate';
import {
  hasMark,
  type Mark,
  type MarkedDay,
} from '../../model/progress/completion';
import {PRAYERS} from '../../model/schedule';
import {ChartLegend} from './ChartLegend';
import {ChartText} from './ChartText';
import {describeMarks} from './describeMarks';
import {MarkTile} from './MarkTile';
import {WeekdayLabel} from './WeekdayLabel';

interface WeekChartProps {
  days: readonly MarkedDay[];
}

const LEGEND_MARKS: readonly Mark[] = [
  'onTime',
  'late',
  'notLogged',
  'upcoming',
  'paused',
];

/** One column for each day, with one mark for each prayer. */
export function WeekChart({days}: WeekChartProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const visibleMarks = LEGEND_MARKS.filter(mark =>
    days.some(day => hasMark(day, mark)),
  );
  return (
    <>
      <Row alignItems="stretch" gap="xs">
        <PrayerNames />
        {days.map((day, index) => (
          <Box
            key={day.date}
            accessible
            role="img"
            aria-label={describeMarks(day, formatter)}
            flex={1}
            gap="xs">
            {PRAYERS.map(prayer => (
              <MarkTile key={prayer} mark={day.marks[prayer]} />
            ))}
            <WeekdayLabel
              isoWeekday={getIsoWeekday(day.date)}
              isHighlighted={index === days.length - 1}
            />
          </Box>
        ))}
      </Row>
      <ChartLegend
        entries={visibleMarks.map(mark => ({
          symbol: <MarkTile mark={mark} isLegendSymbol />,
          label: t(`progress.marks.${mark}`),
        }))}
      />
    </>
  );
}

function PrayerNames(): ReactNode {
  const formatter = useFormatter();
  return (
    <Box aria-hidden gap="xs" paddingEnd="xs">
      {PRAYERS.map(prayer => (
        <Box key={prayer} flexGrow={1} justifyContent="center">
          <Text variant="caption" color="textMuted">
            {formatter.formatPrayerName(prayer)}
          </Text>
        </Box>
      ))}
      {/* Reserves the height of the weekday labels. */}
      <ChartText>{'\u00A0'}</ChartText>
    </Box>
  );
}
