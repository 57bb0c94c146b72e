/** In display order. The first is preselected. */
export const PLANS = ['yearly', 'monthly'] as const;
export type Plan = (typeof PLANS)[number];

const APPLICATION_ID = 'app.sukun';

export const PRODUCT_IDS: Record<Plan, string> = {
  yearly: 'app.sukun.premium.yearly',
  monthly: 'app.sukun.premium.monthly',
};

export interface Product {
  plan: Plan;
  /** In the major unit of the store's currency. */
  price: number;
  /** Formatted by the store, with its currency. */
  displayPrice: string;
}

export function findPlan(productId: string | null): Plan | null {
  return PLANS.find(plan => PRODUCT_IDS[plan] === productId) ?? null;
}

/** The store's page for cancelling a subscription or fixing its payment method. */
export function getManagementUrl(
  platform: 'ios' | 'android',
  plan: Plan | null,
): string {
  if (platform === 'ios') {
    return 'https://apps.apple.com/account/subscriptions';
  }
  const query =
    plan === null ? '' : `?sku=${PRODUCT_IDS[plan]}&package=${APPLICATION_ID}`;
  return `https://play.google.com/store/account/subscriptions${query}`;
}
