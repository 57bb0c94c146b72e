import type {ScreenRegistry} from '../shared/screenRegistry';
import {AboutScreen} from './AboutScreen';
import {PrivacyScreen} from './PrivacyScreen';
import {TermsScreen} from './TermsScreen';

export type AboutParamList = {
  About: undefined;
  Privacy: undefined;
  Terms: undefined;
};

export const ABOUT_SCREENS: ScreenRegistry<AboutParamList> = {
  About: AboutScreen,
  Privacy: PrivacyScreen,
  Terms: TermsScreen,
};
