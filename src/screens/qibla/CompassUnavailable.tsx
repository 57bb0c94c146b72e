import CompassIcon from 'lucide-react-native/icons/compass';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, GradientCard, Text} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {
  getCompassPoint,
  type QiblaTarget,
  roundBearing,
} from '../../model/qibla/qiblaTarget';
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
        <KaabaMarker size={64} />
        <Text variant="small" color="onSky" align="center">
          {t('qibla.bearing')}
        </Text>
        <Text variant="display" color="onSky">
          {t('qibla.degrees', {count: roundBearing(bearingDegrees)})}
        </Text>
        <Text color="onSky" align="center">
          {t('qibla.unavailable.reference', {
            point: t(`qibla.points.${getCompassPoint(bearingDegrees)}`),
          })}
        </Text>
      </GradientCard>
      <FactCard
        label={t('qibla.distance')}
        value={formatter.formatDistance(distanceKm)}
      />
    </>
  );
}
