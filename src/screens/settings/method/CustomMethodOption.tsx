import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactNode, useState} from 'react';
import {Controller, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  BottomSheet,
  Box,
  Button,
  ListGroup,
  RadioRow,
  Row,
  TextField,
  useDiscardConfirmation,
} from '../../../components';
import {useSaveSettings} from '../../../hooks/settings/useSaveSettings';
import {useFormatter} from '../../../hooks/useFormatter';
import {localizeDigits} from '../../../i18n/digits';
import {
  DEFAULT_CUSTOM_ANGLES,
  getMethodParameters,
  MAX_CUSTOM_ANGLE,
  MIN_CUSTOM_ANGLE,
  parseCustomAngle,
} from '../../../model/schedule';
import {describeMethod} from '../../shared/describeMethod';
import {SchedulePreview} from '../../shared/SchedulePreview';
import type {CalculationProps} from '../LocationGate';

interface AnglesFormProps extends CalculationProps {
  onSaved: () => void;
}

const ANGLE_FIELDS = ['fajrAngle', 'ishaAngle'] as const;

const angleSchema = z.string().transform(parseCustomAngle).pipe(z.number());
const anglesSchema = z.object({fajrAngle: angleSchema, ishaAngle: angleSchema});

export function CustomMethodOption({calculation}: CalculationProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const isSelected = calculation.method === 'Custom';
  return (
    <>
      <ListGroup>
        <RadioRow
          title={t('calculation.methods.Custom.name')}
          subtitle={
            isSelected
              ? describeMethod(getMethodParameters(calculation), formatter)
              : t('settings.method.customDescription')
          }
          isSelected={isSelected}
          onSelect={() => setIsEditing(true)}
        />
      </ListGroup>
      <BottomSheet
        isVisible={isEditing}
        title={t('settings.method.customTitle')}
        subtitle={t('settings.method.customSubtitle')}
        onClose={() => setIsEditing(false)}>
        <AnglesForm
          calculation={calculation}
          onSaved={() => setIsEditing(false)}
        />
      </BottomSheet>
    </>
  );
}

function AnglesForm({calculation, onSaved}: AnglesFormProps): ReactNode {
  const {t, language} = useFormatter();
  const write = useSaveSettings();
  const {
    fajrAngle = DEFAULT_CUSTOM_ANGLES.fajrAngle,
    ishaAngle = DEFAULT_CUSTOM_ANGLES.ishaAngle,
  } = calculation;
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(anglesSchema),
    defaultValues: {
      fajrAngle: localizeDigits(String(fajrAngle), language),
      ishaAngle: localizeDigits(String(ishaAngle), language),
    },
  });
  useDiscardConfirmation(formState.isDirty);
  const validAngles = anglesSchema.safeParse(useWatch({control})).data;
  const submitForm = handleSubmit(angles =>
    write.mutate({method: 'Custom', ...angles}, {onSuccess: onSaved}),
  );
  const rangeError = t('settings.method.angleError', {
    minimum: MIN_CUSTOM_ANGLE,
    maximum: MAX_CUSTOM_ANGLE,
  });
  return (
    <>
      <SchedulePreview
        calculation={
          validAngles
            ? {...calculation, method: 'Custom', ...validAngles}
            : calculation
        }
      />
      <Row alignItems="flex-start" gap="md">
        {ANGLE_FIELDS.map(name => (
          <Box key={name} flex={1}>
            <Controller
              name={name}
              control={control}
              render={({field, fieldState}) => (
                <TextField
                  ref={field.ref}
                  label={t(`settings.method.${name}`)}
                  value={field.value}
                  onChangeText={field.onChange}
                  inputMode="decimal"
                  selectTextOnFocus
                  error={fieldState.error && rangeError}
                />
              )}
            />
          </Box>
        ))}
      </Row>
      <Button label={t('common.save')} onPress={submitForm} />
    </>
  );
}
