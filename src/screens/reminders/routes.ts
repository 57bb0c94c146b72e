import type {ScreenRegistry} from '../shared/screenRegistry';
import {ReminderPrayersScreen} from './ReminderPrayersScreen';

export type RemindersParamList = {
  ReminderPrayers: undefined;
};

export const REMINDERS_SCREENS: ScreenRegistry<RemindersParamList> = {
  ReminderPrayers: ReminderPrayersScreen,
};
