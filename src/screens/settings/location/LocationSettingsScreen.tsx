import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Footnote, Screen, Section, StatusMessage} from '../../../components';
import {useRelocation} from '../../../hooks/settings/useRelocation';
import {useConfiguration} from '../../../hooks/useConfiguration';
import {LocationPicker} from '../../shared/location/LocationPicker';
import {CurrentLocation} from './CurrentLocation';
import {RelocationSheet} from './RelocationSheet';

export function LocationSettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const {calculation} = useConfiguration();
  const flow = useRelocation();
  const [isSearching, setIsSearching] = useState(false);
  const picker = (
    <LocationPicker
      onPick={flow.startRelocation}
      onSearchingChange={setIsSearching}
    />
  );
  return (
    <Screen title={t('settings.location.title')}>
      {calculation !== null && !isSearching && (
        <CurrentLocation calculation={calculation} />
      )}
      {calculation === null && !isSearching && (
        <StatusMessage
          icon={MapPin}

          title={t('settings.location.choose')}
        />
      )}
      {calculation === null ? (
        picker
      ) : (
        <Section title={t('settings.location.change')}>{picker}</Section>
      )}
      <Footnote icon={Lock} text={t('settings.location.privacy')} />
      <RelocationSheet
        relocation={flow.pendingRelocation}
        onConfirm={flow.confirmRelocation}
        onClose={flow.cancelRelocation}
      />
    </Screen>
  );
}
