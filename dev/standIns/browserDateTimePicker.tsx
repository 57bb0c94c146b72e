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
      min={minimumDate ?? '1900-01-01'}
      max={maximumDate ?? '2199-12-31'}
      required
      onChange={({target}) => target.validity.valid && onChange(target.value)}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  View: BrowserPickerView,
};
