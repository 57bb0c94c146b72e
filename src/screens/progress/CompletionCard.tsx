import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Card, SegmentedControl, Text} from '../../components';
import {DAYS_PER_WEEK} from '../../model/calendar/localDate';
import {
  countMarks,
  hasMark,
  type MarkedDay,
} from '../../model/progress/completion';
import {RECENT_DAY_COUNT} from '../../model/progress/summary';
import {useIsNarrowLayout} from '../../theme';
import {MonthChart} from './MonthChart';
import {WeekChart} from './WeekChart';

interface CompletionCardProps {
  recentDays: readonly MarkedDay[];
}

export function CompletionCard({recentDays}: CompletionCardProps): ReactNode {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const [dayCount, setDayCount] = useState(DAYS_PER_WEEK);
  const days = recentDays.slice(-dayCount);
  return (
    <Card gap="md">
      <Box flexDirection={isNarrow ? 'column' : 'row'} gap="sm">
        <CompletionTotal days={days} />
        <Box width={isNarrow ? '100%' : '50%'}>
          <SegmentedControl
            accessibilityLabel={t('progress.chart.period')}
            options={[DAYS_PER_WEEK, RECENT_DAY_COUNT].map(count => ({
              value: count,
              label: t('progress.days', {count}),
            }))}
            value={dayCount}
            onChange={setDayCount}
          />
        </Box>
      </Box>
      {dayCount === DAYS_PER_WEEK ? (
        <WeekChart days={days} />
      ) : (
        <MonthChart days={days} />
      )}
    </Card>
  );
}

function CompletionTotal({days}: {days: readonly MarkedDay[]}): ReactNode {
  const {t} = useTranslation();
  const {loggedCount, dueCount} = countMarks(days);
  const hasLogs = loggedCount > 0;
  const isPaused = dueCount === 0 && days.some(day => hasMark(day, 'paused'));
  const emptyTitle = isPaused
    ? t('progress.marks.paused')
    : t('progress.chart.nothingLogged');
  return (
    <Box accessible flexGrow={1} flexShrink={1} justifyContent="center">
      <Text variant="heading">
        {hasLogs
          ? t('progress.fraction', {part: loggedCount, total: dueCount})
          : emptyTitle}
      </Text>
      <Text variant="caption" color="textMuted">
        {t(hasLogs ? 'progress.chart.logged' : 'progress.chart.inPeriod')}
      </Text>
    </Box>
  );
}
