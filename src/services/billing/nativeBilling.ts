import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isUserCancelledError,
  type ProductOrSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';
import {
  findPlan,
  PLANS,
  type Product,
  PRODUCT_IDS,
} from '../../model/entitlement/plan';
import type {
  Billing,
  PaidPurchase,
  PurchaseListener,
  PurchaseResult,
  RestoreResult,
  StoreEntitlement,
} from './Billing';

interface PurchaseRequest {
  resolve(result: PurchaseResult): void;
  reject(error: unknown): void;
}

/** Precedes every call: Google Play's connection drops without an event, and an open one is reused. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) {
    throw new Error('initConnection returned false');
  }
}

async function fetchSubscriptions(
  productIds: string[],
): Promise<ProductOrSubscription[]> {
  await connectToStore();
  return (await fetchProducts({skus: productIds, type: 'subs'})) ?? [];
}

/** Google Play sells a subscription through an offer. The base plan's has the displayed price. */
function findBasePlanOfferToken(
  product: ProductOrSubscription | undefined,
): string | null | undefined {
  if (product?.platform !== 'android' || product.type !== 'subs') {
    return null;
  }
  return product.subscriptionOffers.find(
    offer => offer.id === offer.basePlanIdAndroid,
  )?.offerTokenAndroid;
}

function convertPurchase(
  purchase: Purchase,
): PaidPurchase | {status: 'pending'} {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) {
    return {status: 'pending'};
  }
  const isAcknowledged =
    'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return {
    status: 'paid',
    receipt: purchase.purchaseToken,
    async finishTransaction() {
      if (!isAcknowledged) {
        await connectToStore();
        await finishTransaction({purchase, isConsumable: false});
      }
    },
  };
}

async function getProducts(): Promise<Product[]> {
  const subscriptions = await fetchSubscriptions(Object.values(PRODUCT_IDS));
  return PLANS.flatMap(plan => {
    const product = subscriptions.find(({id}) => id === PRODUCT_IDS[plan]);
    // Google Play lists a product that it cannot sell without a price.
    return product?.price
      ? [{plan, price: product.price, displayPrice: product.displayPrice}]
      : [];
  });
}

async function getCurrentEntitlement(): Promise<StoreEntitlement> {
  await connectToStore();
  const purchases = (await getAvailablePurchases())
    .filter(({productId}) => findPlan(productId) !== null)
    .sort((first, second) => second.transactionDate - first.transactionDate)
    .map(convertPurchase);
  const paidPurchase = purchases.find(({status}) => status === 'paid');
  return paidPurchase ?? {status: purchases.length > 0 ? 'pending' : 'none'};
}

async function restoreEntitlement(): Promise<RestoreResult> {
  await connectToStore();
  try {
    await restorePurchases();
  } catch (error) {
    if (isUserCancelledError(error)) {
      return {status: 'cancelled'};
    }
    throw error;
  }
  return getCurrentEntitlement();
}

/** StoreKit 2 and Google Play Billing. Create it once: its listeners last as long as the app. */
export function createNativeBilling(): Billing {
  const listeners = new Set<PurchaseListener>();
  let activeRequest: PurchaseRequest | null = null;

  // The outcome of `requestPurchase` arrives only as an event.
  purchaseUpdatedListener(
    purchase => {
      const result = convertPurchase(purchase);
      if (activeRequest) {
        activeRequest.resolve(result);
      } else if (result.status === 'paid') {
        listeners.forEach(listener => listener(result));
      }
    },
    // Buying an owned subscription repeats its transaction, for which the default emits no event.
    {dedupeTransactionIOS: false},
  );
  // iOS buffers errors until the first listener, so adding it later would fail a purchase with an old error.
  purchaseErrorListener(error => {
    if (error.code === ErrorCode.UserCancelled) {
      activeRequest?.resolve({status: 'cancelled'});
    } else if (error.code === ErrorCode.DeferredPayment) {
      activeRequest?.resolve({status: 'pending'});
    } else {
      activeRequest?.reject(new Error(`Purchase failed with ${error.code}`));
    }
  });

  return {
    getProducts,
    getCurrentEntitlement,
    restore: restoreEntitlement,
    async purchase(sku) {
      const [product] = await fetchSubscriptions([sku]);
      const offerToken = findBasePlanOfferToken(product);
      const subscriptionOffers = offerToken ? [{sku, offerToken}] : [];
      return new Promise<PurchaseResult>((resolve, reject) => {
        activeRequest = {resolve, reject};
        requestPurchase({
          type: 'subs',
          request: {apple: {sku}, google: {skus: [sku], subscriptionOffers}},
        }).catch(reject);
      }).finally(() => {
        activeRequest = null;
      });
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
