import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {Banner} from '../../components';
import type {BillingActions} from '../../hooks/entitlement/useBillingActions';
import type {Subscription} from '../../hooks/entitlement/useSubscription';

interface BillingNoticeProps {
  notice: Notice | null;
}

const NOTICE_STYLES = {
  verified: {icon: CircleCheck, tone: 'positive'},
  cancelled: {icon: Info, tone: 'attention'},
  pending: {icon: Hourglass, tone: 'attention'},
  unverified: {icon: RefreshCw, tone: 'attention'},
  stale: {icon: CloudOff, tone: 'attention'},
  checkUnavailable: {icon: CloudOff, tone: 'attention'},
  nothingToRestore: {icon: SearchX, tone: 'attention'},
  storeUnavailable: {icon: Store, tone: 'attention'},
  failed: {icon: CircleAlert, tone: 'danger'},
  rejected: {icon: CircleAlert, tone: 'danger'},
  restoreFailed: {icon: CircleAlert, tone: 'danger'},
} as const;

type Notice = keyof typeof NOTICE_STYLES;

/** A missing check takes precedence over the latest outcome. */
export function selectNotice(
  {status}: Subscription,
  {outcome, runningRequest}: BillingActions,
): Notice | null {
  if (runningRequest === 'purchase' || runningRequest === 'restore') {
    return null;
  }
  if (status === 'unverified' || status === 'stale') {
    return status;
  }
  // Premium can start after these outcomes, without another request from this screen.
  const isObsolete =
    status === 'active' &&
    (outcome === 'pending' ||
      outcome === 'rejected' ||
      outcome === 'nothingToRestore');
  return isObsolete || outcome === 'restoreCancelled' ? null : outcome;
}

export function BillingNotice({notice}: BillingNoticeProps): ReactNode {
  const {t} = useTranslation();
  useEffect(() => {
    // VoiceOver has no live regions.
    if (notice !== null) {
      AccessibilityInfo.announceForAccessibility(
        t(`subscription.notices.${notice}.title`),
      );
    }
  }, [notice, t]);
  return (
    notice !== null && (
      <Banner
        {...NOTICE_STYLES[notice]}
        title={t(`subscription.notices.${notice}.title`)}
        message={t(`subscription.notices.${notice}.message`)}
      />
    )
  );
}
