import {useCallback, useEffect, useRef} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {MS_PER_MINUTE, MS_PER_SECOND} from '../../model/calendar/duration';
import type {BillingOutcome} from '../../model/entitlement/billingOutcome';
import {processPurchase} from '../../services/billing/receipts';
import {refreshEntitlement} from '../../services/billing/refreshEntitlement';
import {useConfigurationQuery} from '../useConfiguration';
import {useSynchronizeSchedules} from '../useSynchronizeSchedules';

const FIRST_RETRY_DELAY_MS = 10 * MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;

/** For the app root. Applies the entitlement changes that no screen asked for. */
export function usePurchaseUpdates(): void {
  const services = useServices();
  const synchronizeSchedules = useSynchronizeSchedules();
  const {data: configuration} = useConfigurationQuery();
  const unverifiedReceipt = configuration?.entitlement?.unverifiedReceipt;
  const isOnboarded = configuration?.settings.onboarded;
  const wasOnboarded = useRef(isOnboarded);

  const synchronizeAfterCheck = useCallback(
    async (check: Promise<BillingOutcome | null>) => {
      // After a failure, the store still lists the purchase for the next refresh.
      const outcome = await check.catch(() => null);
      if (outcome === 'verified' || outcome === 'rejected') {
        await synchronizeSchedules();
      }
    },
    [synchronizeSchedules],
  );

  useEffect(
    () =>
      services.billing.addPurchaseListener(purchase =>
        synchronizeAfterCheck(processPurchase(services, purchase)),
      ),
    [services, synchronizeAfterCheck],
  );

  useEffect(() => {
    if (!unverifiedReceipt) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRetry(delayMs: number): void {
      timer = setTimeout(() => {
        synchronizeAfterCheck(refreshEntitlement(services));
        scheduleRetry(Math.min(2 * delayMs, MAX_RETRY_DELAY_MS));
      }, delayMs);
    }
    scheduleRetry(FIRST_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services, synchronizeAfterCheck, unverifiedReceipt]);

  // "Delete all data" removes the cached entitlement and leads to onboarding.
  useEffect(() => {
    if (isOnboarded && wasOnboarded.current === false) {
      synchronizeAfterCheck(refreshEntitlement(services));
    }
    wasOnboarded.current = isOnboarded;
  }, [isOnboarded, services, synchronizeAfterCheck]);
}
