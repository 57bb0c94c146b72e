import {useIsFocused, useNavigation} from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Section} from '../../../components';
import {useSaveSettings} from '../../../hooks/settings/useSaveSettings';
import {useFormatter} from '../../../hooks/useFormatter';
import {type Method, suggestCalculationSettings} from '../../../model/schedule';
import {listAdjustedPrayers} from '../../../model/settings/adjustments';
import {
  getMethodChanges,
  hasRuleChoice,
} from '../../../model/settings/methodChoice';
import {describeSuggestion} from '../../shared/describeMethod';
import {MethodList} from '../../shared/MethodList';
import {describePrayerCount} from '../describeSettings';
import type {CalculationProps} from '../LocationGate';
import {PreviewLayout} from '../PreviewLayout';
import {CustomMethodOption} from './CustomMethodOption';
import {groupMethods} from './groupMethods';
import {HighLatitudeRuleRow} from './HighLatitudeRuleRow';

export function MethodSettingsScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <PreviewLayout title={t('calculation.method')}>
      {calculation => <MethodOptions calculation={calculation} />}
    </PreviewLayout>
  );
}

/** `method` as it was when the screen gained focus, so that a press does not reorder the rows. */
function useMethodAtFocus(method: Method): Method {
  const isFocused = useIsFocused();
  const [methodAtFocus, setMethodAtFocus] = useState(method);
  if (!isFocused && methodAtFocus !== method) {
    setMethodAtFocus(method);
  }
  return methodAtFocus;
}

function MethodOptions({calculation}: CalculationProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const write = useSaveSettings();
  const {location} = calculation;
  const suggestedMethod = suggestCalculationSettings(location).method;
  const leadingMethod = useMethodAtFocus(calculation.method);
  const groups = groupMethods(suggestedMethod, leadingMethod, formatter);
  const listProps = {
    selectedMethod: calculation.method,
    onSelect: (method: Method) => write.mutate(getMethodChanges(method)),
  };
  const customOption = <CustomMethodOption calculation={calculation} />;
  return (
    <>
      <Section title={describeSuggestion(location.countryCode, formatter)}>
        <MethodList methods={[suggestedMethod]} {...listProps} />
      </Section>
      <TuningRows calculation={calculation} />
      <Section title={t('calculation.otherMethods')}>
        {leadingMethod === 'Custom' && customOption}
        <MethodList methods={groups.general} {...listProps} />
        {leadingMethod !== 'Custom' && customOption}
      </Section>
      <Section title={t('settings.method.national')}>
        <MethodList methods={groups.national} {...listProps} />
      </Section>
    </>
  );
}

function TuningRows({calculation}: CalculationProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <ListGroup>
      <ListRow
        icon={WandSparkles}
        title={t('settings.mosque.title')}
        subtitle={t('settings.mosque.summary')}
        onPress={() => navigation.navigate('MatchMosque')}
      />
      <ListRow
        icon={SlidersHorizontal}
        title={t('settings.adjustments.title')}
        value={describePrayerCount(
          listAdjustedPrayers(calculation).length,
          formatter,
        )}
        onPress={() => navigation.navigate('AdjustmentSettings')}
      />
      {hasRuleChoice(calculation) && (
        <HighLatitudeRuleRow calculation={calculation} />
      )}
    </ListGroup>
  );
}
