import {zodResolver} from '@hookform/resolvers/zod';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, TextField, useDiscardConfirmation} from '../../../components';
import {useSaveFlightPlan} from '../../../hooks/travel/useFlightPlan';
import {useFormatter} from '../../../hooks/useFormatter';
import {useToday} from '../../../hooks/useToday';
import {
  type FlightPlan,
  getDepartureDateLimits,
} from '../../../model/travel/flightPlan';
import {createFlightFormSchema} from '../../../model/travel/schemas';
import {DateTimeField} from '../../shared/DateTimeField';
import {EndpointField} from './EndpointField';

interface FlightFormProps {
  /** Null starts an empty form. */
  plan: FlightPlan | null;
  onSaved: () => void;
}

const INITIAL_PICKER_TIME = '12:00';

export function FlightForm({plan, onSaved}: FlightFormProps): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'travel.flightForm'});
  const formatter = useFormatter();
  const today = useToday();
  const saveWrite = useSaveFlightPlan();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(createFlightFormSchema(today)),
    defaultValues: {
      origin: null,
      destination: null,
      departureDate: today,
      departureTime: null,
      ...plan,
      durationMinutes: plan
        ? formatter.formatDuration(plan.durationMinutes)
        : '',
    },
  });
  const origin = useController({
    control,
    name: 'origin',
    rules: {deps: 'destination'},
  }).field;
  const destination = useController({control, name: 'destination'}).field;
  const date = useController({control, name: 'departureDate'}).field;
  const time = useController({control, name: 'departureTime'}).field;
  const duration = useController({control, name: 'durationMinutes'}).field;
  const {errors, isDirty} = formState;
  useDiscardConfirmation(isDirty);
  const submitForm = handleSubmit(validPlan =>
    saveWrite.mutate(validPlan, {onSuccess: onSaved}),
  );

  return (
    <>
      <EndpointField
        label={t('origin')}
        icon={PlaneTakeoff}
        value={origin.value}
        onChange={origin.onChange}
        error={errors.origin && t('errors.origin')}
      />
      <EndpointField
        label={t('destination')}
        icon={PlaneLanding}
        value={destination.value}
        onChange={destination.onChange}
        error={
          errors.destination &&
          t(destination.value ? 'errors.sameEndpoint' : 'errors.destination')
        }
      />
      <DateTimeField
        mode="date"
        label={t('departureDate')}
        initialValue={today}
        {...getDepartureDateLimits(today)}
        value={date.value}
        onChange={date.onChange}
        error={errors.departureDate && t('errors.departureDate')}
      />
      <DateTimeField
        mode="time"
        label={
          origin.value
            ? t('departureTimeIn', {
                city: formatter.formatLocationName(origin.value.location),
              })
            : t('departureTime')
        }
        initialValue={INITIAL_PICKER_TIME}
        value={time.value}
        onChange={time.onChange}
        error={errors.departureTime && t('errors.departureTime')}
      />
      <TextField
        label={t('duration')}
        placeholder={t('durationExample')}
        icon={Timer}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={duration.value}
        onChangeText={duration.onChange}
        onSubmitEditing={() => submitForm()}
        error={
          errors.durationMinutes &&
          t(
            errors.durationMinutes.type === 'too_big'
              ? 'errors.durationTooLong'
              : 'errors.durationFormat',
          )
        }
      />
      <Button
        label={t('submit')}
        isLoading={saveWrite.isPending}
        onPress={submitForm}
      />
    </>
  );
}
