import type {ScreenRegistry} from '../shared/screenRegistry';
import {QiblaScreen} from './QiblaScreen';

export type QiblaParamList = {
  Qibla: undefined;
};

export const QIBLA_SCREENS: ScreenRegistry<QiblaParamList> = {
  Qibla: QiblaScreen,
};
