import {useServices} from '../../contexts/ServicesContext';
import type {LocalDate} from '../../model/calendar/localDate';
import {getLocalDate} from '../../model/calendar/timeZone';
import {
  getSubscriptionStatus,
  hasExpired,
  type SubscriptionStatus,
} from '../../model/entitlement/entitlement';
import {findPlan, type Plan} from '../../model/entitlement/plan';
import type {Services} from '../../services/Services';
import {useConfiguration} from '../useConfiguration';
import {useDeviceTimeZone} from '../useDeviceTimeZone';
import {useNow} from '../useNow';

export interface Subscription {
  status: SubscriptionStatus;
  /** True when the user has paid, and only a successful check is missing. */
  needsVerification: boolean;
  plan: Plan | null;
  /** In the phone's zone, as the store shows it. */
  expiryDate: LocalDate | null;
  isExpired: boolean;
  platform: Services['platform'];
}

export function useSubscription(): Subscription {
  const {platform} = useServices();
  const {entitlement} = useConfiguration();
  const timeZone = useDeviceTimeZone();
  const now = useNow();
  const status = getSubscriptionStatus(entitlement, now);
  return {
    status,
    needsVerification: status === 'unverified' || status === 'stale',
    plan: findPlan(entitlement?.productId ?? null),
    expiryDate: entitlement?.expiresAt
      ? getLocalDate(new Date(entitlement.expiresAt), timeZone)
      : null,
    isExpired: entitlement !== null && hasExpired(entitlement, now),
    platform,
  };
}
