import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Box, Button, useDiscardConfirmation} from '../../../components';
import {
  useRemoveMissedFast,
  useSaveMissedFast,
} from '../../../hooks/ramadan/useFastLedger';
import {useFormatter} from '../../../hooks/useFormatter';
import {
  findMakeUpDateError,
  findMissedDateError,
} from '../../../model/ramadan/ledger';
import {
  createFastDraft,
  type MissedFast,
  type MissedFastDraft,
} from '../../../model/ramadan/missedFast';
import {getRamadanEnd, getRamadanStart} from '../../../model/ramadan/period';
import {DateTimeField} from '../../shared/DateTimeField';
import {DeleteButton} from '../DeleteButton';
import type {LedgerProps} from '../ledgerProps';
import {formatPeriodRange} from '../period/formatPeriod';
import {ReasonField} from './ReasonField';

export type FastFormRequest =
  {mode: 'add'; fast: null} | {mode: 'edit' | 'makeUp'; fast: MissedFast};

interface FastFormProps extends LedgerProps {
  request: FastFormRequest;
  onClose: () => void;
}

export function FastForm({
  request: {mode, fast},
  period,
  ledger,
  onClose,
}: FastFormProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const saveWrite = useSaveMissedFast();
  const removal = useRemoveMissedFast();
  const {today} = ledger;
  const startDate = getRamadanStart(period);
  const endDate = getRamadanEnd(period);

  function validateDate(
    _value: unknown,
    draft: MissedFastDraft,
  ): string | true {
    const error = findMissedDateError(draft, ledger);
    const range = formatPeriodRange(period, formatter);
    return error === null || t(`ramadan.fast.dateErrors.${error}`, {range});
  }

  function validateMakeUpDate(
    _value: unknown,
    draft: MissedFastDraft,
  ): string | true {
    const error = findMakeUpDateError(draft, ledger);
    return error === null || t(`ramadan.fast.makeUpErrors.${error}`);
  }

  function saveDraft(draft: MissedFastDraft): void {
    saveWrite.mutate(draft, {onSuccess: onClose});
  }

  const {control, formState, handleSubmit} = useForm<MissedFastDraft>({
    mode: 'onChange',
    defaultValues:
      mode === 'makeUp'
        ? {...fast, madeUpOn: today}
        : (fast ?? createFastDraft(period.hijriYear, '')),
  });
  const date = useController({
    control,
    name: 'date',
    rules: {validate: validateDate, deps: 'madeUpOn'},
  });
  const madeUpOn = useController({
    control,
    name: 'madeUpOn',
    rules: {validate: validateMakeUpDate},
  });
  const reason = useController({control, name: 'reason'});
  const submitForm = handleSubmit(saveDraft);
  useDiscardConfirmation(formState.isDirty);

  function undoMakeUp(): void {
    madeUpOn.field.onChange(null);
    submitForm();
  }

  const canUndo =
    mode === 'edit' && (fast.madeUpOn ?? madeUpOn.field.value) !== null;
  const hasMakeUpField = canUndo || (mode !== 'add' && endDate < today);
  return (
    <>
      {mode !== 'makeUp' && (
        <>
          <DateTimeField
            mode="date"
            label={t('ramadan.fast.date')}
            value={date.field.value || null}
            initialValue={today <= endDate ? today : startDate}
            minimumDate={startDate}
            maximumDate={endDate}
            error={date.fieldState.error?.message}
            onChange={date.field.onChange}
          />
          <ReasonField
            reason={reason.field.value}
            onChange={reason.field.onChange}
          />
        </>
      )}
      {hasMakeUpField && (
        <DateTimeField
          mode="date"
          label={t('ramadan.fast.makeUpDate')}
          value={madeUpOn.field.value}
          initialValue={today}
          maximumDate={today}
          error={madeUpOn.fieldState.error?.message}
          onChange={madeUpOn.field.onChange}
        />
      )}
      <Box gap="sm">
        <Button label={t('common.save')} onPress={submitForm} />
        {canUndo && (
          <Button
            label={t('ramadan.fast.undoMakeUp')}
            variant="secondary"
            onPress={undoMakeUp}
          />
        )}
        {mode === 'edit' && (
          <DeleteButton
            textGroup="fast"
            onDelete={() => removal.mutate(fast.id, {onSuccess: onClose})}
          />
        )}
      </Box>
    </>
  );
}
