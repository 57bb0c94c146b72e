import {useNavigation} from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Footnote, ListGroup, ListRow} from '../../components';
import {useFocusConfigEditor} from '../../hooks/focus/useFocusConfigEditor';
import {useFocusPrompts} from '../../hooks/focus/useFocusPrompts';
import type {FocusState, SystemAccess} from '../../model/focus';
import type {CalculationSettings} from '../../model/schedule';
import {FocusStatusCard} from './FocusStatusCard';
import {OffNotice} from './OffNotice';
import {ScheduleSections} from './ScheduleSections';

interface FocusFormProps {
  state: FocusState;
  /** Undefined when the access query failed. */
  access: SystemAccess | undefined;
  calculation: CalculationSettings;
}

export function FocusForm({
  state,
  access,
  calculation,
}: FocusFormProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {config, updateConfig} = useFocusConfigEditor();
  const prompts = useFocusPrompts();
  const isAccessMissing = access !== undefined && access.status !== 'granted';

  /** The picker needs access, so the explanation and the request come first. */
  function chooseApps(): void {
    if (isAccessMissing) {
      navigation.navigate('FocusAccess');
    } else {
      prompts.pickApps();
    }
  }

  function setEnabled(enabled: boolean): void {
    updateConfig({enabled});
    if (enabled && (isAccessMissing || !prompts.hasValidSelection)) {
      chooseApps();
    }
  }

  function describeSelection(): string {
    if (config.appSelectionToken === '') {
      return t('common.none');
    }
    return isAccessMissing || prompts.hasValidSelection
      ? t('focus.apps.chosen', {total: config.appCount})
      : t('focus.apps.chooseAgain');
  }

  return (
    <>
      <FocusStatusCard
        state={state}
        calculation={calculation}
        isEnabled={config.enabled}
        onEnabledChange={setEnabled}
      />
      {state.status === 'off' && (
        <OffNotice reason={state.reason} access={access} prompts={prompts} />
      )}
      <ListGroup>
        <ListRow
          icon={LayoutGrid}
          title={t('focus.apps.title')}
          value={describeSelection()}
          onPress={chooseApps}
        />
      </ListGroup>
      <ScheduleSections config={config} updateConfig={updateConfig} />
      <Footnote text={t('focus.footnote')} />
    </>
  );
}
