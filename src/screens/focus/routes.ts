import type {ScreenRegistry} from '../shared/screenRegistry';
import {FocusSetupScreen} from './FocusSetupScreen';

export type FocusParamList = {
  FocusSetup: undefined;
};

export const FOCUS_SCREENS: ScreenRegistry<FocusParamList> = {
  FocusSetup: FocusSetupScreen,
};
