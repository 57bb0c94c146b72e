import type {ScreenRegistry} from '../shared/screenRegistry';
import {TravelScreen} from './TravelScreen';

export type TravelParamList = {
  Travel: undefined;
};

export const TRAVEL_SCREENS: ScreenRegistry<TravelParamList> = {
  Travel: TravelScreen,
};
