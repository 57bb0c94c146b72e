import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Button, Footnote, Row} from '../../components';
import type {BillingActions} from '../../hooks/entitlement/useBillingActions';
import type {ProductCatalog} from '../../hooks/entitlement/useProducts';
import type {Subscription} from '../../hooks/entitlement/useSubscription';
import type {Product} from '../../model/entitlement/plan';
import {BillingNotice, selectNotice} from './BillingNotice';
import {VerifyButton} from './VerifyButton';

interface PaywallFooterProps {
  subscription: Subscription;
  catalog: ProductCatalog;
  /** The selected product. Undefined until the store supplies one. */
  product: Product | undefined;
  actions: BillingActions;
  isOfferVisible: boolean;
}

export function PaywallFooter(props: PaywallFooterProps): ReactNode {
  const {subscription, catalog, product, actions, isOfferVisible} = props;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isStoreUnavailable = isOfferVisible && !product && !catalog.isLoading;
  return (
    <Box paddingHorizontal="lg" paddingTop="sm">
      <Box gap="md">
        {subscription.status !== 'active' && (
          <BillingNotice
            notice={
              selectNotice(subscription, actions) ??
              (isStoreUnavailable ? 'storeUnavailable' : null)
            }
          />
        )}
        <PrimaryButton {...props} />
        <Footnote text={t(`subscription.${subscription.platform}.renewal`)} />
      </Box>
      <Row flexWrap="wrap" justifyContent="center">
        <Button
          variant="link"
          isCompact
          label={t('subscription.restore')}
          isLoading={actions.runningRequest === 'restore'}
          isDisabled={actions.runningRequest !== null}
          onPress={actions.restoreSubscription}
        />
        <Button
          variant="link"
          isCompact
          label={t('subscription.terms')}
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          variant="link"
          isCompact
          label={t('subscription.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Row>
    </Box>
  );
}

function PrimaryButton({
  catalog,
  product,
  actions,
  isOfferVisible,
}: PaywallFooterProps): ReactNode {
  const {t} = useTranslation();
  if (!isOfferVisible) {
    return <VerifyButton actions={actions} />;
  }
  if (!product) {
    return (
      <Button
        label={t(
          catalog.isLoading ? 'subscription.loadingPrices' : 'common.retry',
        )}
        isLoading={catalog.isLoading}
        onPress={catalog.reloadProducts}
      />
    );
  }
  return (
    <Button
      label={t(`subscription.plans.${product.plan}.subscribe`, {
        price: product.displayPrice,
      })}
      isLoading={actions.runningRequest === 'purchase'}
      isDisabled={actions.runningRequest !== null}
      onPress={() => actions.purchasePlan(product.plan)}
    />
  );
}
