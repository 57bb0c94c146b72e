import type {FocusConfig} from '../../src/model/focus';
import {replaceTrackingPauses} from '../../src/services/db/queries/trackingPauses';
import {
  checkFocusAccess,
  saveAppSelection,
  saveFocusConfig,
} from '../../src/services/focus/focusOperations';
import {saveSettings} from '../../src/services/settings/saveSettings';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import type {FakeFocusShield} from '../../test/fakes/FakeFocusShield';
import type {Scenario, Scenarios} from './scenario';
import {createPendingPromise, seedOnboardedUser, seedPremium} from './seeds';

type Seed = (services: FakeServices) => unknown;

const SELECTED_APPS = [
  'Arcade',
  'Chatter',
  'Clips',
  'Feed',
  'Market',
  'Stream',
];
/** Three minutes before Dhuhr. */
const BEFORE_DHUHR = '2027-05-12T13:12:00-04:00';

/** A subscriber with access, six apps, and the default schedule apart from `changes`. */
export async function seedFocus(
  services: FakeServices,
  changes: Partial<FocusConfig> = {},
): Promise<void> {
  const {focusShield} = services.fakes;
  await seedSubscriber(services);
  focusShield.setAllGrants(true);
  await saveAppSelection(services, focusShield.createSelection(SELECTED_APPS));
  await saveFocusConfig(services, {enabled: true, ...changes});
}

async function seedSubscriber(services: FakeServices): Promise<void> {
  await seedOnboardedUser(services);
  await seedPremium(services);
}

function seedAndroid(services: FakeServices): void {
  services.platform = 'android';
  services.fakes.focusShield.system.platform = 'android';
}

function createConfigSeed(changes: Partial<FocusConfig>): Seed {
  return services => seedFocus(services, changes);
}

function createShieldSeed(update: (shield: FakeFocusShield) => void): Seed {
  return services => update(services.fakes.focusShield);
}

/** A subscription whose checks have all failed since the ISO instant `lastCheckedAt`. */
function createOfflineSeed(lastCheckedAt: string): Seed {
  return services => {
    services.fakes.device.hasNetwork = false;
    services.api.checkEntitlement = () =>
      Promise.reject(new Error('Network Error'));
    const clock = {getNow: () => new Date(lastCheckedAt)};
    return seedPremium({...services, clock});
  };
}

/** Opens Setup after running `seeds` in order. */
function createSetupScenario(...seeds: Seed[]): Scenario {
  return {
    routes: [{name: 'FocusSetup'}],
    prepare: async services => {
      for (const seed of seeds) {
        await seed(services);
      }
    },
  };
}

const revokeAccess = createShieldSeed(shield => shield.setAllGrants(false));
const ACCESS_ROUTES: Scenario['routes'] = [
  {name: 'FocusSetup'},
  {name: 'FocusAccess'},
];

export const FOCUS_SCENARIOS = {
  'focus-today-scheduled': {prepare: seedFocus},
  'focus-today-active': {now: BEFORE_DHUHR, prepare: seedFocus},
  'focus-end-offer': {
    now: '2027-05-12T13:24:00-04:00',
    prepare: seedFocus,
    steps: t => [{action: 'press', name: t('common.prayers.dhuhr')}],
  },
  'focus-scheduled': createSetupScenario(
    createConfigSeed({
      prayers: ['dhuhr', 'asr', 'maghrib', 'isha'],
      days: [1, 2, 3, 4, 5],
    }),
  ),
  'focus-active': {...createSetupScenario(seedFocus), now: BEFORE_DHUHR},
  'focus-first-use': createSetupScenario(seedSubscriber),
  'focus-explanation': {
    ...createSetupScenario(seedSubscriber),
    routes: ACCESS_ROUTES,
  },
  'focus-android-checklist': {
    ...createSetupScenario(
      seedAndroid,
      seedSubscriber,
      createShieldSeed(shield => shield.setGrant('usageAccess', true)),
    ),
    routes: ACCESS_ROUTES,
  },
  'focus-picker': {
    ...createSetupScenario(seedFocus),
    steps: t => [{action: 'press', name: t('focus.apps.title')}],
  },
  'focus-picker-cancelled': createSetupScenario(
    createConfigSeed({appSelectionToken: '', appCount: 0}),
  ),
  'focus-revoked': createSetupScenario(seedFocus, revokeAccess),
  'focus-android-revoked': createSetupScenario(
    seedAndroid,
    seedFocus,
    createShieldSeed(shield => shield.setGrant('overlay', false)),
  ),
  'focus-confirm-apps': createSetupScenario(
    seedFocus,
    revokeAccess,
    checkFocusAccess,
    createShieldSeed(shield => shield.setAllGrants(true)),
  ),
  'focus-zero-length': createSetupScenario(
    createConfigSeed({beforeMin: 0, afterMin: 0}),
  ),
  'focus-nothing-selected': createSetupScenario(
    createConfigSeed({prayers: [], days: []}),
  ),
  'focus-paused': createSetupScenario(seedFocus, ({database, createUuid}) =>
    database.write(connection =>
      replaceTrackingPauses(connection, [
        {id: createUuid(), startDate: '2027-05-11', endDate: null},
      ]),
    ),
  ),
  'focus-scheduling-failure': createSetupScenario(
    seedFocus,
    createShieldSeed(shield => shield.failingMethods.add('schedule')),
  ),
  'focus-unsupported': createSetupScenario(
    seedSubscriber,
    createShieldSeed(shield => {
      shield.isSupported = false;
    }),
  ),
  'focus-loading': createSetupScenario(
    seedSubscriber,
    createShieldSeed(shield => {
      shield.getAccess = createPendingPromise;
    }),
  ),
  'focus-no-location': createSetupScenario(seedPremium, services =>
    saveSettings(services, {onboarded: true}),
  ),
  'focus-locked': createSetupScenario(seedOnboardedUser),
  'focus-subscription-unconfirmed': createSetupScenario(
    seedFocus,
    createOfflineSeed('2027-05-05T16:00:00-04:00'),
  ),
  'focus-lapsed': createSetupScenario(
    seedFocus,
    createOfflineSeed('2027-05-04T12:00:00-04:00'),
  ),
} satisfies Scenarios;
