import type {TFunction} from 'i18next';
import type {Entitlement} from '../../src/model/entitlement/entitlement';
import {PRODUCT_IDS} from '../../src/model/entitlement/plan';
import {saveEntitlement} from '../../src/services/db/queries/entitlement';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import type {FakeBilling} from '../standIns/FakeBilling';
import type {Scenario, Scenarios, ScenarioStep} from './scenario';
import {createPendingPromise, seedOnboardedUser, seedPremium} from './seeds';

/** Answers entitlement checks as dev/backend does, by the scenario's clock. */
export function stubEntitlementCheck({api, clock}: FakeServices): void {
  api.checkEntitlement = async ({receipt}) => {
    const [, productId, expiresAt] = /^dev:([^:]+):(.+)$/.exec(receipt) ?? [];
    return productId && expiresAt && new Date(expiresAt) > clock.getNow()
      ? {premium: true, productId, expiresAt}
      : {premium: false, productId: null, expiresAt: null};
  };
}

function stubServerOutage({api}: FakeServices): void {
  api.checkEntitlement = () => Promise.reject(new Error('Network Error'));
}

function createPaywallScenario(
  billingOverrides: Partial<FakeBilling> = {},
  stubServer = stubEntitlementCheck,
): Scenario {
  return {
    routes: [{name: 'Paywall'}],
    prepare: services => {
      Object.assign(services.fakes.billing, billingOverrides);
      stubServer(services);
      return seedOnboardedUser(services);
    },
  };
}

/** A monthly subscriber whose cached entitlement cannot be rechecked. */
function createCachedScenario(
  fields: Pick<Entitlement, 'premium' | 'expiresAt' | 'lastCheckedAt'>,
): Scenario {
  return {
    routes: [{name: 'Subscription'}],
    prepare: async services => {
      stubServerOutage(services);
      await seedOnboardedUser(services);
      await services.database.write(connection =>
        saveEntitlement(connection, {
          ...fields,
          productId: PRODUCT_IDS.monthly,
          receipt: `dev:${PRODUCT_IDS.monthly}:${fields.expiresAt}`,
          unverifiedReceipt: null,
        }),
      );
    },
  };
}

async function seedSubscriber(services: FakeServices): Promise<void> {
  stubEntitlementCheck(services);
  await seedOnboardedUser(services);
  await seedPremium(services);
}

function listPurchaseSteps(t: TFunction): ScenarioStep[] {
  const name = t('subscription.plans.yearly.subscribe', {price: '$19.99'});
  return [{action: 'press', name}];
}

function listRestoreSteps(t: TFunction): ScenarioStep[] {
  return [{action: 'press', name: t('subscription.restore')}];
}

const STALE_SUBSCRIPTION = createCachedScenario({
  premium: true,
  expiresAt: '2027-05-28T16:00:00.000Z',
  lastCheckedAt: '2027-05-03T16:00:00.000Z',
});

export const SUBSCRIPTION_SCENARIOS = {
  'subscription-paywall': createPaywallScenario(),
  'subscription-paywall-long-prices': createPaywallScenario({
    products: [
      {plan: 'yearly', price: 329000, displayPrice: 'Rp\u00a0329.000,00'},
      {plan: 'monthly', price: 49000, displayPrice: 'Rp\u00a049.000,00'},
    ],
  }),
  'subscription-paywall-loading': createPaywallScenario({
    getProducts: createPendingPromise,
  }),
  'subscription-paywall-store-unavailable': createPaywallScenario({
    isAvailable: false,
  }),
  'subscription-paywall-purchasing': {
    ...createPaywallScenario({purchase: createPendingPromise}),
    steps: listPurchaseSteps,
  },
  'subscription-paywall-cancelled': {
    ...createPaywallScenario({purchaseBehavior: 'cancel'}),
    steps: listPurchaseSteps,
  },
  'subscription-paywall-failed': {
    ...createPaywallScenario({purchaseBehavior: 'fail'}),
    steps: listPurchaseSteps,
  },
  'subscription-paywall-pending': {
    ...createPaywallScenario({purchaseBehavior: 'pending'}),
    steps: listPurchaseSteps,
  },
  'subscription-paywall-unverified': {
    ...createPaywallScenario({}, stubServerOutage),
    steps: listPurchaseSteps,
  },
  'subscription-paywall-nothing-to-restore': {
    ...createPaywallScenario(),
    steps: listRestoreSteps,
  },
  'subscription-paywall-stale': {
    ...STALE_SUBSCRIPTION,
    routes: [{name: 'Paywall'}],
  },
  'subscription-settings-row': {prepare: seedSubscriber, tab: 'SettingsTab'},
  'subscription-active': {
    prepare: seedSubscriber,
    routes: [{name: 'Subscription'}],
  },
  'subscription-unverified': {
    prepare: services => {
      stubServerOutage(services);
      services.fakes.billing.emitPurchase('yearly');
      return seedOnboardedUser(services);
    },
    routes: [{name: 'Subscription'}],
  },
  'subscription-stale': STALE_SUBSCRIPTION,
  'subscription-lapsed': createCachedScenario({
    premium: false,
    expiresAt: '2027-04-28T16:00:00.000Z',
    lastCheckedAt: '2027-05-12T16:00:00.000Z',
  }),
} satisfies Scenarios;
