import {type ReactNode, useState} from 'react';
import {Controller, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Box,
  Button,
  Dialog,
  SwitchRow,
  useDiscardConfirmation,
} from '../../components';
import {
  useRemovePause,
  useSavePause,
} from '../../hooks/progress/usePauseWrites';
import {addDays, type LocalDate} from '../../model/calendar/localDate';
import {findPauseDateError} from '../../model/progress/pauseRules';
import type {TrackingPause} from '../../model/progress/trackingPause';
import {DateTimeField} from '../shared/DateTimeField';

interface PauseFormProps {
  /** Undefined for a new pause. */
  pause: TrackingPause | undefined;
  today: LocalDate;
  onDone: () => void;
}

interface PauseFormValues {
  startDate: LocalDate;
  /** Ignored while `isOpen` is true. */
  endDate: LocalDate;
  isOpen: boolean;
}

export function PauseForm({pause, today, onDone}: PauseFormProps): ReactNode {
  const {t} = useTranslation();
  const {mutate: savePause} = useSavePause();
  const yesterday = addDays(today, -1);
  const {control, formState, handleSubmit} = useForm<PauseFormValues>({
    defaultValues: pause
      ? {
          startDate: pause.startDate,
          endDate: pause.endDate ?? today,
          isOpen: pause.endDate === null,
        }
      : {startDate: yesterday, endDate: yesterday, isOpen: false},
  });
  const isOpen = useWatch({control, name: 'isOpen'});
  useDiscardConfirmation(formState.isDirty);

  function saveValues({startDate, endDate}: PauseFormValues): void {
    savePause(
      {id: pause?.id, startDate, endDate: isOpen ? null : endDate},
      {onSuccess: onDone},
    );
  }

  function validateDate(
    date: LocalDate,
    {startDate}: PauseFormValues,
  ): string | true {
    const error = findPauseDateError(date, startDate, today);
    return error === null || t(`progress.pause.errors.${error}`);
  }

  function renderDateField(name: 'startDate' | 'endDate'): ReactNode {
    return (
      <Controller
        control={control}
        name={name}
        rules={{validate: validateDate, deps: 'endDate'}}
        render={({field, fieldState}) => (
          <DateTimeField
            mode="date"
            label={t(`progress.pause.${name}`)}
            value={field.value}
            initialValue={field.value}
            maximumDate={today}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <>
      {renderDateField('startDate')}
      {!isOpen && renderDateField('endDate')}
      <Controller
        control={control}
        name="isOpen"
        render={({field}) => (
          <SwitchRow
            title={t('progress.pause.isOpen')}
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Box gap="xs">
        <Button label={t('common.save')} onPress={handleSubmit(saveValues)} />
        {pause && <RemovePauseButton id={pause.id} onRemoved={onDone} />}
      </Box>
    </>
  );
}

interface RemovePauseButtonProps {
  id: string;
  onRemoved: () => void;
}

function RemovePauseButton({id, onRemoved}: RemovePauseButtonProps): ReactNode {
  const {t} = useTranslation();
  const {mutate: removePause} = useRemovePause();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval(): void {
    setIsConfirming(false);
    removePause(id, {onSuccess: onRemoved});
  }

  return (
    <>
      <Button
        label={t('progress.pause.remove')}
        variant="muted"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        title={t('progress.pause.removeTitle')}
        message={t('progress.pause.removeMessage')}
        actions={[
          {
            label: t('progress.pause.confirmRemoval'),
            variant: 'danger',
            onPress: confirmRemoval,
          },
        ]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
