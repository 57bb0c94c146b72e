import {useState} from 'react';
import {useForm, type UseFormReturn, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {ClockTime} from '../../model/calendar/clockTime';
import type {LocalDate} from '../../model/calendar/localDate';
import {getClockTime} from '../../model/calendar/timeZone';
import {
  type CalculationSettings,
  fitMosqueTimes,
  mapPrayers,
  type MosqueFit,
  MosqueTimesError,
  type Prayer,
} from '../../model/schedule';
import {parseTimetableTime} from '../../model/settings/parseTimetableTime';
import {useDaySchedule} from '../useDaySchedule';
import {useFormatter} from '../useFormatter';
import {useToday} from '../useToday';

interface MosqueTimesValues extends Record<Prayer, string> {
  date: LocalDate;
}

export interface MosqueTimesForm {
  form: UseFormReturn<MosqueTimesValues>;
  date: LocalDate;
  /** The times of the current settings on `date`. */
  expectedTimes: Record<Prayer, ClockTime>;
  /** The fitted settings that await confirmation, or null. */
  fit: MosqueFit | null;
  setFit: (fit: MosqueFit) => void;
  /** Whether the last submission had valid times that no setting explains. */
  isImplausible: boolean;
  /** Sets `fit`, or an error on each rejected field. */
  submitForm: () => void;
  /** Resets `fit` and `isImplausible`. */
  dismissResult: () => void;
}

export function useMosqueTimesForm(
  calculation: CalculationSettings,
): MosqueTimesForm {
  const formatter = useFormatter();
  const form = useForm<MosqueTimesValues>({
    defaultValues: {date: useToday(), ...mapPrayers(() => '')},
  });
  const [fit, setFit] = useState<MosqueFit | null>(null);
  const [isImplausible, setIsImplausible] = useState(false);
  const date = useWatch({control: form.control, name: 'date'});
  const {times} = useDaySchedule(date, calculation);
  const expectedTimes = mapPrayers(prayer =>
    getClockTime(times[prayer], calculation.location.timeZone),
  );

  function showErrors({reason, prayers}: MosqueTimesError): void {
    for (const prayer of prayers) {
      const message = formatter.t(`settings.mosque.errors.${reason}`, {
        time: formatter.formatShortClockTime(expectedTimes[prayer]),
      });
      const shouldFocus = reason !== 'implausible' && prayer === prayers[0];
      form.setError(prayer, {message}, {shouldFocus});
    }
    setIsImplausible(reason === 'implausible');
  }

  function fitValues(values: MosqueTimesValues): void {
    Keyboard.dismiss();
    // The fit rejects an empty time as `invalidTime`.
    const mosqueTimes = mapPrayers(
      prayer => parseTimetableTime(values[prayer], expectedTimes[prayer]) ?? '',
    );
    try {
      setFit(fitMosqueTimes(date, mosqueTimes, calculation));
    } catch (error) {
      if (!(error instanceof MosqueTimesError)) {
        throw error;
      }
      showErrors(error);
    }
  }

  function dismissResult(): void {
    setFit(null);
    setIsImplausible(false);
  }

  return {
    form,
    date,
    expectedTimes,
    fit,
    setFit,
    isImplausible,
    submitForm: form.handleSubmit(fitValues),
    dismissResult,
  };
}
