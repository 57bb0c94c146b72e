import type {Place} from '../../src/services/api/ApiClient';
import type {Scenario, Scenarios} from './scenario';
import {createPendingPromise} from './seeds';

const LONDON_PLACES: Place[] = [
  {
    name: 'London',
    city: 'London',
    kind: 'city',
    code: '',
    region: 'England',
    country: 'GB',
    lat: 51.5085,
    lon: -0.1257,
    tz: 'Europe/London',
  },
  {
    name: 'London',
    city: 'London',
    kind: 'city',
    code: '',
    region: 'Ontario',
    country: 'CA',
    lat: 42.9834,
    lon: -81.233,
    tz: 'America/Toronto',
  },
  {
    name: 'London Heathrow Airport',
    city: 'London',
    kind: 'airport',
    code: 'LHR',
    region: 'England',
    country: 'GB',
    lat: 51.4706,
    lon: -0.4619,
    tz: 'Europe/London',
  },
];

const searchForLondon: Scenario['steps'] = t => [
  {action: 'type', name: t('location.searchCity'), text: 'london'},
];
const requestDeviceLocation = (t => [
  {action: 'press', name: t('location.useDevice')},
]) satisfies Scenario['steps'];

export const ONBOARDING_SCENARIOS = {
  launch: {
    prepare: ({fakes}) => {
      fakes.sqlDriver.execute = createPendingPromise;
    },
  },
  'launch-database-failure': {
    prepare: ({fakes}) => {
      fakes.sqlDriver.failurePattern = /./;
    },
  },
  'first-run': {},
  'onboarding-search': {
    prepare: ({api}) => {
      api.searchPlaces = async () => LONDON_PLACES;
    },
    steps: searchForLondon,
  },
  'onboarding-search-offline': {
    prepare: ({api}) => {
      api.searchPlaces = () => Promise.reject(new Error('Network Error'));
    },
    steps: searchForLondon,
  },
  'onboarding-location-denied': {
    prepare: ({fakes}) => {
      fakes.device.position = {status: 'denied'};
    },
    steps: requestDeviceLocation,
  },
  'onboarding-coordinates': {
    steps: t => [
      {action: 'press', name: t('location.enterCoordinates')},
      {action: 'type', name: t('location.latitude.label'), text: '43.65'},
      {action: 'press', name: t('location.useCoordinates')},
    ],
  },
  'onboarding-method': {steps: requestDeviceLocation},
  'onboarding-reminders': {
    steps: t => [
      ...requestDeviceLocation(t),
      {action: 'press', name: t('onboarding.confirmCalculation')},
    ],
  },
} satisfies Scenarios;
