import {MS_PER_DAY} from '../calendar/duration';

/** The cached result of the subscription check. Instants are ISO 8601 strings. */
export interface Entitlement {
  premium: boolean;
  /** The end of the paid period. After a lapse, the instant at which premium ended. */
  expiresAt: string | null;
  /** The last successful check. Null while the first receipt awaits verification. */
  lastCheckedAt: string | null;
  productId: string | null;
  /** The store receipt that the last successful check used. */
  receipt: string | null;
  /** A paid receipt that the server has not answered for yet. */
  unverifiedReceipt: string | null;
}

/** `stale` is a subscription whose cached check is too old to grant premium. */
export type SubscriptionStatus =
  'free' | 'active' | 'unverified' | 'stale' | 'lapsed';

const CACHE_LIFETIME_MS = 7 * MS_PER_DAY;

/** The instant at which premium ends unless a check succeeds first. Null without premium. */
export function getPremiumDeadline(
  entitlement: Entitlement | null,
): Date | null {
  if (!entitlement?.premium || entitlement.lastCheckedAt === null) {
    return null;
  }
  return new Date(Date.parse(entitlement.lastCheckedAt) + CACHE_LIFETIME_MS);
}

/** Absolute, so that setting the clock backwards cannot keep a check fresh. */
export function getCacheAgeMs({lastCheckedAt}: Entitlement, now: Date): number {
  return lastCheckedAt === null
    ? Infinity
    : Math.abs(now.getTime() - Date.parse(lastCheckedAt));
}

export function isPremium(entitlement: Entitlement | null, now: Date): boolean {
  return (
    entitlement !== null &&
    entitlement.premium &&
    getCacheAgeMs(entitlement, now) < CACHE_LIFETIME_MS
  );
}

/** Expiry alone does not end premium, because the store may have renewed the subscription. */
export function hasExpired({expiresAt}: Entitlement, now: Date): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= now.getTime();
}

export function getSubscriptionStatus(
  entitlement: Entitlement | null,
  now: Date,
): SubscriptionStatus {
  if (entitlement === null) {
    return 'free';
  }
  if (isPremium(entitlement, now)) {
    return 'active';
  }
  if (entitlement.unverifiedReceipt !== null) {
    return 'unverified';
  }
  if (entitlement.premium) {
    return 'stale';
  }
  return entitlement.productId === null ? 'free' : 'lapsed';
}
