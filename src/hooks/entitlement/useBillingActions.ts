import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {BillingOutcome} from '../../model/entitlement/billingOutcome';
import type {Plan} from '../../model/entitlement/plan';
import {
  purchasePlan,
  restoreSubscription,
  retryVerification,
} from '../../services/billing/purchasing';
import type {Services} from '../../services/Services';
import {showToast} from '../../stores/toastStore';
import {useWrite} from '../useWrite';

type BillingRequest =
  {type: 'purchase'; plan: Plan} | {type: 'restore'} | {type: 'verification'};

export interface BillingActions {
  purchasePlan: (plan: Plan) => void;
  restoreSubscription: () => void;
  retryVerification: () => void;
  /** Null when idle. */
  runningRequest: BillingRequest['type'] | null;
  /** Of the latest request. Null while it runs. */
  outcome: BillingOutcome | null;
}

function runRequest(
  services: Services,
  request: BillingRequest,
): Promise<BillingOutcome | null> {
  switch (request.type) {
    case 'purchase':
      return purchasePlan(services, request.plan);
    case 'restore':
      return restoreSubscription(services);
    case 'verification':
      return retryVerification(services);
  }
}

export function useBillingActions(): BillingActions {
  const {t} = useTranslation();
  const {mutate, data, isPending, variables} = useWrite(runRequest);
  const isRunning = useRef(false);

  // A second tap can arrive before the render that disables the button.
  function startRequest(request: BillingRequest): void {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    mutate(request, {
      onSettled: outcome => {
        isRunning.current = false;
        // Nothing else on the screen changes when a repeated check fails.
        if (request.type === 'verification' && outcome === 'checkUnavailable') {
          showToast({
            message: t('subscription.notices.checkUnavailable.title'),
            tone: 'error',
          });
        }
      },
    });
  }

  return {
    purchasePlan: plan => startRequest({type: 'purchase', plan}),
    restoreSubscription: () => startRequest({type: 'restore'}),
    retryVerification: () => startRequest({type: 'verification'}),
    runningRequest: isPending ? variables.type : null,
    outcome: data ?? null,
  };
}
