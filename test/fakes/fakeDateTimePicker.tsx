import type {ReactNode} from 'react';
import {TextInput} from 'react-native';
import type {
  DateTimePicker,
  DateTimePickerProps,
} from '../../src/services/device/DateTimePicker';

function FakePickerView({
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}

export const fakeDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  View: FakePickerView,
};
