import type {BillingOutcome} from '../../model/entitlement/billingOutcome';
import {
  addUnverifiedReceipt,
  applyCheckResult,
  hasReceipt,
} from '../../model/entitlement/verification';
import {readEntitlement, saveEntitlement} from '../db/queries/entitlement';
import type {Services} from '../Services';
import {applyTimeout} from '../timeout';
import type {PaidPurchase} from './Billing';

const FINISH_TIMEOUT_MS = 3000;

/** Stores the receipt, and only then finishes the transaction, so that a crash loses no payment. */
export async function savePurchase(
  {database}: Services,
  purchase: PaidPurchase,
): Promise<void> {
  const {receipt} = purchase;
  // Every foreground finds the same purchase, and a write would refetch every query.
  if (!hasReceipt(await database.read(readEntitlement), receipt)) {
    await database.write(async connection =>
      saveEntitlement(
        connection,
        addUnverifiedReceipt(await readEntitlement(connection), receipt),
      ),
    );
  }
  await applyTimeout(purchase.finishTransaction(), FINISH_TIMEOUT_MS).catch(
    () => {
      // The store still lists the purchase, so the next refresh finishes it.
    },
  );
}

/** Asks the server about a stored receipt, and caches its answer. */
export async function verifyReceipt(
  {api, clock, database, platform}: Services,
  receipt: string,
): Promise<BillingOutcome> {
  const result = await api
    .checkEntitlement({platform, receipt})
    .catch(() => null);
  if (result === null) {
    return 'checkUnavailable';
  }
  await database.write(async connection => {
    const entitlement = await readEntitlement(connection);
    // During the request, a newer receipt or "Delete all data" may have removed this one.
    if (entitlement !== null && hasReceipt(entitlement, receipt)) {
      await saveEntitlement(
        connection,
        applyCheckResult(entitlement, receipt, result, clock.getNow()),
      );
    }
  });
  return result.premium ? 'verified' : 'rejected';
}

export async function processPurchase(
  services: Services,
  purchase: PaidPurchase,
): Promise<BillingOutcome> {
  await savePurchase(services, purchase);
  return verifyReceipt(services, purchase.receipt);
}
