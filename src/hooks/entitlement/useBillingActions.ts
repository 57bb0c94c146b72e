import {useRef} from 'react';
import type {BillingOutcome} from '../../model/entitlement/billingOutcome';
import type {Plan} from '../../model/entitlement/plan';
import {
  purchasePlan,
  restoreSubscription,
  retryVerification,
} from '../../services/billing/purchasing';
import type {Services} from '../../services/Services';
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
  const {mutate, data, isPending, variables} = useWrite(runRequest);
  const isRunning = useRef(false);

  // A second tap can arrive before the render that disables the button.
  function startRequest(request: BillingRequest): void {
    if (!isRunning.current) {
      isRunning.current = true;
      mutate(request, {
        onSettled: () => {
          isRunning.current = false;
        },
      });
    }
  }

  return {
    purchasePlan: plan => startRequest({type: 'purchase', plan}),
    restoreSubscription: () => startRequest({type: 'restore'}),
    retryVerification: () => startRequest({type: 'verification'}),
    runningRequest: isPending ? variables.type : null,
    outcome: data ?? null,
  };
}
