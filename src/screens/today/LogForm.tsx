import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  Button,
  SegmentedControl,
  TextField,
  useDiscardConfirmation,
} from '../../components';
import {
  getNoteLength,
  type LogDetails,
  MAX_NOTE_LENGTH,
  TIMINGS,
} from '../../model/logging/prayerLog';

interface LogFormProps {
  initialDetails: LogDetails;
  onSave: (details: LogDetails) => void;
  /** Undefined when the prayer has no log yet. */
  onRemove?: () => void;
}

export function LogForm({
  initialDetails,
  onSave,
  onRemove,
}: LogFormProps): ReactNode {
  const {t} = useTranslation();
  const [timing, setTiming] = useState(initialDetails.timing);
  const [noteText, setNoteText] = useState(initialDetails.note ?? '');
  const note = noteText.trim() || null;
  const noteLength = getNoteLength(note ?? '');
  const isNoteTooLong = noteLength > MAX_NOTE_LENGTH;
  useDiscardConfirmation(note !== initialDetails.note);
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('today.log.timing')}
        options={TIMINGS.map(value => ({
          value,
          label: t(`today.log.${value}`),
        }))}
        value={timing}
        onChange={setTiming}
      />
      <TextField
        label={t('today.log.note')}
        isLabelHidden
        placeholder={t('today.log.notePlaceholder')}
        multiline
        value={noteText}
        onChangeText={setNoteText}
        counter={t('today.log.noteCounter', {
          length: noteLength,
          maximum: MAX_NOTE_LENGTH,
        })}
        error={
          isNoteTooLong
            ? t('today.log.noteTooLong', {maximum: MAX_NOTE_LENGTH})
            : undefined
        }
      />
      <Box gap="xs">
        <Button
          label={t('common.save')}
          isDisabled={isNoteTooLong}
          onPress={() => onSave({timing, note})}
        />
        {onRemove && (
          <Button
            label={t('today.log.remove')}
            variant="muted"
            onPress={onRemove}
          />
        )}
      </Box>
    </>
  );
}
