import type {ScreenRegistry} from '../shared/screenRegistry';
import {PauseTrackingScreen} from './PauseTrackingScreen';

export type ProgressParamList = {
  PauseTracking: undefined;
};

export const PROGRESS_SCREENS: ScreenRegistry<ProgressParamList> = {
  PauseTracking: PauseTrackingScreen,
};
