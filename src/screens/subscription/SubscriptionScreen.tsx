import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Footnote, Screen, Section} from '../../components';
import {useBillingActions} from '../../hooks/entitlement/useBillingActions';
import {usePremiumGate} from '../../hooks/entitlement/usePremiumGate';
import {useSubscription} from '../../hooks/entitlement/useSubscription';
import {useLinkOpener} from '../../hooks/useLinkOpener';
import {getManagementUrl} from '../../model/entitlement/plan';
import {BenefitList} from './BenefitList';
import {BillingNotice, selectNotice} from './BillingNotice';
import {SubscriptionCard} from './SubscriptionCard';
import {VerifyButton} from './VerifyButton';

export function SubscriptionScreen(): ReactNode {
  const {t} = useTranslation();
  const {openUrl} = useLinkOpener();
  const {openPaywall} = usePremiumGate();
  const subscription = useSubscription();
  const actions = useBillingActions();
  const {status, plan, platform, needsVerification} = subscription;
  const canSubscribe = status === 'lapsed' || status === 'free';
  return (
    <Screen title={t('subscription.title')}>
      <SubscriptionCard subscription={subscription} />
      <BillingNotice notice={selectNotice(subscription, actions)} />
      {needsVerification && <VerifyButton actions={actions} />}
      {canSubscribe && (
        <Button label={t('subscription.seePlans')} onPress={openPaywall} />
      )}
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t(`subscription.${platform}.manage`)}
        onPress={() => openUrl(getManagementUrl(platform, plan))}
      />
      <Footnote
        text={
          canSubscribe
            ? t('subscription.recordsKept')
            : t(`subscription.${platform}.planChange`)
        }
      />
      <Button
        variant="link"
        isCompact
        label={t('subscription.restorePurchases')}
        isLoading={actions.runningRequest === 'restore'}
        isDisabled={actions.runningRequest !== null}
        onPress={actions.restoreSubscription}
      />
      <Section title={t('subscription.included')}>
        <Card paddingVertical="xs">
          <BenefitList />
        </Card>
      </Section>
    </Screen>
  );
}
