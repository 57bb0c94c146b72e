import type {BillingOutcome} from '../../model/entitlement/billingOutcome';
import {listDueReceipts} from '../../model/entitlement/verification';
import {readEntitlement} from '../db/queries/entitlement';
import type {Services} from '../Services';
import {applyTimeout} from '../timeout';
import {savePurchase, verifyReceipt} from './receipts';

/** Null when no check was due. */
type RefreshOutcome = BillingOutcome | null;

const STORE_QUERY_TIMEOUT_MS = 3000;
/** Half of the 30 s that iOS gives a background fetch, which also rebuilds the schedules. */
const REFRESH_TIMEOUT_MS = 15_000;

const runningRefreshes = new WeakMap<Services, Promise<RefreshOutcome>>();

async function runRefresh(services: Services): Promise<RefreshOutcome> {
  const {billing, clock, database} = services;
  // Without the store, the stored receipt can still be checked.
  const storeEntitlement = await applyTimeout(
    billing.getCurrentEntitlement(),
    STORE_QUERY_TIMEOUT_MS,
  ).catch(() => null);
  const isListedByStore = storeEntitlement?.status === 'paid';
  if (isListedByStore) {
    await savePurchase(services, storeEntitlement);
  }

  const dueReceipts = listDueReceipts(
    await database.read(readEntitlement),
    isListedByStore,
    clock.getNow(),
  );
  let outcome: RefreshOutcome = null;
  for (const receipt of dueReceipts) {
    outcome = await verifyReceipt(services, receipt);
    if (outcome === 'verified') {
      break;
    }
  }
  return outcome;
}

/**
 * Collects a purchase that the app has not seen, and makes any check that is due.
 * Overlapping calls share one run. Rejects on a database failure or after 15 s.
 */
export function refreshEntitlement(
  services: Services,
): Promise<RefreshOutcome> {
  const refresh =
    runningRefreshes.get(services) ??
    applyTimeout(runRefresh(services), REFRESH_TIMEOUT_MS).finally(() =>
      runningRefreshes.delete(services),
    );
  runningRefreshes.set(services, refresh);
  return refresh;
}
