import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components';
import {useGuidanceStore} from '../../hooks/qibla/useGuidanceStore';
import {useFormatter} from '../../hooks/useFormatter';
import type {QiblaTarget} from '../../model/qibla/qiblaTarget';
import {CalibrationBanner} from './CalibrationBanner';
import {CompassDial} from './CompassDial';
import {describeBearing} from './describeBearing';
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
          value={describeBearing(bearingDegrees, t)}
        />
        <FactCard
          label={t('qibla.distance')}
          value={formatter.formatDistance(distanceKm)}
        />
      </Row>
    </>
  );
}
