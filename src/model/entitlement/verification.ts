import {MS_PER_DAY} from '../calendar/duration';
import {type Entitlement, getCacheAgeMs, hasExpired} from './entitlement';

/** The server's answer for one receipt. */
type CheckResult = Pick<Entitlement, 'premium' | 'expiresAt' | 'productId'>;

const CHECK_INTERVAL_MS = MS_PER_DAY;
/** How long a store may keep retrying a failed renewal payment. */
const BILLING_RETRY_PERIOD_MS = 60 * MS_PER_DAY;

const EMPTY_ENTITLEMENT: Entitlement = {
  premium: false,
  expiresAt: null,
  lastCheckedAt: null,
  productId: null,
  receipt: null,
  unverifiedReceipt: null,
};

export function hasReceipt(
  entitlement: Entitlement | null,
  receipt: string,
): boolean {
  return (
    entitlement?.receipt === receipt ||
    entitlement?.unverifiedReceipt === receipt
  );
}

export function addUnverifiedReceipt(
  entitlement: Entitlement | null,
  receipt: string,
): Entitlement {
  return {...(entitlement ?? EMPTY_ENTITLEMENT), unverifiedReceipt: receipt};
}

function isRecheckDue(
  entitlement: Entitlement,
  isListedByStore: boolean,
  now: Date,
): boolean {
  const hasIntervalElapsed =
    getCacheAgeMs(entitlement, now) >= CHECK_INTERVAL_MS;
  if (entitlement.premium) {
    return hasIntervalElapsed || hasExpired(entitlement, now);
  }
  const isInBillingRetryPeriod =
    entitlement.expiresAt !== null &&
    now.getTime() < Date.parse(entitlement.expiresAt) + BILLING_RETRY_PERIOD_MS;
  // Google Play keeps the same receipt when a paused or held subscription resumes.
  return isListedByStore || (hasIntervalElapsed && isInBillingRetryPeriod);
}

/**
 * The receipts to send to the server, newest first. `isListedByStore` is whether the
 * phone's store reports a paid subscription.
 */
export function listDueReceipts(
  entitlement: Entitlement | null,
  isListedByStore: boolean,
  now: Date,
): string[] {
  if (entitlement === null) {
    return [];
  }
  return [
    entitlement.unverifiedReceipt,
    isRecheckDue(entitlement, isListedByStore, now)
      ? entitlement.receipt
      : null,
  ].filter(receipt => receipt !== null);
}

export function applyCheckResult(
  entitlement: Entitlement,
  receipt: string,
  result: CheckResult,
  now: Date,
): Entitlement {
  const unverifiedReceipt =
    entitlement.unverifiedReceipt === receipt
      ? null
      : entitlement.unverifiedReceipt;
  const check = {receipt, unverifiedReceipt, lastCheckedAt: now.toISOString()};
  if (result.premium) {
    return {...result, ...check};
  }
  if (!entitlement.premium) {
    return {...entitlement, ...check};
  }
  if (receipt !== entitlement.receipt) {
    // Refusing another receipt says nothing about the one that grants premium.
    return {...entitlement, unverifiedReceipt};
  }
  return {
    ...entitlement,
    ...check,
    premium: false,
    // A refund ends premium before the paid period does.
    expiresAt: hasExpired(entitlement, now)
      ? entitlement.expiresAt
      : now.toISOString(),
  };
}
