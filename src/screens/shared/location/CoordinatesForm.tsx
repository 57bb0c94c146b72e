import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button, TextField, useDiscardConfirmation} from '../../../components';
import {useResolveLocation} from '../../../hooks/location/useResolveLocation';
import type {NamedLocation} from '../../../model/location/namedLocation';
import {
  parseCoordinate,
  parseCoordinatePair,
} from '../../../model/location/parseCoordinate';

interface CoordinatesFormProps {
  onSubmit: (location: NamedLocation) => void;
}

const AXES = ['latitude', 'longitude'] as const;

/** A pair pasted from a maps app may fill the latitude field alone. */
const coordinatesSchema = z
  .object({latitude: z.string(), longitude: z.string()})
  .transform(({latitude, longitude}) => {
    const pastedPair =
      longitude.trim() === '' ? parseCoordinatePair(latitude) : null;
    return (
      pastedPair ?? {
        latitude: parseCoordinate(latitude, 'latitude'),
        longitude: parseCoordinate(longitude, 'longitude'),
      }
    );
  })
  .pipe(z.object({latitude: z.number(), longitude: z.number()}));

export function CoordinatesForm({onSubmit}: CoordinatesFormProps): ReactNode {
  const {t} = useTranslation();
  const resolution = useResolveLocation();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(coordinatesSchema),
    defaultValues: {latitude: '', longitude: ''},
  });
  useDiscardConfirmation(formState.isDirty);
  const submitForm = handleSubmit(coordinates =>
    resolution.mutate(coordinates, {onSuccess: location => onSubmit(location)}),
  );
  return (
    <>
      {AXES.map(axis => (
        <Controller
          key={axis}
          name={axis}
          control={control}
          render={({field, fieldState}) => (
            <TextField
              ref={field.ref}
              label={t(`location.${axis}.label`)}
              placeholder={t(`location.${axis}.example`)}
              value={field.value}
              onChangeText={field.onChange}
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              error={fieldState.error && t(`location.${axis}.error`)}
            />
          )}
        />
      ))}
      <Button
        label={t('location.useCoordinates')}
        isLoading={resolution.isPending}
        onPress={submitForm}
      />
    </>
  );
}
