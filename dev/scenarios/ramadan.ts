import type {TFunction} from 'i18next';
import {FAST_REMINDER_KINDS} from '../../src/model/ramadan/fastReminder';
import {
  createFastDraft,
  type MissedFastDraft,
} from '../../src/model/ramadan/missedFast';
import {adjustRamadan} from '../../src/model/ramadan/period';
import {createBlockDraft} from '../../src/model/ramadan/readingBlock';
import {changeFastReminder} from '../../src/services/ramadan/fastReminders';
import {saveMissedFast} from '../../src/services/ramadan/missedFasts';
import {saveRamadanDates} from '../../src/services/ramadan/ramadanDates';
import {saveReadingBlock} from '../../src/services/ramadan/readingBlocks';
import {saveSettings} from '../../src/services/settings/saveSettings';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import type {Scenario, Scenarios} from './scenario';
import {seedOnboardedUser, seedPremium} from './seeds';

type Seed = NonNullable<Scenario['prepare']>;

const DAY_8_AFTERNOON = '2027-02-15T14:33:00-05:00';
const TWELVE_DAYS_BEFORE = '2027-01-27T14:33:00-05:00';

function createFastsSeed(drafts: readonly MissedFastDraft[]): Seed {
  return async services => {
    for (const draft of drafts) {
      await saveMissedFast(services, draft);
    }
  };
}

const seedFastsOf1448 = createFastsSeed([
  {...createFastDraft(1448, '2027-02-17'), madeUpOn: '2027-04-05'},
  {...createFastDraft(1448, '2027-02-18'), reason: 'travel'},
  {...createFastDraft(1448, '2027-02-19'), reason: 'travel'},
]);

const seedEarlierFasts = createFastsSeed([
  createFastDraft(1432, '2011-08-20'),
  {...createFastDraft(1447, '2026-03-02'), reason: 'illness'},
  {...createFastDraft(1447, '2026-03-03'), reason: 'illness'},
]);

function createBlocksSeed(hijriYear: number): Seed {
  return async services => {
    const draft = createBlockDraft(hijriYear);
    services.fakes.notifier.permission = 'granted';
    await saveReadingBlock(services, {
      ...draft,
      time: '06:30',
      durationMin: 20,
    });
    await saveReadingBlock(services, {
      ...draft,
      time: '16:00',
      durationMin: 45,
      days: [5, 6, 7],
    });
  };
}

async function seedFastReminders(services: FakeServices): Promise<void> {
  services.fakes.notifier.permission = 'granted';
  for (const kind of FAST_REMINDER_KINDS) {
    await changeFastReminder(services, {kind, enabled: true});
  }
}

function denyNotifications({fakes}: FakeServices): void {
  fakes.notifier.permission = 'denied';
}

/** The Ramadan screen of a user in Toronto, after `seeds`. */
function createScreenScenario(...seeds: Seed[]): Scenario {
  return {
    routes: [{name: 'Ramadan'}],
    prepare: async services => {
      await seedOnboardedUser(services);
      for (const seed of seeds) {
        await seed(services);
      }
    },
  };
}

function createPressSteps(
  listNames: (t: TFunction) => string[],
): Scenario['steps'] {
  return t => listNames(t).map(name => ({action: 'press', name}));
}

const LEDGER = createScreenScenario(seedFastsOf1448);
const SEVERAL_YEARS = createScreenScenario(seedFastsOf1448, seedEarlierFasts);
const REMINDERS_STEPS = createPressSteps(t => [
  t('ramadan.sections.reminders'),
]);
const QURAN_STEPS = createPressSteps(t => [t('ramadan.sections.quran')]);
const SHOW_1448_STEPS = createPressSteps(t => [
  t('ramadan.offer.show', {year: 1448}),
]);

export const RAMADAN_SCENARIOS = {
  ramadan: LEDGER,
  'ramadan-empty': createScreenScenario(),
  'ramadan-all-made-up': createScreenScenario(
    createFastsSeed([
      {...createFastDraft(1448, '2027-02-17'), madeUpOn: '2027-04-05'},
    ]),
  ),
  'ramadan-several-years': SEVERAL_YEARS,
  'ramadan-period-picker': {
    ...SEVERAL_YEARS,
    steps: createPressSteps(t => [t('ramadan.picker.title')]),
  },
  'ramadan-long-ago': {
    ...SEVERAL_YEARS,
    steps: createPressSteps(t => [
      t('ramadan.picker.title'),
      t('ramadan.picker.remaining', {count: 1}),
    ]),
  },
  'ramadan-add-fast': {
    ...LEDGER,
    steps: createPressSteps(t => [t('ramadan.fast.add'), t('common.save')]),
  },
  'ramadan-edit-fast': {
    ...LEDGER,
    steps: createPressSteps(t => [t('ramadan.dayNumber', {day: 10})]),
  },
  'ramadan-make-up': {
    ...LEDGER,
    steps: createPressSteps(t => [t('ramadan.fast.makeUp')]),
  },
  'ramadan-adjust-dates': {
    ...LEDGER,
    steps: createPressSteps(t => [
      t('ramadan.adjust.title'),
      t('common.increase', {name: t('ramadan.adjust.firstDay')}),
    ]),
  },
  'ramadan-fast-outside-month': createScreenScenario(
    createFastsSeed([createFastDraft(1448, '2027-02-08')]),
    services => saveRamadanDates(services, adjustRamadan(1448, 1, 29)),
  ),
  'ramadan-approaching': {
    ...createScreenScenario(seedEarlierFasts),
    now: TWELVE_DAYS_BEFORE,
  },
  'ramadan-upcoming': {
    ...createScreenScenario(),
    now: TWELVE_DAYS_BEFORE,
    steps: SHOW_1448_STEPS,
  },
  'ramadan-current': {
    ...createScreenScenario(
      createFastsSeed([createFastDraft(1448, '2027-02-11')]),
    ),
    now: DAY_8_AFTERNOON,
    steps: SHOW_1448_STEPS,
  },
  'ramadan-reminders': {
    ...createScreenScenario(seedFastReminders),
    now: DAY_8_AFTERNOON,
    steps: REMINDERS_STEPS,
  },
  'ramadan-reminders-denied': {
    ...createScreenScenario(denyNotifications),
    steps: REMINDERS_STEPS,
  },
  'ramadan-no-location': {
    routes: [{name: 'Ramadan'}],
    prepare: services => saveSettings(services, {onboarded: true}),
    steps: REMINDERS_STEPS,
  },
  'ramadan-quran': {
    ...createScreenScenario(seedPremium, createBlocksSeed(1448)),
    now: DAY_8_AFTERNOON,
    steps: QURAN_STEPS,
  },
  'ramadan-quran-reuse': {
    ...createScreenScenario(seedPremium, createBlocksSeed(1448)),
    steps: QURAN_STEPS,
  },
  'ramadan-quran-add': {
    ...createScreenScenario(seedPremium),
    steps: createPressSteps(t => [
      t('ramadan.sections.quran'),
      t('ramadan.quran.add'),
    ]),
  },
  'ramadan-quran-no-location': {
    routes: [{name: 'Ramadan'}],
    prepare: async services => {
      await saveSettings(services, {onboarded: true});
      await seedPremium(services);
    },
    steps: QURAN_STEPS,
  },
  'ramadan-quran-locked': {...createScreenScenario(), steps: QURAN_STEPS},
  'ramadan-today': {now: DAY_8_AFTERNOON, prepare: seedOnboardedUser},
  'ramadan-eid-question': {
    now: '2027-03-08T20:00:00-05:00',
    prepare: seedOnboardedUser,
  },
} satisfies Scenarios;
