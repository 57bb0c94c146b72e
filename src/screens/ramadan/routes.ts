import type {ScreenRegistry} from '../shared/screenRegistry';
import {RamadanScreen} from './RamadanScreen';

export type RamadanParamList = {
  Ramadan: undefined;
};

export const RAMADAN_SCREENS: ScreenRegistry<RamadanParamList> = {
  Ramadan: RamadanScreen,
};
