import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, GradientCard, Logo, Pill, Row, Text} from '../../components';
import type {Subscription} from '../../hooks/entitlement/useSubscription';
import {useFormatter} from '../../hooks/useFormatter';
import {describeExpiry} from './describeExpiry';

interface SubscriptionCardProps {
  subscription: Subscription;
}

export function SubscriptionCard({
  subscription,
}: SubscriptionCardProps): ReactNode {
  const {t} = useTranslation();
  const expiry = describeExpiry(subscription, useFormatter());
  const {status, plan, needsVerification} = subscription;
  // Until a new receipt is verified, the cached plan is that of the previous subscription.
  const isPlanKnown = plan !== null && status !== 'unverified';
  return (
    <GradientCard gradient={status === 'active' ? 'green' : 'neutral'} gap="lg">
      <Row flexWrap="wrap" justifyContent="space-between" gap="sm">
        <Logo size={32} />
        <Pill
          tone={needsVerification ? 'gold' : 'sky'}
          label={t(`subscription.statuses.${status}`)}
        />
      </Row>
      <Box gap="xxs">
        <Text variant="title" color="onSky">
          {isPlanKnown
            ? t(`subscription.plans.${plan}.title`)
            : t('subscription.premium')}
        </Text>
        {expiry !== undefined && <Text color="onSkyMuted">{expiry}</Text>}
      </Box>
    </GradientCard>
  );
}
