import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, SelectField} from '../../components';
import {useDateTimePicker} from '../../hooks/useDateTimePicker';
import {useFormatter} from '../../hooks/useFormatter';
import type {LocalDate} from '../../model/calendar/localDate';
import {useTheme} from '../../theme';

interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  /** A LocalDate or a ClockTime, according to `mode`. */
  value: string | null;
  /** Where the picker starts while `value` is null. */
  initialValue: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  error?: string;
  onChange: (value: string) => void;
}

/** A field that opens the system's date or time picker. */
export function DateTimeField({
  mode,
  label,
  value,
  initialValue,
  minimumDate,
  maximumDate,
  error,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {isDark} = useTheme();
  const picker = useDateTimePicker();
  const [draft, setDraft] = useState<string | null>(null);

  function closePicker(): void {
    setDraft(null);
  }

  function commitValue(nextValue: string): void {
    closePicker();
    onChange(nextValue);
  }

  const isDate = mode === 'date';
  const isInline = picker.presentation === 'inline';
  const pickerView = draft !== null && (
    <picker.View
      mode={mode}
      value={draft}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accessibilityLabel={t(isDate ? 'common.chooseDate' : 'common.chooseTime')}
      language={formatter.language}
      isDark={isDark}
      uses24HourClock={formatter.uses24HourClock}
      onChange={isInline ? setDraft : commitValue}
      onDismiss={closePicker}
    />
  );
  return (
    <>
      <SelectField
        label={label}
        value={
          value &&
          (isDate
            ? formatter.formatDate(value, 'withYear')
            : formatter.formatClockTime(value))
        }
        placeholder={t(isDate ? 'common.chooseDate' : 'common.chooseTime')}
        icon={isDate ? Calendar : Clock}
        error={error}
        onPress={() => setDraft(value ?? initialValue)}
      />
      {isInline ? (
        <BottomSheet
          isVisible={draft !== null}
          title={label}
          onClose={closePicker}>
          {pickerView}
          {draft !== null && (
            <Button
              label={t('common.done')}
              onPress={() => commitValue(draft)}
            />
          )}
        </BottomSheet>
      ) : (
        pickerView
      )}
    </>
  );
}
