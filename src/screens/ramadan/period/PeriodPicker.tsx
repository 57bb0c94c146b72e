import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  ListGroup,
  ListRow,
  Pill,
  Section,
} from '../../../components';
import {useSelectRamadan} from '../../../hooks/ramadan/useRamadanPeriods';
import {useFormatter} from '../../../hooks/useFormatter';
import {countFasts, countRemainingByYear} from '../../../model/ramadan/ledger';
import {resolveRamadan} from '../../../model/ramadan/period';
import type {LedgerProps} from '../ledgerProps';
import {formatPeriodYears} from './formatPeriod';
import {YearGrid} from './YearGrid';

interface PeriodPickerProps extends LedgerProps {
  /** What the pill reads: the selected period, or on a gradient card the total of all years. */
  variant: 'period' | 'total';
}

/** A pill that opens the sheet of years, led by those with fasts remaining. */
export function PeriodPicker({
  variant,
  period,
  ledger,
}: PeriodPickerProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const selectRamadan = useSelectRamadan();
  const [isOpen, setIsOpen] = useState(false);

  function selectYear(hijriYear: number): void {
    selectRamadan(hijriYear);
    setIsOpen(false);
  }

  const {remainingCount} = countFasts(ledger.fasts);
  const totalLabel = t('ramadan.picker.total', {count: remainingCount});
  const label =
    variant === 'total' ? totalLabel : formatPeriodYears(period, formatter);
  return (
    <>
      <Pill
        label={label}
        accessibilityLabel={formatter.formatList([
          label,
          t('ramadan.picker.title'),
        ])}
        tone={variant === 'total' ? 'sky' : 'positive'}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('ramadan.picker.title')}
        onClose={() => setIsOpen(false)}>
        {remainingCount > 0 && (
          <Section title={totalLabel}>
            <ListGroup>
              {[...countRemainingByYear(ledger.fasts)].map(
                ([hijriYear, count]) => (
                  <ListRow
                    key={hijriYear}
                    title={formatPeriodYears(
                      resolveRamadan(hijriYear, ledger.adjustedRamadans),
                      formatter,
                    )}
                    value={t('ramadan.picker.remaining', {count})}
                    onPress={() => selectYear(hijriYear)}
                  />
                ),
              )}
            </ListGroup>
          </Section>
        )}
        <YearGrid period={period} ledger={ledger} onSelect={selectYear} />
      </BottomSheet>
    </>
  );
}
