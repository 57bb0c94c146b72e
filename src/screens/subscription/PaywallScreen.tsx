import {
  type RouteProp,
  StackActions,
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Box, Footnote} from '../../components';
import {useBillingActions} from '../../hooks/entitlement/useBillingActions';
import {useProducts} from '../../hooks/entitlement/useProducts';
import {useSubscription} from '../../hooks/entitlement/useSubscription';
import type {Plan} from '../../model/entitlement/plan';
import {showToast} from '../../stores/toastStore';
import {useIsNarrowLayout} from '../../theme';
import {BenefitList} from './BenefitList';
import {PaywallFooter} from './PaywallFooter';
import {PaywallHeader} from './PaywallHeader';
import {PlanPicker} from './PlanPicker';
import type {SubscriptionParamList} from './routes';

export function PaywallScreen(): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const subscription = useSubscription();
  const catalog = useProducts();
  const actions = useBillingActions();
  const [selectedPlan, setSelectedPlan] = useState<Plan | null>(null);
  useExitOnPremium(subscription.status === 'active');

  const product =
    catalog.products.find(({plan}) => plan === selectedPlan) ??
    catalog.products[0];
  // A purchase is unverified until its own check ends, and the offer stays in place meanwhile.
  const isOfferVisible =
    !subscription.needsVerification || actions.runningRequest === 'purchase';
  const footer = (
    <PaywallFooter
      subscription={subscription}
      catalog={catalog}
      product={product}
      actions={actions}
      isOfferVisible={isOfferVisible}
    />
  );
  return (
    <Box
      flex={1}
      backgroundColor="background"
      style={{paddingBottom: insets.bottom}}>
      <PaywallHeader />
      <ScrollView keyboardShouldPersistTaps="handled">
        <Box gap="md" paddingHorizontal="lg" paddingVertical="sm">
          <Box paddingHorizontal="xs">
            <BenefitList />
          </Box>
          {isOfferVisible && (
            <PlanPicker
              catalog={catalog}
              selectedPlan={product?.plan}
              isDisabled={actions.runningRequest !== null}
              onSelect={setSelectedPlan}
            />
          )}
          <Footnote text={t('subscription.alwaysFree')} />
        </Box>
        {/* Pinned, it would leave a small screen no room for the plans. */}
        {isNarrow && footer}
      </ScrollView>
      {!isNarrow && footer}
    </Box>
  );
}

/** Also covers a payment that is approved or verified later, while the paywall is open. */
function useExitOnPremium(hasPremium: boolean): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {params} = useRoute<RouteProp<SubscriptionParamList, 'Paywall'>>();
  const nextRoute = params?.nextRoute;
  const shouldExit = useIsFocused() && hasPremium;
  useEffect(() => {
    if (!shouldExit) {
      return;
    }
    showToast({message: t('subscription.welcome'), tone: 'success'});
    navigation.dispatch(
      nextRoute ? StackActions.replace(nextRoute) : StackActions.pop(),
    );
  }, [navigation, nextRoute, shouldExit, t]);
}
