import type {Coordinates} from '../../src/model/geo/coordinates';
import type {NamedLocation} from '../../src/model/location/namedLocation';
import type {PositionResult} from '../../src/model/location/position';
import {saveSettings} from '../../src/services/settings/saveSettings';
import type {FakeCompass} from '../../test/fakes/FakeCompass';
import {RIYADH, TORONTO} from './locations';
import type {Scenario, Scenarios} from './scenario';
import {seedOnboardedUser} from './seeds';

const SACRED_MOSQUE: Coordinates = {latitude: 21.4228, longitude: 39.8257};

/** The city search's result, 460 m north of the Kaaba. */
const MAKKAH: NamedLocation = {
  ...RIYADH,
  name: 'Makkah',
  arabicName: 'مكة المكرمة',
  latitude: 21.4266,
  longitude: 39.8256,
};

const MINA: NamedLocation = {
  ...RIYADH,
  name: 'Mina',
  arabicName: 'منى',
  latitude: 21.4133,
  longitude: 39.8933,
};

const JEDDAH: NamedLocation = {
  ...RIYADH,
  name: 'Jeddah',
  arabicName: 'جدة',
  latitude: 21.5433,
  longitude: 39.1728,
};

function createScenario(
  compassOverrides: Partial<FakeCompass> = {},
  location: NamedLocation = TORONTO,
): Scenario {
  return {
    routes: [{name: 'Qibla'}],
    prepare: services => {
      Object.assign(services.fakes.compass, compassOverrides);
      return seedOnboardedUser(services, location);
    },
  };
}

/** A user whose saved location is Makkah requests a device fix, which returns `position`. */
function createFixScenario(position: PositionResult): Scenario {
  return {
    routes: [{name: 'Qibla'}],
    prepare: async services => {
      await seedOnboardedUser(services, MAKKAH);
      services.fakes.device.position = position;
    },
    steps: t => [{action: 'press', name: t('qibla.locate')}],
  };
}

export const QIBLA_SCENARIOS = {
  qibla: createScenario(),
  'qibla-aligned': createScenario({magneticHeadingDegrees: 64.7}),
  'qibla-calibration': createScenario({isAccuracyLow: true}),
  'qibla-no-reading': createScenario({watchHeading: () => () => {}}),
  'qibla-unavailable': createScenario({hasMagnetometer: false}),
  'qibla-near-makkah': createScenario({}, JEDDAH),
  'qibla-makkah-district': createScenario({}, MINA),
  'qibla-makkah-centre': createScenario({}, MAKKAH),
  'qibla-makkah-fix': createFixScenario({
    status: 'found',
    coordinates: {latitude: MINA.latitude, longitude: MINA.longitude},
  }),
  'qibla-makkah-denied': createFixScenario({status: 'denied'}),
  'qibla-at-kaaba': createFixScenario({
    status: 'found',
    coordinates: SACRED_MOSQUE,
  }),
  'qibla-no-location': {
    routes: [{name: 'Qibla'}],
    prepare: services => saveSettings(services, {onboarded: true}),
  },
} satisfies Scenarios;
