import Lock from 'lucide-react-native/icons/lock';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footnote} from '../../components';
import {LocationPicker} from '../shared/location/LocationPicker';
import {StepLayout} from './StepLayout';
import type {StepProps} from './stepRoutes';

export function LocationStep({
  navigation,
}: StepProps<'LocationStep'>): ReactNode {
  const {t} = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  return (
    <StepLayout
      stepNumber={1}
      sky={isSearching ? null : {phase: 'morning', arcFraction: 0.14}}
      title={t('onboarding.locationTitle')}
      message={isSearching ? undefined : t('onboarding.locationMessage')}
      footer={<Footnote icon={Lock} text={t('onboarding.privacy')} />}>
      <LocationPicker
        onPick={location => navigation.navigate('CalculationStep', {location})}
        onSearchingChange={setIsSearching}
        failureFooter={
          <Button
            label={t('onboarding.skipLocation')}
            variant="muted"
            isCompact
            onPress={() =>
              navigation.navigate('RemindersStep', {calculation: null})
            }
          />
        }
      />
    </StepLayout>
  );
}
