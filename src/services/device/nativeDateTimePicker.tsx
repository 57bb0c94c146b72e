import NativePicker from '@react-native-community/datetimepicker';
import {type ReactNode, useCallback} from 'react';
import {Platform} from 'react-native';
import {
  createInstant,
  getClockTime,
  getLocalDate,
} from '../../model/calendar/timeZone';
import type {DateTimePicker, DateTimePickerProps} from './DateTimePicker';

/** The picker edits wall-clock values, so it runs in a zone with no clock changes. */
const PICKER_TIME_ZONE = 'UTC';
const TIME_MODE_DATE = '2000-01-01';

function NativePickerView({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  language,
  isDark,
  uses24HourClock,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  // Android reopens its dialog whenever a handler's identity changes.
  const reportValue = useCallback(
    (_event: unknown, instant: Date) =>
      onChange(
        (mode === 'date' ? getLocalDate : getClockTime)(
          instant,
          PICKER_TIME_ZONE,
        ),
      ),
    [mode, onChange],
  );
  const sharedProps = {
    mode,
    accessibilityLabel,
    timeZoneName: PICKER_TIME_ZONE,
    value:
      mode === 'date'
        ? createInstant(value, '12:00', PICKER_TIME_ZONE)
        : createInstant(TIME_MODE_DATE, value, PICKER_TIME_ZONE),
    minimumDate: minimumDate
      ? createInstant(minimumDate, '00:00', PICKER_TIME_ZONE)
      : undefined,
    maximumDate: maximumDate
      ? createInstant(maximumDate, '23:59', PICKER_TIME_ZONE)
      : undefined,
    onValueChange: reportValue,
  };
  return Platform.OS === 'ios' ? (
    <NativePicker
      {...sharedProps}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      locale={`${language}@calendar=gregorian;hours=${uses24HourClock ? 'h23' : 'h12'}`}
    />
  ) : (
    <NativePicker
      {...sharedProps}
      is24Hour={uses24HourClock}
      onDismiss={onDismiss}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  View: NativePickerView,
};
