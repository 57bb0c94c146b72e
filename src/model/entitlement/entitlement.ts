import {MS_PER_DAY} from '../calendar/duration';

/** The cached result of the subscription check. Instants are ISO 8601 strings. */
export interface Entitlement {
  premium: boolean;
  expiresAt: string | null;
  /** The last successful check. Null while the first receipt awaits verification. */
  lastCheckedAt: string | null;
  productId: string | null;
  /** The store receipt that the last successful check used. */
  receipt: string | null;
  /** A paid receipt that the server has not answered for yet. */
  unverifiedReceipt: string | null;
}

const CACHE_LIFETIME_DAYS = 7;

/** The instant at which premium ends unless a check succeeds first. Null without premium. */
export function getPremiumDeadline(
  entitlement: Entitlement | null,
): Date | null {
  if (!entitlement?.premium || entitlement.lastCheckedAt === null) {
    return null;
  }
  return new Date(
    Date.parse(entitlement.lastCheckedAt) + CACHE_LIFETIME_DAYS * MS_PER_DAY,
  );
}

export function isPremium(entitlement: Entitlement | null, now: Date): boolean {
  const deadline = getPremiumDeadline(entitlement);
  return deadline !== null && now < deadline;
}
