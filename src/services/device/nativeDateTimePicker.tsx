import NativePicker, {
  type BaseProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {type ReactNode, useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {MS_PER_MINUTE} from '../../model/calendar/duration';
import {
  createInstant,
  getClockTime,
  getLocalDate,
} from '../../model/calendar/timeZone';
import type {DateTimePicker, DateTimePickerProps} from './DateTimePicker';

/** The picker edits wall-clock values, so it runs in a zone with no clock changes. */
const PICKER_TIME_ZONE = 'UTC';
const TIME_MODE_DATE = '2000-01-01';

function getBaseProps({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): BaseProps {
  return {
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
  };
}

function reportValue(
  {mode, onChange}: DateTimePickerProps,
  instant: Date,
): void {
  const getValue = mode === 'date' ? getLocalDate : getClockTime;
  onChange(getValue(instant, PICKER_TIME_ZONE));
}

function IosWheel(props: DateTimePickerProps): ReactNode {
  const hourCycle = props.uses24HourClock ? 'h23' : 'h12';
  return (
    <NativePicker
      {...getBaseProps(props)}
      mode={props.mode}
      display="spinner"
      accessibilityLabel={props.accessibilityLabel}
      themeVariant={props.isDark ? 'dark' : 'light'}
      locale={`${props.language}@calendar=gregorian;hours=${hourCycle}`}
      onValueChange={(_event, instant) => reportValue(props, instant)}
    />
  );
}

function createDeviceNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

/** Android's calendar reads its bounds in the device's zone and ignores `timeZoneName`. */
function getAndroidDateProps({
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): BaseProps {
  return {
    value: createDeviceNoon(value),
    minimumDate: minimumDate ? createDeviceNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? createDeviceNoon(maximumDate) : undefined,
  };
}

/** Opens once: the library's component would reopen the dialog on every render. */
function AndroidDialog(props: DateTimePickerProps): ReactNode {
  const {mode} = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...(mode === 'date' ? getAndroidDateProps(props) : getBaseProps(props)),
      mode,
      is24Hour: props.uses24HourClock,
      onValueChange: ({nativeEvent: {timestamp, utcOffset}}) =>
        reportValue(props, new Date(timestamp + utcOffset * MS_PER_MINUTE)),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'ios'
    ? {presentation: 'inline', View: IosWheel}
    : {presentation: 'dialog', View: AndroidDialog};
