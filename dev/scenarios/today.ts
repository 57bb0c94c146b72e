import {saveSettings} from '../../src/services/settings/saveSettings';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {TROMSO} from './locations';
import type {Scenarios} from './scenario';
import {seedIqamaOffsets, seedLogs, seedOnboardedUser} from './seeds';

async function seedTypicalDay(services: FakeServices): Promise<void> {
  await seedOnboardedUser(services);
  await seedIqamaOffsets(services);
  await seedLogs(services, [
    {date: '2027-05-12', prayer: 'fajr', timing: 'late'},
    {date: '2027-05-12', prayer: 'dhuhr', note: 'At the office prayer room'},
  ]);
}

const MIDNIGHT_SUN = {
  now: '2027-06-21T10:00:00+02:00',
  prepare: (services: FakeServices) => seedOnboardedUser(services, TROMSO),
};

export const TODAY_SCENARIOS = {
  'no-logs': {prepare: seedOnboardedUser},
  today: {prepare: seedTypicalDay},
  'today-afternoon': {
    now: '2027-05-12T17:30:00-04:00',
    prepare: seedTypicalDay,
  },
  'today-friday-dawn': {
    now: '2027-05-14T05:00:00-04:00',
    prepare: seedTypicalDay,
  },
  'today-after-midnight': {
    now: '2027-05-13T00:30:00-04:00',
    prepare: seedTypicalDay,
  },
  'today-yesterday': {
    now: '2027-05-13T21:15:00-04:00',
    prepare: seedTypicalDay,
    steps: t => [{action: 'press', name: t('today.previousDay')}],
  },
  'today-log-sheet': {
    prepare: seedTypicalDay,
    steps: t => [{action: 'longPress', name: t('common.prayers.dhuhr')}],
  },
  'today-remove-log': {
    prepare: seedTypicalDay,
    steps: t => [{action: 'press', name: t('common.prayers.dhuhr')}],
  },
  'today-save-failure': {
    prepare: async services => {
      await seedOnboardedUser(services);
      services.fakes.sqlDriver.failurePattern = /^insert/;
    },
    steps: t => [{action: 'press', name: t('common.prayers.dhuhr')}],
  },
  'today-midnight-sun': MIDNIGHT_SUN,
  'today-estimate-reason': {
    ...MIDNIGHT_SUN,
    steps: t => [{action: 'press', name: t('today.estimate.notice')}],
  },
  'today-no-location': {
    prepare: services => saveSettings(services, {onboarded: true}),
  },
} satisfies Scenarios;
