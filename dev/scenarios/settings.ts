import {PRAYERS} from '../../src/model/schedule';
import {saveIqamaOffset} from '../../src/services/db/queries/iqamaOffsets';
import {saveSettings} from '../../src/services/settings/saveSettings';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {LONDON, TROMSO} from './locations';
import type {Scenario, Scenarios, ScenarioStep} from './scenario';
import {seedIqamaOffsets, seedOnboardedUser} from './seeds';

/** A user in Toronto with adjustments, iqama offsets and a Jumu'ah time. */
async function seedMosqueSettings(services: FakeServices): Promise<void> {
  await seedOnboardedUser(services);
  await seedIqamaOffsets(services);
  await seedFixedIqama(services, 'jumuah', '13:45');
  await saveSettings(services, {
    adjustments: {fajr: -2, dhuhr: 0, asr: 0, maghrib: 3, isha: 0},
  });
  services.api.searchPlaces = async () => [];
}

function seedFixedIqama(
  {database}: FakeServices,
  prayer: 'dhuhr' | 'jumuah',
  fixedTime: string,
): Promise<void> {
  return database.write(connection =>
    saveIqamaOffset(connection, {prayer, minutesAfter: 15, fixedTime}),
  );
}

function seedUserWithoutLocation(services: FakeServices): Promise<void> {
  return saveSettings(services, {onboarded: true});
}

/** Submits `texts` as the five times of Match my mosque. */
function createMosqueScenario(texts: readonly string[]): Scenario {
  return {
    prepare: seedOnboardedUser,
    routes: [{name: 'MatchMosque'}],
    steps: t => [
      ...PRAYERS.map((prayer, index): ScenarioStep => ({
        action: 'type',
        name: t(`common.prayers.${prayer}`),
        text: texts[index] ?? '',
      })),
      {action: 'press', name: t('settings.mosque.submit')},
    ],
  };
}

const LOCATION: Scenario = {
  prepare: seedMosqueSettings,
  routes: [{name: 'LocationSettings'}],
};
const TIME_ZONE: Scenario = {
  prepare: seedOnboardedUser,
  routes: [{name: 'LocationSettings'}, {name: 'TimeZoneSettings'}],
};
const METHOD: Scenario = {
  prepare: seedOnboardedUser,
  routes: [{name: 'MethodSettings'}],
};
const IQAMA: Scenario = {
  prepare: seedMosqueSettings,
  routes: [{name: 'IqamaSettings'}],
};

export const SETTINGS_SCENARIOS = {
  settings: {prepare: seedMosqueSettings, tab: 'SettingsTab'},
  'settings-language': {
    prepare: seedUserWithoutLocation,
    tab: 'SettingsTab',
    steps: t => [{action: 'press', name: t('settings.language.title')}],
  },
  'settings-location': LOCATION,
  'settings-location-first': {...LOCATION, prepare: seedUserWithoutLocation},
  'settings-location-move': {
    ...LOCATION,
    prepare: async services => {
      await seedMosqueSettings(services);
      const {device} = services.fakes;
      device.preferences.timeZone = 'Asia/Karachi';
      device.position = {
        status: 'found',
        coordinates: {latitude: 31.558, longitude: 74.3507},
      };
    },
    steps: t => [{action: 'press', name: t('location.useDevice')}],
  },
  'settings-location-return': {
    ...LOCATION,
    steps: t => [
      {action: 'press', name: t('location.enterCoordinates')},
      {
        action: 'type',
        name: t('location.latitude.label'),
        text: '21.42, 39.83',
      },
      {action: 'press', name: t('location.useCoordinates')},
      {action: 'press', name: t('settings.relocation.confirm')},
      {action: 'press', name: t('location.useDevice')},
    ],
  },
  'settings-zone': TIME_ZONE,
  'settings-zone-no-match': {
    ...TIME_ZONE,
    steps: t => [
      {action: 'type', name: t('settings.timeZone.search'), text: 'zzz'},
    ],
  },
  'settings-zone-changed': {
    prepare: async services => {
      await seedOnboardedUser(services);
      await services.flagStore.setItem('deviceTimeZone', 'America/Toronto');
      services.fakes.device.preferences.timeZone = 'Europe/London';
    },
  },
  'settings-method': METHOD,
  'settings-method-no-location': {...METHOD, prepare: seedUserWithoutLocation},
  'settings-method-custom': {
    ...METHOD,
    steps: t => [
      {action: 'press', name: t('settings.method.customDescription')},
      {action: 'type', name: t('settings.method.ishaAngle'), text: '0'},
      {action: 'press', name: t('common.save')},
    ],
  },
  'settings-method-high-latitude': {
    ...METHOD,
    prepare: services => seedOnboardedUser(services, LONDON),
    steps: t => [{action: 'press', name: t('settings.highLatitude.title')}],
  },
  'settings-adjustments': {
    prepare: seedMosqueSettings,
    routes: [{name: 'AdjustmentSettings'}],
  },
  'settings-mosque': {
    prepare: seedOnboardedUser,
    routes: [{name: 'MatchMosque'}],
  },
  'settings-mosque-result': createMosqueScenario([
    '356',
    '1.15',
    '6:22',
    '20:35',
    '10:34 pm',
  ]),
  'settings-mosque-fixed-isha': {
    ...createMosqueScenario(['603', '1233', '320', '544', '704']),
    now: '2027-02-12T10:00:00-05:00',
  },
  'settings-mosque-invalid': createMosqueScenario(['420', '1:75', '514']),
  'settings-mosque-iqama': createMosqueScenario([
    '500',
    '145',
    '545',
    '838',
    '1030',
  ]),
  'settings-madhab': {
    prepare: seedOnboardedUser,
    routes: [{name: 'MadhabSettings'}],
  },
  'settings-iqama': IQAMA,
  'settings-iqama-offset': {
    ...IQAMA,
    steps: t => [{action: 'press', name: t('common.prayers.asr')}],
  },
  'settings-iqama-fixed': {
    ...IQAMA,
    steps: t => [{action: 'press', name: t('common.prayers.jumuah')}],
  },
  'settings-iqama-fallback': {
    ...IQAMA,
    now: '2027-03-14T10:00:00-04:00',
    prepare: async services => {
      await seedOnboardedUser(services);
      await seedFixedIqama(services, 'dhuhr', '13:15');
    },
  },
  'settings-timetable': {
    prepare: seedOnboardedUser,
    routes: [{name: 'Timetable', params: {date: '2027-05-12'}}],
  },
  'settings-timetable-estimates': {
    prepare: async services => {
      await seedOnboardedUser(services, TROMSO);
      services.fakes.device.preferences.uses24HourClock = true;
    },
    routes: [{name: 'Timetable', params: {date: '2027-06-01'}}],
  },
} satisfies Scenarios;
