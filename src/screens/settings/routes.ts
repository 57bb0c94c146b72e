import type {ScreenRegistry} from '../shared/screenRegistry';
import {LocationSettingsScreen} from './LocationSettingsScreen';
import {TimetableScreen} from './TimetableScreen';

export type SettingsParamList = {
  LocationSettings: undefined;
  Timetable: {date: string};
};

export const SETTINGS_SCREENS: ScreenRegistry<SettingsParamList> = {
  LocationSettings: LocationSettingsScreen,
  Timetable: TimetableScreen,
};
