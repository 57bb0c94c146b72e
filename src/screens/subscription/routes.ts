import type {PremiumRoute} from '../../hooks/entitlement/usePremiumGate';
import type {ScreenRegistry} from '../shared/screenRegistry';
import {PaywallScreen} from './PaywallScreen';

export type SubscriptionParamList = {
  Paywall: {nextRoute: PremiumRoute} | undefined;
};

export const SUBSCRIPTION_SCREENS: ScreenRegistry<SubscriptionParamList> = {
  Paywall: PaywallScreen,
};
