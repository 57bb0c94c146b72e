import Calculator from 'lucide-react-native/icons/calculator';
import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  ListGroup,
  ListRow,
  RadioRow,
  Section,
} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {
  MADHABS,
  type Method,
  METHOD_PARAMETERS,
  METHODS,
  suggestCalculationSettings,
} from '../../model/schedule';
import {describeMethod, describeSuggestion} from '../shared/describeMethod';
import {MethodList} from '../shared/MethodList';
import {SchedulePreview} from '../shared/SchedulePreview';
import {StepLayout} from './StepLayout';
import type {StepProps} from './stepRoutes';

export function CalculationStep({
  navigation,
  route,
}: StepProps<'CalculationStep'>): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {location} = route.params;
  const suggestion = useMemo(
    () => suggestCalculationSettings(location),
    [location],
  );
  const [method, setMethod] = useState(suggestion.method);
  const [madhab, setMadhab] = useState(suggestion.madhab);
  const [isChoosingMethod, setIsChoosingMethod] = useState(false);
  const calculation = {...suggestion, location, method, madhab};
  const otherMethods = METHODS.filter(
    other => other !== suggestion.method && other !== 'Custom',
  );

  function chooseMethod(chosenMethod: Method): void {
    setMethod(chosenMethod);
    setIsChoosingMethod(false);
  }

  return (
    <StepLayout
      stepNumber={2}
      sky={null}
      onBack={navigation.goBack}
      title={t('onboarding.calculationTitle')}
      message={t('onboarding.calculationMessage')}
      footer={
        <Button
          label={t('onboarding.confirmCalculation')}
          onPress={() => navigation.navigate('RemindersStep', {calculation})}
        />
      }>
      <SchedulePreview calculation={calculation} />
      <Section
        title={
          method === suggestion.method
            ? describeSuggestion(location.countryCode, formatter)
            : t('calculation.method')
        }>
        <ListGroup>
          <ListRow
            icon={Calculator}
            title={t(`calculation.methods.${method}.name`)}
            subtitle={describeMethod(METHOD_PARAMETERS[method], formatter)}
            onPress={() => setIsChoosingMethod(true)}
          />
        </ListGroup>
      </Section>
      <Section title={t('calculation.madhab')}>
        <ListGroup>
          {MADHABS.map(option => (
            <RadioRow
              key={option}
              title={
                option === suggestion.madhab
                  ? t('calculation.suggestedOption', {
                      name: t(`calculation.madhabs.${option}.name`),
                    })
                  : t(`calculation.madhabs.${option}.name`)
              }
              subtitle={t(`calculation.madhabs.${option}.description`)}
              isSelected={option === madhab}
              onSelect={() => setMadhab(option)}
            />
          ))}
        </ListGroup>
      </Section>
      <BottomSheet
        isVisible={isChoosingMethod}
        title={t('calculation.method')}
        onClose={() => setIsChoosingMethod(false)}>
        <MethodList
          methods={[suggestion.method, ...otherMethods]}
          selectedMethod={method}
          onSelect={chooseMethod}
        />
      </BottomSheet>
    </StepLayout>
  );
}
