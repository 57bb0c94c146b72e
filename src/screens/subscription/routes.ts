import type {PremiumRoute} from '../../hooks/entitlement/usePremiumGate';
import type {ScreenRegistry} from '../shared/screenRegistry';
import {PaywallScreen} from './PaywallScreen';
import {SubscriptionScreen} from './SubscriptionScreen';

export type SubscriptionParamList = {
  Paywall: {nextRoute: PremiumRoute} | undefined;
  Subscription: undefined;
};

export const SUBSCRIPTION_SCREENS: ScreenRegistry<SubscriptionParamList> = {
  Paywall: PaywallScreen,
  Subscription: SubscriptionScreen,
};
