import type {LocalDate} from '../../model/calendar/localDate';
import type {ScreenRegistry} from '../shared/screenRegistry';
import {IqamaSettingsScreen} from './iqama/IqamaSettingsScreen';
import {LocationSettingsScreen} from './location/LocationSettingsScreen';
import {TimeZoneSettingsScreen} from './location/TimeZoneSettingsScreen';
import {MadhabSettingsScreen} from './MadhabSettingsScreen';
import {AdjustmentSettingsScreen} from './method/AdjustmentSettingsScreen';
import {MethodSettingsScreen} from './method/MethodSettingsScreen';
import {MatchMosqueScreen} from './mosque/MatchMosqueScreen';
import {TimetableScreen} from './timetable/TimetableScreen';

export type SettingsParamList = {
  LocationSettings: undefined;
  TimeZoneSettings: undefined;
  MethodSettings: undefined;
  AdjustmentSettings: undefined;
  MatchMosque: undefined;
  MadhabSettings: undefined;
  IqamaSettings: undefined;
  Timetable: {date: LocalDate};
};

export const SETTINGS_SCREENS: ScreenRegistry<SettingsParamList> = {
  LocationSettings: LocationSettingsScreen,
  TimeZoneSettings: TimeZoneSettingsScreen,
  MethodSettings: MethodSettingsScreen,
  AdjustmentSettings: AdjustmentSettingsScreen,
  MatchMosque: MatchMosqueScreen,
  MadhabSettings: MadhabSettingsScreen,
  IqamaSettings: IqamaSettingsScreen,
  Timetable: TimetableScreen,
};
