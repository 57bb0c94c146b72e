import CompassIcon from 'lucide-react-native/icons/compass';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, GradientCard, Text} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {type QiblaTarget, roundBearing} from '../../model/qibla/qiblaTarget';
import {describeBearing} from './describeBearing';
import {FactCard} from './FactCard';
import {KaabaMarker} from './KaabaMarker';

interface CompassUnavailableProps {
  target: QiblaTarget;
}

export function CompassUnavailable({
  target: {bearingDegrees, declinationDegrees, distanceKm},
}: CompassUnavailableProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const magneticBearing = roundBearing(bearingDegrees - declinationDegrees);
  return (
    <>
      <Banner
        icon={CompassIcon}
        title={t('qibla.unavailable.title')}
        message={t('qibla.unavailable.message', {
          angle: t('qibla.degrees', {count: magneticBearing}),
        })}
      />
      <GradientCard alignItems="center" gap="sm" paddingVertical="xxl">
        <KaabaMarker size={80} />
        <Text variant="small" color="onSky" align="center">
          {t('qibla.bearing')}
        </Text>
        <Text variant="title" color="onSky" align="center">
          {describeBearing(bearingDegrees, t)}
        </Text>
        <Text variant="caption" color="onSky" align="center">
          {t('qibla.unavailable.reference')}
        </Text>
      </GradientCard>
      <FactCard
        label={t('qibla.distance')}
        value={formatter.formatDistance(distanceKm)}
      />
    </>
  );
}
