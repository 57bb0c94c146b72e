import type {TFunction} from 'i18next';
import type {FlightPlan} from '../../src/model/travel/flightPlan';
import {saveFlightPlan} from '../../src/services/travel/flightStorage';
import {searchMosques} from '../../src/services/travel/searchMosques';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {FailingMapStandIn, MapStandIn} from '../standIns/MapStandIn';
import {TORONTO} from './locations';
import type {Scenario, Scenarios, ScenarioStep} from './scenario';
import {createPendingPromise, seedOnboardedUser, seedPremium} from './seeds';
import {
  LONDON_TO_DUBAI,
  RIYADH_TO_DUBAI,
  searchSamplePlaces,
  SYDNEY_TO_LOS_ANGELES,
  TORONTO_MOSQUES,
} from './travelSamples';

type Preparation = (services: FakeServices) => unknown;

const DOWNTOWN_MOSQUE = {
  name: 'Downtown Mosque',
  arabicName: 'مسجد وسط المدينة',
  latitude: 43.6555,
  longitude: -79.3857,
  distanceKm: 0.325,
  driveMinutes: 1,
};

async function seedSubscriber(services: FakeServices): Promise<void> {
  await seedOnboardedUser(services);
  await seedPremium(services);
}

/** A subscriber on the Travel screen, with a sample API and the map stand-in. */
function createScenario(
  prepare?: Preparation,
  steps?: Scenario['steps'],
): Scenario {
  return {
    routes: [{name: 'Travel'}],
    async prepare(services) {
      await seedSubscriber(services);
      services.api.listMosques = async () => TORONTO_MOSQUES;
      services.api.searchPlaces = searchSamplePlaces;
      services.MapView = MapStandIn;
      await prepare?.(services);
    },
    steps,
  };
}

function createMosqueScenario(prepare?: Preparation): Scenario {
  return {
    ...createScenario(prepare),
    routes: [
      {name: 'Travel'},
      {name: 'MosqueDetail', params: {mosque: DOWNTOWN_MOSQUE}},
    ],
  };
}

function createFlightScenario(
  plan: FlightPlan | null,
  steps?: Scenario['steps'],
): Scenario {
  return createScenario(
    services => plan && saveFlightPlan(services, plan),
    t => [
      {action: 'press', name: t('travel.modes.flight')},
      ...(steps?.(t) ?? []),
    ],
  );
}

function pressNearMe(t: TFunction): ScenarioStep[] {
  return [{action: 'press', name: t('travel.roadTrip.nearMe')}];
}

function disconnectNetwork({fakes}: FakeServices): void {
  fakes.device.hasNetwork = false;
}

export const TRAVEL_SCENARIOS = {
  'travel-locked': {routes: [{name: 'Travel'}], prepare: seedOnboardedUser},
  /** Calls the server that the preview is configured with. */
  'travel-server': {routes: [{name: 'Travel'}], prepare: seedSubscriber},
  'travel-start': createScenario(),
  'travel-recent': createScenario(services => searchMosques(services, TORONTO)),
  'travel-choose-location': createScenario(
    services => searchMosques(services, TORONTO),
    t => [
      {action: 'press', name: t('travel.roadTrip.choosePlace')},
      {action: 'type', name: t('travel.searchPlace'), text: 'london'},
    ],
  ),
  'travel-location-denied': createScenario(({fakes}) => {
    fakes.device.position = {status: 'denied'};
  }, pressNearMe),
  'travel-mosques': createScenario(undefined, pressNearMe),
  'travel-mosques-loading': createScenario(({api}) => {
    api.listMosques = createPendingPromise;
  }, pressNearMe),
  'travel-mosques-empty': createScenario(({api}) => {
    api.listMosques = async () => [];
  }, pressNearMe),
  'travel-offline': createScenario(disconnectNetwork),
  'travel-offline-cached': createScenario(async services => {
    await searchMosques(services, TORONTO);
    disconnectNetwork(services);
  }),
  'travel-map': createMosqueScenario(),
  'travel-map-timeout': createMosqueScenario(services => {
    services.MapView = FailingMapStandIn;
  }),
  'travel-map-offline': createMosqueScenario(disconnectNetwork),
  'travel-map-no-key': createMosqueScenario(services => {
    services.MapView = null;
  }),
  'travel-flight': createFlightScenario(LONDON_TO_DUBAI),
  'travel-flight-airborne': {
    ...createScenario(async services => {
      await saveFlightPlan(services, SYDNEY_TO_LOS_ANGELES);
      disconnectNetwork(services);
    }),
    now: '2027-05-14T12:30:00+10:00',
  },
  'travel-flight-no-prayer': createFlightScenario(RIYADH_TO_DUBAI),
  'travel-flight-empty': createFlightScenario(null),
  'travel-flight-form': createFlightScenario(LONDON_TO_DUBAI, t => [
    {action: 'press', name: t('travel.flight.edit')},
  ]),
  'travel-flight-form-errors': createFlightScenario(null, t => [
    {action: 'press', name: t('travel.flight.add')},
    {action: 'type', name: t('travel.flightForm.duration'), text: '90'},
    {action: 'press', name: t('travel.flightForm.submit')},
  ]),
} satisfies Scenarios;
