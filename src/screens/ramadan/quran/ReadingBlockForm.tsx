import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Box,
  Button,
  FieldLayout,
  ListGroup,
  StepperRow,
  useDiscardConfirmation,
} from '../../../components';
import {
  useRemoveReadingBlock,
  useSaveReadingBlock,
} from '../../../hooks/ramadan/useReadingBlockWrites';
import {useNotificationPermission} from '../../../hooks/reminders/useNotificationPermission';
import {useConfiguration} from '../../../hooks/useConfiguration';
import {useFormatter} from '../../../hooks/useFormatter';
import {
  hasDuplicateStart,
  MAX_READING_MINUTES,
  MIN_READING_MINUTES,
  type ReadingBlockDraft,
} from '../../../model/ramadan/readingBlock';
import {DateTimeField} from '../../shared/DateTimeField';
import {WeekdayPicker} from '../../shared/WeekdayPicker';
import {DeleteButton} from '../DeleteButton';

interface ReadingBlockFormProps {
  initialDraft: ReadingBlockDraft;
  onClose: () => void;
}

const DURATION_STEP_MINUTES = 5;

export function ReadingBlockForm({
  initialDraft,
  onClose,
}: ReadingBlockFormProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {readingBlocks} = useConfiguration();
  const {ensurePermission} = useNotificationPermission();
  const saveWrite = useSaveReadingBlock();
  const removal = useRemoveReadingBlock();
  const {id} = initialDraft;

  const {control, formState, handleSubmit} = useForm<ReadingBlockDraft>({
    defaultValues: initialDraft,
  });
  const time = useController({
    control,
    name: 'time',
    rules: {
      validate: (_time, draft) =>
        !hasDuplicateStart(draft, readingBlocks) ||
        t('ramadan.quran.duplicateStart'),
    },
  });
  const days = useController({
    control,
    name: 'days',
    rules: {
      validate: value => value.length > 0 || t('ramadan.quran.noDays'),
      deps: 'time',
    },
  });
  const duration = useController({control, name: 'durationMin'});
  useDiscardConfirmation(formState.isDirty);

  async function saveDraft(draft: ReadingBlockDraft): Promise<void> {
    // The block is saved without permission too; the section's banner explains the denial.
    await ensurePermission();
    saveWrite.mutate(draft, {onSuccess: onClose});
  }

  return (
    <>
      <DateTimeField
        mode="time"
        label={t('ramadan.quran.time')}
        value={time.field.value}
        initialValue={initialDraft.time}
        error={time.fieldState.error?.message}
        onChange={time.field.onChange}
      />
      <ListGroup>
        <StepperRow
          title={t('ramadan.quran.duration')}
          value={duration.field.value}
          valueLabel={formatter.formatMinutes(duration.field.value)}
          minimum={MIN_READING_MINUTES}
          maximum={MAX_READING_MINUTES}
          step={DURATION_STEP_MINUTES}
          onChange={duration.field.onChange}
        />
      </ListGroup>
      <FieldLayout error={days.fieldState.error?.message}>
        <WeekdayPicker days={days.field.value} onChange={days.field.onChange} />
      </FieldLayout>
      <Box gap="xs">
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting || saveWrite.isPending}
          onPress={handleSubmit(saveDraft)}
        />
        {id !== null && (
          <DeleteButton
            textGroup="quran"
            onDelete={() => removal.mutate(id, {onSuccess: onClose})}
          />
        )}
      </Box>
    </>
  );
}
