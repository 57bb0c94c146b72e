import {TORONTO} from '../../dev/scenarios/locations';
import {getLocalDate} from '../../src/model/calendar/timeZone';
import {DEFAULT_FOCUS_CONFIG} from '../../src/model/focus/focusConfig';
import type {NamedLocation} from '../../src/model/location/namedLocation';
import type {ReminderInputs} from '../../src/model/reminders/checkIn';
import {suggestCalculationSettings} from '../../src/model/schedule';
import type {Configuration} from '../../src/model/settings/configuration';
import {
  DEFAULT_SETTINGS,
  type Settings,
} from '../../src/model/settings/settings';

interface Overrides
  extends
    Partial<Omit<Configuration, 'settings'>>,
    Partial<Pick<ReminderInputs, 'logs' | 'snoozes'>> {
  settings?: Partial<Settings>;
  location?: NamedLocation;
}

/** The planner's inputs at the ISO instant `now`: Toronto with every reminder off, then `overrides`. */
export function createReminderInputs(
  now: string,
  overrides: Overrides = {},
): ReminderInputs {
  const {
    location = TORONTO,
    logs = [],
    snoozes = [],
    settings,
    ...fields
  } = overrides;
  const calculation = {...suggestCalculationSettings(location), location};
  const {timeZone} = location;
  return {
    now: new Date(now),
    today: getLocalDate(new Date(now), timeZone),
    calculation,
    logs,
    snoozes,
    configuration: {
      settings: {...DEFAULT_SETTINGS, ...settings},
      device: {language: 'en', timeZone, uses24HourClock: false},
      language: 'en',
      calculation,
      iqamaOffsets: [],
      focusConfig: DEFAULT_FOCUS_CONFIG,
      trackingPauses: [],
      adjustedRamadans: [],
      fastReminders: [],
      readingBlocks: [],
      entitlement: null,
      ...fields,
    },
  };
}
