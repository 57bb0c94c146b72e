import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Pill, Screen} from '../../components';
import {useCompassAvailability} from '../../hooks/qibla/useCompassAvailability';
import {useQiblaOrigin} from '../../hooks/qibla/useQiblaOrigin';
import {useQiblaTarget} from '../../hooks/qibla/useQiblaTarget';
import {useConfiguration} from '../../hooks/useConfiguration';
import {useFormatter} from '../../hooks/useFormatter';
import type {NamedLocation} from '../../model/location/namedLocation';
import {useIsLargeText} from '../../theme';
import {NoLocationCard} from '../shared/NoLocationCard';
import {CompassUnavailable} from './CompassUnavailable';
import {LiveCompass} from './LiveCompass';
import {
  AtKaabaCard,
  FixFailureBanner,
  OriginNotice,
  type OriginProps,
  PositionRequestCard,
} from './OriginPrompts';

export function QiblaScreen(): ReactNode {
  const {t} = useTranslation();
  const location = useConfiguration().calculation?.location;
  if (location === undefined) {
    return (
      <Screen title={t('qibla.title')}>
        <NoLocationCard skyPhase="morning" title={t('qibla.noLocation')} />
      </Screen>
    );
  }
  // The key discards a device fix when the saved location changes.
  return (
    <QiblaWithLocation
      key={`${location.latitude},${location.longitude}`}
      savedLocation={location}
    />
  );
}

function QiblaWithLocation({
  savedLocation,
}: {
  savedLocation: NamedLocation;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const origin = useQiblaOrigin(savedLocation);
  const name = formatter.formatLocationName(origin.location);
  return (
    <Screen
      title={t('qibla.title')}
      headerAccessory={
        <Box maxWidth={isLargeText ? '100%' : '65%'}>
          <Pill
            icon={MapPin}
            label={name}
            accessibilityLabel={t('today.changeLocation', {name})}
            onPress={() => navigation.navigate('LocationSettings')}
          />
        </Box>
      }>
      <FixFailureBanner origin={origin} />
      <QiblaContent origin={origin} />
    </Screen>
  );
}

function QiblaContent({origin}: OriginProps): ReactNode {
  const target = useQiblaTarget(origin.location);
  const isCompassAvailable = useCompassAvailability();
  const [isSavedLocationConfirmed, setIsSavedLocationConfirmed] =
    useState(false);
  const {proximity} = target;

  if (proximity === 'atKaaba') {
    // A saved location this close is usually Makkah's city centre, not the user's position.
    return origin.isDeviceFix ? (
      <AtKaabaCard origin={origin} />
    ) : (
      <PositionRequestCard origin={origin} />
    );
  }
  if (
    proximity === 'inMakkah' &&
    !origin.isDeviceFix &&
    !isSavedLocationConfirmed
  ) {
    return (
      <PositionRequestCard
        origin={origin}
        onConfirmSavedLocation={() => setIsSavedLocationConfirmed(true)}
      />
    );
  }
  return (
    <>
      {isCompassAvailable === true && <LiveCompass target={target} />}
      {isCompassAvailable === false && <CompassUnavailable target={target} />}
      {proximity !== 'far' && <OriginNotice origin={origin} />}
    </>
  );
}
