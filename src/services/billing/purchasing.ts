import type {BillingOutcome} from '../../model/entitlement/billingOutcome';
import {
  type Plan,
  type Product,
  PRODUCT_IDS,
} from '../../model/entitlement/plan';
import {readEntitlement} from '../db/queries/entitlement';
import type {Services} from '../Services';
import {applyTimeout} from '../timeout';
import {processPurchase, verifyReceipt} from './receipts';
import {refreshEntitlement} from './refreshEntitlement';

/** For store calls that show no prompt. */
const STORE_TIMEOUT_MS = 15_000;

export function loadProducts({billing}: Services): Promise<Product[]> {
  return applyTimeout(billing.getProducts(), STORE_TIMEOUT_MS);
}

/** Rejects only on a database failure. */
export async function purchasePlan(
  services: Services,
  plan: Plan,
): Promise<BillingOutcome> {
  const {billing} = services;
  // Google Play would sell the second plan beside the first, and charge for both.
  const storeEntitlement = await applyTimeout(
    billing.getCurrentEntitlement(),
    STORE_TIMEOUT_MS,
  ).catch(() => null);
  if (storeEntitlement === null) {
    return 'failed';
  }
  if (storeEntitlement.status === 'pending') {
    return 'pending';
  }
  if (storeEntitlement.status === 'paid') {
    const outcome = await processPurchase(services, storeEntitlement);
    if (outcome !== 'rejected') {
      return outcome;
    }
  }

  const result = await billing.purchase(PRODUCT_IDS[plan]).catch(() => null);
  if (result?.status === 'paid') {
    return processPurchase(services, result);
  }
  return result?.status ?? 'failed';
}

/** Rejects only on a database failure. */
export async function restoreSubscription(
  services: Services,
): Promise<BillingOutcome> {
  const result = await services.billing.restore().catch(() => null);
  switch (result?.status) {
    case 'paid':
      return processPurchase(services, result);
    case 'pending':
      return 'pending';
    case 'cancelled':
      return 'restoreCancelled';
    case 'none':
      return restoreStoredReceipt(services);
    default:
      return 'restoreFailed';
  }
}

/** On iOS, the store's list omits a subscription in its grace period, which the server accepts. */
async function restoreStoredReceipt(
  services: Services,
): Promise<BillingOutcome> {
  const entitlement = await services.database.read(readEntitlement);
  const receipt = entitlement?.unverifiedReceipt ?? entitlement?.receipt;
  if (!receipt) {
    return 'nothingToRestore';
  }
  const outcome = await verifyReceipt(services, receipt);
  return outcome === 'rejected' ? 'nothingToRestore' : outcome;
}

export function retryVerification(
  services: Services,
): Promise<BillingOutcome | null> {
  return refreshEntitlement(services).catch(() => 'checkUnavailable');
}
