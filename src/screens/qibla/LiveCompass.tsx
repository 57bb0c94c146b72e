import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components';
import {useGuidanceStore} from '../../hooks/qibla/useGuidanceStore';
import {useFormatter} from '../../hooks/useFormatter';
import {
  getCompassPoint,
  type QiblaTarget,
  roundBearing,
} from '../../model/qibla/qiblaTarget';
import {CalibrationBanner} from './CalibrationBanner';
import {CompassDial} from './CompassDial';
import {FactCard} from './FactCard';
import {TurnPrompt} from './TurnPrompt';

interface LiveCompassProps {
  target: QiblaTarget;
}

export function LiveCompass({target}: LiveCompassProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const store = useGuidanceStore(target);
  const {bearingDegrees, distanceKm} = target;
  return (
    <>
      <CalibrationBanner store={store} />
      <TurnPrompt store={store} />
      <CompassDial store={store} bearingDegrees={bearingDegrees} />
      <Row alignItems="stretch" flexWrap="wrap" gap="md">
        <FactCard
          label={t('qibla.bearing')}
          value={t('qibla.bearingValue', {
            angle: t('qibla.degrees', {count: roundBearing(bearingDegrees)}),
            point: t(`qibla.points.${getCompassPoint(bearingDegrees)}`),
          })}
        />
        <FactCard
          label={t('qibla.distance')}
          value={formatter.formatDistance(distanceKm)}
        />
      </Row>
    </>
  );
}
