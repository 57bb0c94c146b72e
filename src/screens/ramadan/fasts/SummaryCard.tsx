import MoonStar from 'lucide-react-native/icons/moon-star';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  GradientCard,
  Icon,
  ProgressRing,
  Row,
  Text,
} from '../../../components';
import {countFasts, type FastCounts} from '../../../model/ramadan/ledger';
import {countDaysUntilRamadan} from '../../../model/ramadan/period';
import {useIsNarrowLayout} from '../../../theme';
import type {LedgerProps} from '../ledgerProps';
import {PeriodPicker} from '../period/PeriodPicker';

interface SummaryCardProps extends LedgerProps {
  /** The counts of `period`. */
  counts: FastCounts;
}

export function SummaryCard({
  period,
  ledger,
  counts,
}: SummaryCardProps): ReactNode {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const {missedCount, madeUpCount, remainingCount} = counts;
  const hasRemainingInOtherYears =
    countFasts(ledger.fasts).remainingCount > remainingCount;
  return (
    <GradientCard
      gradient="night"
      paddingTop="lg"
      paddingBottom={hasRemainingInOtherYears ? 'sm' : 'lg'}>
      <Row gap="md">
        <Box flex={1} gap="xxs" aria-live="polite">
          {missedCount === 0 ? (
            <EmptySummary
              daysUntilStart={countDaysUntilRamadan(ledger.today, period)}
            />
          ) : (
            <>
              <RemainingHeading count={remainingCount} />
              <Text variant="small" color="onSkyMuted">
                {t('ramadan.summary.counts', {missedCount, count: madeUpCount})}
              </Text>
            </>
          )}
        </Box>
        <ProgressRing
          fraction={missedCount === 0 ? 0 : madeUpCount / missedCount}
          size={isNarrow ? 52 : 60}
          strokeWidth={5}>
          <Icon icon={MoonStar} color="goldSoft" size={24} />
        </ProgressRing>
      </Row>
      {hasRemainingInOtherYears && (
        <Row>
          <PeriodPicker variant="total" period={period} ledger={ledger} />
        </Row>
      )}
    </GradientCard>
  );
}

function EmptySummary({daysUntilStart}: {daysUntilStart: number}): ReactNode {
  const {t} = useTranslation();
  const isUpcoming = daysUntilStart > 0;
  return (
    <>
      <Text role="heading" variant="heading" color="onSky">
        {isUpcoming
          ? t('ramadan.offer.upcoming', {count: daysUntilStart})
          : t('ramadan.summary.empty')}
      </Text>
      <Text variant="caption" color="onSkyMuted">
        {t(
          isUpcoming
            ? 'ramadan.summary.upcomingHint'
            : 'ramadan.summary.emptyHint',
        )}
      </Text>
    </>
  );
}

function RemainingHeading({count}: {count: number}): ReactNode {
  const {t} = useTranslation();
  if (count === 0) {
    return (
      <Text role="heading" variant="subtitle" color="onSky">
        {t('ramadan.summary.allMadeUp')}
      </Text>
    );
  }
  const countText = t('ramadan.summary.remainingCount', {count});
  const label = t('ramadan.summary.remainingLabel', {count});
  return (
    <Row
      accessible
      role="heading"
      aria-label={`${countText} ${label}`}
      alignItems="baseline"
      flexWrap="wrap"
      columnGap="sm">
      <Text variant="title" color="onSky">
        {countText}
      </Text>
      <Text variant="label" color="onSky">
        {label}
      </Text>
    </Row>
  );
}
