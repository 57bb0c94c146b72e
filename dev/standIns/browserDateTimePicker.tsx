import type {ReactNode} from 'react';
import type {
  DateTimePicker,
  DateTimePickerProps,
} from '../../src/services/device/DateTimePicker';

function BrowserPickerView({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  isDark,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <input
      className={`date-time-picker ${isDark ? 'dark' : 'light'}`}
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      // A partly typed value is reported as an empty string.
      onChange={({target}) => target.value !== '' && onChange(target.value)}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  View: BrowserPickerView,
};
