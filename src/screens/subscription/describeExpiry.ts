import type {Subscription} from '../../hooks/entitlement/useSubscription';
import type {Formatter} from '../../i18n/formatter';

/** Undefined when there is no date to state. */
export function describeExpiry(
  {status, expiryDate, isExpired}: Subscription,
  formatter: Formatter,
): string | undefined {
  if (expiryDate === null || status === 'unverified') {
    return undefined;
  }
  const date = formatter.formatDate(expiryDate, 'withYear');
  if (status === 'lapsed') {
    return formatter.t('subscription.endedOn', {date});
  }
  return formatter.t(
    isExpired ? 'subscription.renewalDue' : 'subscription.paidUntil',
    {date},
  );
}
