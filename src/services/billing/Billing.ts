import type {Product} from '../../model/entitlement/plan';

export interface PaidPurchase {
  status: 'paid';
  /** A StoreKit 2 signed transaction, or a Google Play purchase token. */
  receipt: string;
  /** Confirms delivery to the store. Idempotent. Call it only once `receipt` is stored. */
  finishTransaction(): Promise<void>;
}

/** `pending` awaits a parent's approval or a slow payment method. */
export type PurchaseResult = PaidPurchase | {status: 'pending' | 'cancelled'};
export type StoreEntitlement = PaidPurchase | {status: 'pending' | 'none'};
export type RestoreResult = StoreEntitlement | {status: 'cancelled'};
export type PurchaseListener = (purchase: PaidPurchase) => void;

/** The phone's app store. A call rejects when the store is unavailable or reports a failure. */
export interface Billing {
  /** In the order of `PLANS`. */
  getProducts(): Promise<Product[]>;
  /** Shows the store's payment sheet, and settles when it closes. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** Synchronizes with the store account, which may ask the user to sign in. */
  restore(): Promise<RestoreResult>;
  /** Reads the store's record on this phone, without a prompt. */
  getCurrentEntitlement(): Promise<StoreEntitlement>;
  /** Reports payments made outside a `purchase` call. Returns the function that removes `listener`. */
  addPurchaseListener(listener: PurchaseListener): () => void;
}
