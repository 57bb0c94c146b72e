import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Dialog, Screen} from '../../../components';
import {useMosqueTimesForm} from '../../../hooks/settings/useMosqueTimesForm';
import {useSaveSettings} from '../../../hooks/settings/useSaveSettings';
import {useFormatter} from '../../../hooks/useFormatter';
import type {CalculationSettings} from '../../../model/schedule';
import {getCalculationFields} from '../../../model/settings/settings';
import {showToast} from '../../../stores/toastStore';
import {type CalculationProps, LocationGate} from '../LocationGate';
import {DiscardGuard} from './DiscardGuard';
import {FitSheet} from './FitSheet';
import {MosqueTimeFields} from './MosqueTimeFields';

export function MatchMosqueScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <LocationGate title={t('settings.mosque.title')}>
      {calculation => <MatchMosqueForm calculation={calculation} />}
    </LocationGate>
  );
}

function MatchMosqueForm({calculation}: CalculationProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const name = useFormatter().formatLocationName(calculation.location);
  const mosqueForm = useMosqueTimesForm(calculation);
  const {mutate: saveSettings, isSuccess: isApplied} = useSaveSettings();
  const {isDirty} = mosqueForm.form.formState;

  // An effect, so that DiscardGuard is inactive before the screen closes.
  useEffect(() => {
    if (isApplied) {
      navigation.goBack();
    }
  }, [isApplied, navigation]);

  function applyFit(fit: CalculationSettings): void {
    saveSettings(getCalculationFields(fit), {
      onSuccess: () =>
        showToast({message: t('settings.mosque.applied'), tone: 'success'}),
    });
  }

  return (
    <Screen
      title={t('settings.mosque.title')}
      footer={
        <Button
          label={t('settings.mosque.submit')}
          onPress={mosqueForm.submitForm}
        />
      }>
      <Banner
        icon={WandSparkles}
        tone="positive"
        title={t('settings.mosque.instructionTitle')}
        message={t('settings.mosque.instruction')}
      />
      <MosqueTimeFields {...mosqueForm} />
      <Dialog
        isVisible={mosqueForm.isImplausible}
        icon={CircleAlert}
        tone="attention"
        title={t('settings.mosque.implausibleTitle')}
        message={t('settings.mosque.implausibleMessage', {name})}
        closeLabel={t('settings.mosque.checkTimes')}
        onClose={mosqueForm.dismissResult}
      />
      <FitSheet
        date={mosqueForm.date}
        current={calculation}
        fit={isApplied ? null : mosqueForm.fit}
        onChange={mosqueForm.setFit}
        onApply={applyFit}
        onClose={mosqueForm.dismissResult}
      />
      <DiscardGuard hasUnsavedChanges={isDirty && !isApplied} />
    </Screen>
  );
}
