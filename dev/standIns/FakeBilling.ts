import {MS_PER_DAY} from '../../src/model/calendar/duration';
import {
  findPlan,
  type Plan,
  type Product,
  PRODUCT_IDS,
} from '../../src/model/entitlement/plan';
import type {
  Billing,
  PaidPurchase,
  PurchaseListener,
  PurchaseResult,
  RestoreResult,
  StoreEntitlement,
} from '../../src/services/billing/Billing';
import type {Clock} from '../../src/services/device/Clock';

export const PURCHASE_BEHAVIORS = [
  'succeed',
  'cancel',
  'fail',
  'pending',
] as const;
export type PurchaseBehavior = (typeof PURCHASE_BEHAVIORS)[number];

const PERIOD_DAYS: Record<Plan, number> = {yearly: 365, monthly: 30};

/** A store in memory. Its receipts are `dev:<productId>:<ISO expiry>`, which dev/backend accepts. */
export class FakeBilling implements Billing {
  purchaseBehavior: PurchaseBehavior = 'succeed';
  isAvailable = true;
  /** A plan bought on another phone, which only `restore` finds. */
  restorablePlan: Plan | null = null;
  products: Product[] = [
    {plan: 'yearly', price: 19.99, displayPrice: '$19.99'},
    {plan: 'monthly', price: 2.99, displayPrice: '$2.99'},
  ];
  readonly finishedReceipts = new Set<string>();

  private ownedPurchase: PaidPurchase | null = null;
  private expiryMs = 0;
  private pendingPlan: Plan | null = null;
  private readonly listeners = new Set<PurchaseListener>();

  constructor(private readonly clock: Clock) {}

  async getProducts(): Promise<Product[]> {
    this.assertAvailability();
    return this.products;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    this.assertAvailability();
    const plan = findPlan(productId);
    if (plan === null || this.purchaseBehavior === 'fail') {
      throw new Error(`Simulated purchase failure for productId ${productId}`);
    }
    if (this.purchaseBehavior === 'cancel') {
      return {status: 'cancelled'};
    }
    if (this.purchaseBehavior === 'pending') {
      this.pendingPlan = plan;
      return {status: 'pending'};
    }
    return this.createPurchase(plan);
  }

  async restore(): Promise<RestoreResult> {
    this.assertAvailability();
    if (this.restorablePlan !== null) {
      this.createPurchase(this.restorablePlan);
    }
    return this.getCurrentEntitlement();
  }

  async getCurrentEntitlement(): Promise<StoreEntitlement> {
    this.assertAvailability();
    if (this.ownedPurchase && this.clock.getNow().getTime() < this.expiryMs) {
      return this.ownedPurchase;
    }
    return {status: this.pendingPlan === null ? 'none' : 'pending'};
  }

  addPurchaseListener(listener: PurchaseListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** A renewal, a plan change or a subscription made in the store's own app. */
  emitPurchase(plan: Plan): void {
    const purchase = this.createPurchase(plan);
    this.listeners.forEach(listener => listener(purchase));
  }

  approvePendingPurchase(): void {
    if (this.pendingPlan !== null) {
      this.emitPurchase(this.pendingPlan);
    }
  }

  private createPurchase(plan: Plan): PaidPurchase {
    // The server compares the expiry with the real time, and the app with its simulated clock.
    const startMs = Math.max(this.clock.getNow().getTime(), Date.now());
    this.expiryMs = startMs + PERIOD_DAYS[plan] * MS_PER_DAY;
    const expiresAt = new Date(this.expiryMs).toISOString();
    const receipt = `dev:${PRODUCT_IDS[plan]}:${expiresAt}`;
    this.pendingPlan = null;
    this.ownedPurchase = {
      status: 'paid',
      receipt,
      finishTransaction: async () => {
        this.assertAvailability();
        this.finishedReceipts.add(receipt);
      },
    };
    return this.ownedPurchase;
  }

  private assertAvailability(): void {
    if (!this.isAvailable) {
      throw new Error('Simulated store outage: isAvailable is false');
    }
  }
}
