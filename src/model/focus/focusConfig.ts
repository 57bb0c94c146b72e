import {ISO_WEEKDAYS} from '../calendar/localDate';
import {type Prayer, PRAYERS} from '../schedule';

export const MAX_FOCUS_MARGIN_MINUTES = 30;

export interface FocusConfig {
  enabled: boolean;
  /** Opaque. Empty when no app is selected. */
  appSelectionToken: string;
  /** The number of apps and categories in the selection, for display only. */
  appCount?: number;
  prayers: readonly Prayer[];
  /** ISO weekdays. */
  days: readonly number[];
  beforeMin: number;
  afterMin: number;
}

export const DEFAULT_FOCUS_CONFIG: FocusConfig = {
  enabled: false,
  appSelectionToken: '',
  appCount: 0,
  prayers: PRAYERS,
  days: ISO_WEEKDAYS,
  beforeMin: 5,
  afterMin: 20,
};

export function hasZeroLengthWindow(config: FocusConfig): boolean {
  return config.beforeMin + config.afterMin === 0;
}
