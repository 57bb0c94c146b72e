import type {ScreenRegistry} from '../shared/screenRegistry';
import {FocusAccessScreen} from './FocusAccessScreen';
import {FocusSetupScreen} from './FocusSetupScreen';

export type FocusParamList = {
  FocusSetup: undefined;
  FocusAccess: undefined;
};

export const FOCUS_SCREENS: ScreenRegistry<FocusParamList> = {
  FocusSetup: FocusSetupScreen,
  FocusAccess: FocusAccessScreen,
};
