import {addDays, type LocalDate} from '../../src/model/calendar/localDate';
import type {TimedLog} from '../../src/model/progress/completion';
import type {PauseDates} from '../../src/model/progress/pauseRules';
import {PRAYERS} from '../../src/model/schedule';
import {savePause} from '../../src/services/progress/pauseTracking';
import type {Scenario, Scenarios} from './scenario';
import {seedLogs, seedOnboardedUser, seedPremium} from './seeds';

interface HistoryOptions {
  /** Day patterns, as `createLogs` takes them. */
  days: readonly string[];
  pauses?: readonly PauseDates[];
  hasPremium?: boolean;
}

const TODAY = '2027-05-12';

/**
 * A pattern has one character for each prayer: `o` on time, `l` late, `.` not logged.
 * The last pattern is that of `endDate`.
 */
export function createLogs(
  dayPatterns: readonly string[],
  endDate: LocalDate = TODAY,
): TimedLog[] {
  return dayPatterns.flatMap((pattern, dayIndex) => {
    const date = addDays(endDate, dayIndex + 1 - dayPatterns.length);
    return PRAYERS.flatMap<TimedLog>((prayer, index) =>
      pattern[index] === '.'
        ? []
        : {date, prayer, timing: pattern[index] === 'l' ? 'late' : 'onTime'},
    );
  });
}

export function repeatDay(pattern: string, dayCount: number): string[] {
  return Array.from({length: dayCount}, () => pattern);
}

export function createProgressScenario({
  days,
  pauses = [],
  hasPremium = false,
}: HistoryOptions): Scenario {
  return {
    tab: 'ProgressTab',
    prepare: async services => {
      await seedOnboardedUser(services);
      await seedLogs(services, createLogs(days));
      for (const pause of pauses) {
        await savePause(services, pause);
      }
      if (hasPremium) {
        await seedPremium(services);
      }
    },
  };
}

/** Thursday 8 April to Wednesday 12 May. */
const FIVE_WEEKS = [
  'ooooo ooooo ooooo ooooo ooooo looo. ooooo',
  '.oooo ooooo .o.oo ..... ..... ..... .....',
  '..... ooooo looo. .oloo ooooo ooooo oo.lo',
  '.ooo. ooooo .l.oo loooo .oooo ooo.o ooool',
  '.oooo .o.oo ooooo loooo ooloo ooooo oo...',
].flatMap(week => week.split(' '));

const TYPICAL_HISTORY = {
  days: [...repeatDay('ooooo', 16), ...FIVE_WEEKS],
  pauses: [{startDate: '2027-04-18', endDate: '2027-04-22'}],
};

const PREMIUM = createProgressScenario({...TYPICAL_HISTORY, hasPremium: true});

const PAUSED = createProgressScenario({
  days: [...repeatDay('ooooo', 10), ...repeatDay('.....', 3)],
  pauses: [
    {startDate: '2026-12-28', endDate: '2027-01-02'},
    {startDate: '2027-04-12', endDate: '2027-04-17'},
    {startDate: '2027-05-10', endDate: null},
  ],
});

const PAUSE_ROUTES: Scenario['routes'] = [{name: 'PauseTracking'}];

export const PROGRESS_SCENARIOS = {
  progress: PREMIUM,
  'progress-30-days': {
    ...PREMIUM,
    steps: t => [{action: 'press', name: t('progress.days', {count: 30})}],
  },
  'progress-free': createProgressScenario(TYPICAL_HISTORY),
  'progress-empty': createProgressScenario({days: []}),
  'progress-first-log': createProgressScenario({
    days: ['l....'],
    hasPremium: true,
  }),
  'progress-complete-day': {
    ...createProgressScenario({
      days: repeatDay('ooooo', 120),
      hasPremium: true,
    }),
    now: '2027-05-12T23:00:00-04:00',
  },
  'progress-after-gap': createProgressScenario({
    days: [...repeatDay('ooooo', 12), ...repeatDay('.....', 9)],
  }),
  'progress-paused': PAUSED,
  'progress-paused-today': {...PAUSED, tab: 'TodayTab'},
  'progress-resume-dialog': {
    ...PAUSED,
    tab: 'TodayTab',
    steps: t => [{action: 'press', name: t('progress.pause.resume')}],
  },
  'progress-pause-off': {prepare: seedOnboardedUser, routes: PAUSE_ROUTES},
  'progress-pause-on': {...PAUSED, routes: PAUSE_ROUTES},
  'progress-pause-tomorrow': {
    ...createProgressScenario({days: repeatDay('ooooo', 3)}),
    now: '2027-05-12T23:00:00-04:00',
    routes: PAUSE_ROUTES,
    steps: t => [{action: 'press', name: t('progress.pause.startTomorrow')}],
  },
  'progress-pause-edit': {
    ...createProgressScenario(TYPICAL_HISTORY),
    routes: PAUSE_ROUTES,
    steps: t => [{action: 'press', name: t('progress.days', {count: 5})}],
  },
} satisfies Scenarios;
