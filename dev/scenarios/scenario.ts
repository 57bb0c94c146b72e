import type {InitialState} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {FeatureParamList, TabParamList} from '../../src/navigation/routes';
import type {FakeServices} from '../../test/fakes/createFakeServices';

/** A Wednesday between Dhuhr and Asr in Toronto, two months after Ramadan 1448. */
export const DEFAULT_NOW = '2027-05-12T14:33:00-04:00';

/** `name` is part of a control's accessible name. */
export type ScenarioStep =
  | {action: 'press' | 'longPress'; name: string}
  | {action: 'type'; name: string; text: string};

type FeatureRoute = {
  [Name in keyof FeatureParamList]: {
    name: Name;
    params?: FeatureParamList[Name];
  };
}[keyof FeatureParamList];

/** One state of the app, for the preview, screenshots and tests. */
export interface Scenario {
  /** ISO 8601 instant. `DEFAULT_NOW` when omitted. */
  now?: string;
  /** Seeds the database and sets up the fakes before the app renders. */
  prepare?: (services: FakeServices) => Promise<void> | void;
  tab?: keyof TabParamList;
  /** Screens pushed over the tab. */
  routes?: FeatureRoute[];
  /** What the screenshot command does before its capture, such as opening a sheet. */
  steps?: (t: TFunction) => ScenarioStep[];
}

export type Scenarios = Record<string, Scenario>;

export function getNavigationState({
  tab,
  routes = [],
}: Scenario): InitialState | undefined {
  if (tab === undefined && routes.length === 0) {
    return undefined;
  }
  return {
    routes: [
      {name: 'MainTabs', state: {routes: [{name: tab ?? 'TodayTab'}]}},
      ...routes,
    ],
  };
}
