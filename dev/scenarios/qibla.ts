import type {NamedLocation} from '../../src/model/location/namedLocation';
import {saveSettings} from '../../src/services/settings/saveSettings';
import type {FakeCompass} from '../../test/fakes/FakeCompass';
import {RIYADH, TORONTO} from './locations';
import type {Scenario, Scenarios} from './scenario';
import {seedOnboardedUser} from './seeds';

const SACRED_MOSQUE: NamedLocation = {
  ...RIYADH,
  name: 'Makkah',
  arabicName: 'مكة المكرمة',
  latitude: 21.4225,
  longitude: 39.8262,
};

const MINA: NamedLocation = {
  ...RIYADH,
  name: 'Mina',
  arabicName: 'منى',
  latitude: 21.4133,
  longitude: 39.8933,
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

export const QIBLA_SCENARIOS = {
  qibla: createScenario(),
  'qibla-aligned': createScenario({magneticHeadingDegrees: 64.7}),
  'qibla-calibration': createScenario({isAccuracyLow: true}),
  'qibla-no-reading': createScenario({watchHeading: () => () => {}}),
  'qibla-unavailable': createScenario({hasMagnetometer: false}),
  'qibla-near-kaaba': createScenario({}, MINA),
  'qibla-at-kaaba': createScenario({}, SACRED_MOSQUE),
  'qibla-no-location': {
    routes: [{name: 'Qibla'}],
    prepare: services => saveSettings(services, {onboarded: true}),
  },
} satisfies Scenarios;
