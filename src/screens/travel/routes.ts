import type {ScreenRegistry} from '../shared/screenRegistry';
import {
  type MosqueDetailParams,
  MosqueDetailScreen,
} from './roadTrip/MosqueDetailScreen';
import {TravelScreen} from './TravelScreen';

export type TravelParamList = {
  Travel: undefined;
  MosqueDetail: MosqueDetailParams;
};

export const TRAVEL_SCREENS: ScreenRegistry<TravelParamList> = {
  Travel: TravelScreen,
  MosqueDetail: MosqueDetailScreen,
};
