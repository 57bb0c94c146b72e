import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Footnote, Pill, Screen, StatusMessage} from '../../components';
import {useCompassAvailability} from '../../hooks/qibla/useCompassAvailability';
import {useQiblaTarget} from '../../hooks/qibla/useQiblaTarget';
import {useConfiguration} from '../../hooks/useConfiguration';
import {useFormatter} from '../../hooks/useFormatter';
import type {Coordinates} from '../../model/geo/coordinates';
import {NoLocationCard} from '../shared/NoLocationCard';
import {CompassUnavailable} from './CompassUnavailable';
import {LiveCompass} from './LiveCompass';

interface QiblaContentProps {
  position: Coordinates;
  onChangeLocation: () => void;
}

export function QiblaScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const location = useConfiguration().calculation?.location;
  if (location === undefined) {
    return (
      <Screen title={t('qibla.title')}>
        <NoLocationCard title={t('qibla.noLocation')} />
      </Screen>
    );
  }

  function openLocationSettings(): void {
    navigation.navigate('LocationSettings');
  }

  const name = formatter.formatLocationName(location);
  return (
    <Screen
      title={t('qibla.title')}
      headerAccessory={
        <Box maxWidth="55%">
          <Pill
            icon={MapPin}
            label={name}
            accessibilityLabel={t('today.changeLocation', {name})}
            onPress={openLocationSettings}
          />
        </Box>
      }>
      <QiblaContent
        position={location}
        onChangeLocation={openLocationSettings}
      />
    </Screen>
  );
}

function QiblaContent({
  position,
  onChangeLocation,
}: QiblaContentProps): ReactNode {
  const {t} = useTranslation();
  const target = useQiblaTarget(position);
  const isCompassAvailable = useCompassAvailability();
  if (target.proximity === 'atKaaba') {
    return (
      <StatusMessage
        icon={MapPinCheck}
        title={t('qibla.atKaaba.title')}
        message={t('qibla.atKaaba.message')}
        actions={[
          {
            label: t('qibla.atKaaba.action'),
            variant: 'secondary',
            onPress: onChangeLocation,
          },
        ]}
      />
    );
  }
  return (
    <>
      {isCompassAvailable === true && <LiveCompass target={target} />}
      {isCompassAvailable === false && <CompassUnavailable target={target} />}
      {target.proximity === 'near' && <Footnote text={t('qibla.nearKaaba')} />}
    </>
  );
}
