import type {NavigatorScreenParams} from '@react-navigation/native';
import {ABOUT_SCREENS, type AboutParamList} from '../screens/about/routes';
import {FOCUS_SCREENS, type FocusParamList} from '../screens/focus/routes';
import {
  PROGRESS_SCREENS,
  type ProgressParamList,
} from '../screens/progress/routes';
import {QIBLA_SCREENS, type QiblaParamList} from '../screens/qibla/routes';
import {
  RAMADAN_SCREENS,
  type RamadanParamList,
} from '../screens/ramadan/routes';
import {
  REMINDERS_SCREENS,
  type RemindersParamList,
} from '../screens/reminders/routes';
import {
  SETTINGS_SCREENS,
  type SettingsParamList,
} from '../screens/settings/routes';
import {
  SUBSCRIPTION_SCREENS,
  type SubscriptionParamList,
} from '../screens/subscription/routes';
import {TRAVEL_SCREENS, type TravelParamList} from '../screens/travel/routes';

export type TabParamList = {
  TodayTab: undefined;
  ProgressTab: undefined;
  SettingsTab: undefined;
};

export type FeatureParamList = AboutParamList &
  FocusParamList &
  ProgressParamList &
  QiblaParamList &
  RamadanParamList &
  RemindersParamList &
  SettingsParamList &
  SubscriptionParamList &
  TravelParamList;

export type StackParamList = FeatureParamList & {
  OnboardingFlow: undefined;
  MainTabs: NavigatorScreenParams<TabParamList> | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}

/** The screens that are pushed over the tabs. */
export const FEATURE_SCREENS = {
  ...ABOUT_SCREENS,
  ...FOCUS_SCREENS,
  ...PROGRESS_SCREENS,
  ...QIBLA_SCREENS,
  ...RAMADAN_SCREENS,
  ...REMINDERS_SCREENS,
  ...SETTINGS_SCREENS,
  ...SUBSCRIPTION_SCREENS,
  ...TRAVEL_SCREENS,
};
