import MoonStar from 'lucide-react-native/icons/moon-star';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Box,
  Button,
  ListGroup,
  ListRow,
  SegmentedControl,
  StepperRow,
  useDiscardConfirmation,
} from '../../../components';
import {
  useResetRamadanDates,
  useSaveRamadanDates,
} from '../../../hooks/ramadan/useRamadanPeriods';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Formatter} from '../../../i18n/formatter';
import {addDays} from '../../../model/calendar/localDate';
import {
  adjustRamadan,
  getRamadanEnd,
  getRamadanShiftDays,
  getRamadanStart,
  isRamadanAdjusted,
  MAX_RAMADAN_SHIFT_DAYS,
  RAMADAN_LENGTHS,
  type RamadanPeriod,
} from '../../../model/ramadan/period';

interface AdjustDatesFormProps {
  period: RamadanPeriod;
  onClose: () => void;
}

interface AdjustDatesSheetProps extends AdjustDatesFormProps {
  isVisible: boolean;
}

export function AdjustDatesSheet({
  isVisible,
  period,
  onClose,
}: AdjustDatesSheetProps): ReactNode {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      icon={MoonStar}
      title={t('ramadan.adjust.title')}
      subtitle={t('ramadan.adjust.subtitle', {year: period.hijriYear})}
      onClose={onClose}>
      <AdjustDatesForm period={period} onClose={onClose} />
    </BottomSheet>
  );
}

function describeShift(shiftDays: number, {t}: Formatter): string {
  if (shiftDays === 0) {
    return t('ramadan.adjust.asEstimated');
  }
  return t(shiftDays < 0 ? 'ramadan.adjust.earlier' : 'ramadan.adjust.later', {
    count: Math.abs(shiftDays),
  });
}

function AdjustDatesForm({period, onClose}: AdjustDatesFormProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const saveWrite = useSaveRamadanDates();
  const resetWrite = useResetRamadanDates();
  const {control, formState} = useForm({
    defaultValues: {
      shiftDays: getRamadanShiftDays(period),
      dayCount: period.length,
    },
  });
  const shiftDays = useController({control, name: 'shiftDays'}).field;
  const dayCount = useController({control, name: 'dayCount'}).field;
  useDiscardConfirmation(formState.isDirty);

  const draft = adjustRamadan(
    period.hijriYear,
    shiftDays.value,
    dayCount.value,
  );
  const lastDate = getRamadanEnd(draft);
  return (
    <>
      <ListGroup>
        <StepperRow
          title={t('ramadan.adjust.firstDay')}
          subtitle={describeShift(shiftDays.value, formatter)}
          value={shiftDays.value}
          valueLabel={formatter.formatDate(getRamadanStart(draft))}
          minimum={-MAX_RAMADAN_SHIFT_DAYS}
          maximum={MAX_RAMADAN_SHIFT_DAYS}
          onChange={shiftDays.onChange}
        />
        <Box paddingVertical="md">
          <SegmentedControl
            accessibilityLabel={t('ramadan.adjust.length')}
            options={RAMADAN_LENGTHS.map(length => ({
              value: length,
              label: t('ramadan.adjust.lengthOption', {dayCount: length}),
            }))}
            value={dayCount.value}
            onChange={dayCount.onChange}
          />
        </Box>
        <ListRow
          title={t('ramadan.adjust.lastDay')}
          value={formatter.formatDate(lastDate, 'withWeekday')}
        />
        <ListRow
          title={t('ramadan.adjust.eid')}
          value={formatter.formatDate(addDays(lastDate, 1), 'withWeekday')}
        />
      </ListGroup>
      <Box gap="xs">
        <Button
          label={t('common.save')}
          onPress={() => saveWrite.mutate(draft, {onSuccess: onClose})}
        />
        {isRamadanAdjusted(period) && (
          <Button
            label={t('ramadan.adjust.reset')}
            variant="muted"
            onPress={() =>
              resetWrite.mutate(period.hijriYear, {onSuccess: onClose})
            }
          />
        )}
      </Box>
    </>
  );
}
