import type {TFunction} from 'i18next';
import {getCompassPoint, roundBearing} from '../../model/qibla/qiblaTarget';

/** For example, "55° northeast". */
export function describeBearing(bearingDegrees: number, t: TFunction): string {
  return t('qibla.bearingValue', {
    angle: t('qibla.degrees', {count: roundBearing(bearingDegrees)}),
    point: t(`qibla.points.${getCompassPoint(bearingDegrees)}`),
  });
}
