import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, IconButton, Row, Text, ToggleChip} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import {
  findCurrentOrNextRamadan,
  resolveRamadan,
} from '../../../model/ramadan/period';
import {clamp} from '../../../model/schedule/numeric';
import {Grid} from '../Grid';
import type {LedgerProps} from '../ledgerProps';
import {formatPeriodYears} from './formatPeriod';

interface YearGridProps extends LedgerProps {
  onSelect: (hijriYear: number) => void;
}

const YEARS_PER_PAGE = 10;
/** Eight pages cover a lifetime of fasting. */
const LAST_PAGE_INDEX = 7;

/** Pages back from the current or next Ramadan. */
export function YearGrid({
  period,
  ledger: {today, adjustedRamadans},
  onSelect,
}: YearGridProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const latestYear = findCurrentOrNextRamadan(
    today,
    adjustedRamadans,
  ).hijriYear;
  const [pageIndex, setPageIndex] = useState(
    clamp(
      Math.floor((latestYear - period.hijriYear) / YEARS_PER_PAGE),
      0,
      LAST_PAGE_INDEX,
    ),
  );
  const years = Array.from(
    {length: YEARS_PER_PAGE},
    (_, index) => latestYear - pageIndex * YEARS_PER_PAGE - index,
  );
  return (
    <Box>
      <Row paddingStart="xs">
        <Box flex={1}>
          <Text role="heading" variant="small" color="textMuted">
            {t('ramadan.picker.allYears')}
          </Text>
        </Box>
        <IconButton
          icon={ChevronLeft}
          color="primary"
          accessibilityLabel={t('ramadan.picker.earlier')}
          isDirectional
          isDisabled={pageIndex === LAST_PAGE_INDEX}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <IconButton
          icon={ChevronRight}
          color="primary"
          accessibilityLabel={t('ramadan.picker.later')}
          isDirectional
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </Row>
      <Box role="radiogroup" aria-label={t('ramadan.picker.allYears')}>
        <Grid
          columnCount={2}
          gap="sm"
          cells={years.map(year => (
            <ToggleChip
              key={year}
              role="radio"
              label={formatPeriodYears(
                resolveRamadan(year, adjustedRamadans),
                formatter,
              )}
              isSelected={year === period.hijriYear}
              onPress={() => onSelect(year)}
            />
          ))}
        />
      </Box>
    </Box>
  );
}
