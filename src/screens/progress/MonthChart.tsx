import Minus from 'lucide-react-native/icons/minus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Icon, Row} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {
  getIsoWeekday,
  splitLocalDate,
  DAYS_PER_WEEK,
} from '../../model/calendar/localDate';
import {
  hasMark,
  isLoggedMark,
  type MarkedDay,
} from '../../model/progress/completion';
import {PRAYERS} from '../../model/schedule';
import {useIsNarrowLayout} from '../../theme';
import {ChartLegend} from './ChartLegend';
import {ChartText} from './ChartText';
import {describeMarks} from './describeMarks';
import {MarkTile} from './MarkTile';
import {SegmentedRing} from './SegmentedRing';
import {WeekdayLabel} from './WeekdayLabel';

interface MonthChartProps {
  days: readonly MarkedDay[];
}

// Just under one seventh, so that rounding never wraps the last column.
const COLUMN_PERCENT = 14.28;
const COLUMN_WIDTH = `${COLUMN_PERCENT}%`;
const LEGEND_RING_POINTS = 14;

/** A calendar of rings whose last row is the week chart's seven days. */
export function MonthChart({days}: MonthChartProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [start, end] = [...days.slice(0, 1), ...days.slice(-1)].map(({date}) =>
    formatter.formatDate(date),
  );
  const leadingCellCount =
    Math.ceil(days.length / DAYS_PER_WEEK) * DAYS_PER_WEEK - days.length;
  return (
    <>
      <Row flexWrap="wrap" rowGap="sm">
        {days.slice(-DAYS_PER_WEEK).map(({date}) => (
          <Box key={date} aria-hidden width={COLUMN_WIDTH}>
            <WeekdayLabel isoWeekday={getIsoWeekday(date)} />
          </Box>
        ))}
        <Box width={`${leadingCellCount * COLUMN_PERCENT}%`} paddingStart="xs">
          <ChartText variant="small" align="start">
            {t('progress.dateSpan', {start, end})}
          </ChartText>
        </Box>
        {days.map(day => (
          <Box
            key={day.date}
            accessible
            role="img"
            aria-label={describeMarks(day, formatter)}
            width={COLUMN_WIDTH}
            alignItems="center">
            <CalendarCell day={day} />
          </Box>
        ))}
      </Row>
      <MonthLegend hasPause={days.some(day => hasMark(day, 'paused'))} />
    </>
  );
}

function CalendarCell({day}: {day: MarkedDay}): ReactNode {
  const formatter = useFormatter();
  const size = useIsNarrowLayout() ? 32 : 36;
  const dayNumber = formatter.formatNumber(splitLocalDate(day.date).day);
  const isPaused = hasMark(day, 'paused');
  if (isPaused || hasMark(day, 'untracked')) {
    return (
      <Box
        width={size}
        height={size}
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        backgroundColor={isPaused ? 'background' : 'transparent'}>
        {isPaused ? (
          <Icon icon={Minus} color="textMuted" size={14} />
        ) : (
          <ChartText>{dayNumber}</ChartText>
        )}
      </Box>
    );
  }
  const segments = PRAYERS.map(prayer => isLoggedMark(day.marks[prayer]));
  return (
    <SegmentedRing segments={segments} size={size}>
      <ChartText color={segments.every(Boolean) ? 'onPrimary' : 'text'}>
        {dayNumber}
      </ChartText>
    </SegmentedRing>
  );
}

function MonthLegend({hasPause}: {hasPause: boolean}): ReactNode {
  const {t} = useTranslation();

  function renderRing(loggedCount: number): ReactNode {
    return (
      <SegmentedRing
        segments={PRAYERS.map((_, index) => index < loggedCount)}
        size={LEGEND_RING_POINTS}
      />
    );
  }

  const entries = [
    {symbol: renderRing(PRAYERS.length), label: t('progress.chart.allLogged')},
    {symbol: renderRing(3), label: t('progress.chart.someLogged')},
  ];
  if (hasPause) {
    entries.push({
      symbol: <MarkTile mark="paused" isLegendSymbol />,
      label: t('progress.marks.paused'),
    });
  }
  return <ChartLegend entries={entries} />;
}
