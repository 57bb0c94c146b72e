import type {ScreenRegistry} from '../shared/screenRegistry';
import {PrivacyScreen} from './PrivacyScreen';
import {TermsScreen} from './TermsScreen';

export type AboutParamList = {
  Privacy: undefined;
  Terms: undefined;
};

export const ABOUT_SCREENS: ScreenRegistry<AboutParamList> = {
  Privacy: PrivacyScreen,
  Terms: TermsScreen,
};
