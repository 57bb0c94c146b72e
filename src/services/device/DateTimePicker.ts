import type {ComponentType} from 'react';
import type {LocalDate} from '../../model/calendar/localDate';
import type {Language} from '../../model/settings/settings';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A LocalDate or a ClockTime, according to `mode`. */
  value: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  accessibilityLabel: string;
  language: Language;
  isDark: boolean;
  uses24HourClock: boolean;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** An inline view reports every change. A dialog opens on mount and reports once. */
  presentation: 'inline' | 'dialog';
  View: ComponentType<DateTimePickerProps>;
}
