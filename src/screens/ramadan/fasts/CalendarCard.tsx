import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Button, Card, Pill, Row, Text} from '../../../components';
import {useSelectRamadan} from '../../../hooks/ramadan/useRamadanPeriods';
import {useFormatter} from '../../../hooks/useFormatter';
import {
  getIsoWeekday,
  DAYS_PER_WEEK,
  ISO_WEEKDAYS,
  type LocalDate,
} from '../../../model/calendar/localDate';
import type {MissedFast} from '../../../model/ramadan/missedFast';
import {
  getRamadanStart,
  getRamadanStatus,
  listRamadanDates,
  type RamadanPeriod,
} from '../../../model/ramadan/period';
import {useIsNarrowLayout} from '../../../theme';
import {Grid} from '../Grid';
import type {LedgerProps} from '../ledgerProps';
import {AdjustDatesSheet} from '../period/AdjustDatesSheet';
import {formatPeriodRange} from '../period/formatPeriod';
import {CalendarDay} from './CalendarDay';

interface CalendarCardProps extends LedgerProps {
  onRecord: (date: LocalDate) => void;
  onEdit: (fast: MissedFast) => void;
}

/** Seven columns would be narrower than a touch target, so a narrow layout has no weeks. */
const NARROW_COLUMN_COUNT = 5;

export function CalendarCard({
  period,
  ledger,
  onRecord,
  onEdit,
}: CalendarCardProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const dayCells = listRamadanDates(period).map((date, index) => {
    const fast = ledger.fasts.find(candidate => candidate.date === date);
    return (
      <CalendarDay
        key={date}
        date={date}
        dayNumber={index + 1}
        today={ledger.today}
        fast={fast}
        onPress={() => (fast ? onEdit(fast) : onRecord(date))}
      />
    );
  });
  return (
    <Card padding="none" paddingTop="xs">
      <CalendarHeader period={period} />
      <Box paddingHorizontal="xs" paddingBottom="sm">
        {isNarrow ? (
          <Grid columnCount={NARROW_COLUMN_COUNT} gap="xxs" cells={dayCells} />
        ) : (
          <WeekGrid startDate={getRamadanStart(period)} dayCells={dayCells} />
        )}
      </Box>
    </Card>
  );
}

function CalendarHeader({period}: {period: RamadanPeriod}): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const selectRamadan = useSelectRamadan();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const status = getRamadanStatus(period);

  function openAdjustment(): void {
    // An adjustment can change which period is the last completed, the default selection.
    selectRamadan(period.hijriYear);
    setIsAdjusting(true);
  }

  return (
    <Row paddingStart="lg">
      <Row
        flex={1}
        flexWrap="wrap"
        columnGap="sm"
        rowGap="xs"
        paddingVertical="sm">
        <Text role="heading" variant="small">
          {formatPeriodRange(period, formatter, 'short')}
        </Text>
        <Pill
          label={t(`ramadan.status.${status}`)}
          tone={status === 'estimated' ? 'attention' : 'positive'}
        />
      </Row>
      <Box maxWidth="45%">
        <Button
          label={t('ramadan.adjust.title')}
          variant="link"
          isCompact
          onPress={openAdjustment}
        />
      </Box>
      <AdjustDatesSheet
        isVisible={isAdjusting}
        period={period}
        onClose={() => setIsAdjusting(false)}
      />
    </Row>
  );
}

function WeekGrid({
  startDate,
  dayCells,
}: {
  startDate: LocalDate;
  dayCells: readonly ReactNode[];
}): ReactNode {
  const formatter = useFormatter();
  const headerCells = ISO_WEEKDAYS.map(weekday => (
    <Text
      key={weekday}
      aria-hidden
      variant="micro"
      color="textMuted"
      align="center">
      {formatter.formatShortWeekday(weekday)}
    </Text>
  ));
  const emptyCells = Array.from(
    {length: getIsoWeekday(startDate) - 1},
    () => null,
  );
  return (
    <Grid
      columnCount={DAYS_PER_WEEK}
      gap="xxs"
      cells={[...headerCells, ...emptyCells, ...dayCells]}
    />
  );
}
