import {Platform} from 'react-native';
import {resetListenerState} from 'react-native-iap';
import {createNativeBilling} from './nativeBilling';

// The library's own JavaScript runs; only its native object is replaced.
const mockNativeModule = {};
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: () => mockNativeModule},
}));

const YEARLY_ID = 'app.sukun.premium.yearly';

function createNativeProduct(fields) {
  return {
    id: YEARLY_ID,
    title: 'Premium',
    description: '',
    type: 'subs',
    platform: Platform.OS,
    price: 19.99,
    displayPrice: '$19.99',
    ...fields,
  };
}

function createNativePurchase(fields) {
  return {
    id: '2000001',
    transactionId: '2000001',
    productId: YEARLY_ID,
    purchaseToken: 'token',
    purchaseState: 'purchased',
    transactionDate: 1000,
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    quantity: 1,
    isAutoRenewing: true,
    ...fields,
  };
}

function emitPurchase(fields) {
  mockNativeModule.addPurchaseUpdatedListener.mock.lastCall[0](
    createNativePurchase(fields),
  );
}

function emitError(code) {
  mockNativeModule.addPurchaseErrorListener.mock.lastCall[0]({
    code,
    message: code,
  });
}

function stubAvailablePurchases(purchases) {
  mockNativeModule.getAvailablePurchases = async ({android}) =>
    android?.type === 'in-app' ? [] : purchases.map(createNativePurchase);
}

function createBilling(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  resetListenerState();
  Object.assign(mockNativeModule, {
    addPurchaseUpdatedListener: jest.fn(),
    addPurchaseErrorListener: jest.fn(),
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [createNativeProduct()]),
    requestPurchase: jest.fn(async () => emitPurchase()),
    finishTransaction: jest.fn(async () => true),
    syncIOS: jest.fn(async () => true),
  });
  stubAvailablePurchases([]);
  return createNativeBilling();
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', platform => {
  let billing;
  beforeEach(() => {
    billing = createBilling(platform);
  });

  it('lists the yearly product first, with localized prices', async () => {
    mockNativeModule.fetchProducts.mockResolvedValue([
      createNativeProduct({
        id: 'app.sukun.premium.monthly',
        price: 3.49,
        displayPrice: '3,49 €',
      }),
      createNativeProduct({price: 22.99, displayPrice: '22,99 €'}),
    ]);

    expect(await billing.getProducts()).toEqual([
      {plan: 'yearly', price: 22.99, displayPrice: '22,99 €'},
      {plan: 'monthly', price: 3.49, displayPrice: '3,49 €'},
    ]);
  });

  it('connects again after a failed connection', async () => {
    mockNativeModule.initConnection.mockResolvedValueOnce(false);
    await expect(billing.getProducts()).rejects.toThrow('initConnection');

    expect(await billing.getProducts()).toHaveLength(1);
  });

  it('returns the receipt of a purchase without finishing it', async () => {
    expect(await billing.purchase(YEARLY_ID)).toMatchObject({
      status: 'paid',
      receipt: 'token',
    });
    expect(mockNativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([
    ['user-cancelled', 'cancelled', () => emitError('user-cancelled')],
    ['deferred-payment', 'pending', () => emitError('deferred-payment')],
    [
      'an unpaid purchase',
      'pending',
      () => emitPurchase({purchaseState: 'pending'}),
    ],
  ])('reports %s as %s', async (_description, status, emitEvent) => {
    mockNativeModule.requestPurchase.mockImplementation(emitEvent);

    expect(await billing.purchase(YEARLY_ID)).toEqual({status});
  });

  it('rejects a purchase on any other error', async () => {
    mockNativeModule.requestPurchase.mockImplementation(() =>
      emitError('network-error'),
    );

    await expect(billing.purchase(YEARLY_ID)).rejects.toThrow('network-error');
  });

  it('notifies listeners only of payments outside a purchase call', async () => {
    const receipts = [];
    billing.addPurchaseListener(({receipt}) => receipts.push(receipt));

    await billing.purchase(YEARLY_ID);
    emitPurchase({purchaseToken: 'unpaid', purchaseState: 'pending'});
    emitPurchase({purchaseToken: 'renewal'});

    expect(receipts).toEqual(['renewal']);
  });

  it('restores the newest paid premium purchase', async () => {
    stubAvailablePurchases([
      {purchaseToken: 'older', transactionDate: 1},
      {purchaseToken: 'newest', transactionDate: 2},
      {purchaseState: 'pending', transactionDate: 3},
      {productId: 'app.sukun.other', transactionDate: 4},
    ]);

    expect(await billing.restore()).toMatchObject({receipt: 'newest'});
  });

  it('reports no entitlement for an account without purchases', async () => {
    expect(await billing.getCurrentEntitlement()).toEqual({status: 'none'});
  });
});

it.each([
  ['ios', {ios: {transactionId: '2000001'}}],
  ['android', {android: {purchaseToken: 'token', isConsumable: false}}],
])('finishes a transaction on %s', async (platform, expected) => {
  const purchase = await createBilling(platform).purchase(YEARLY_ID);

  await purchase.finishTransaction();

  expect(mockNativeModule.finishTransaction).toHaveBeenCalledWith(expected);
});

it('does not acknowledge a Google Play purchase twice', async () => {
  const billing = createBilling('android');
  stubAvailablePurchases([{isAcknowledgedAndroid: true}]);

  await (await billing.getCurrentEntitlement()).finishTransaction();

  expect(mockNativeModule.finishTransaction).not.toHaveBeenCalled();
});

it("buys Google Play's base plan when a promotion is listed first", async () => {
  const billing = createBilling('android');
  const subscriptionOffers = JSON.stringify([
    {
      id: 'promotion',
      basePlanIdAndroid: 'p1y',
      offerTokenAndroid: 'promotion-token',
    },
    {id: 'p1y', basePlanIdAndroid: 'p1y', offerTokenAndroid: 'base-token'},
  ]);
  mockNativeModule.fetchProducts.mockResolvedValue([
    createNativeProduct({subscriptionOffers}),
  ]);

  await billing.purchase(YEARLY_ID);

  expect(mockNativeModule.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    google: {
      skus: [YEARLY_ID],
      subscriptionOffers: [{sku: YEARLY_ID, offerToken: 'base-token'}],
    },
  });
});

it('reports a dismissed App Store sign-in as a cancelled restore', async () => {
  const billing = createBilling('ios');
  mockNativeModule.syncIOS.mockRejectedValue(
    new Error('{"code":"user-cancelled","message":"Cancelled"}'),
  );

  expect(await billing.restore()).toEqual({status: 'cancelled'});
});
