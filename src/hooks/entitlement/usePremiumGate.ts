import {useNavigation} from '@react-navigation/native';
import {isPremium} from '../../model/entitlement/entitlement';
import {useConfiguration} from '../useConfiguration';
import {useNow} from '../useNow';

export type PremiumRoute = 'FocusSetup' | 'Travel';

interface PremiumGate {
  hasPremium: boolean;
  /** Opens `route`. A free user reaches it through the paywall. */
  openPremiumRoute: (route: PremiumRoute) => void;
  /** For a locked part of the current screen, to which a purchase returns. */
  openPaywall: () => void;
}

export function usePremiumGate(): PremiumGate {
  const navigation = useNavigation();
  const hasPremium = isPremium(useConfiguration().entitlement, useNow());
  return {
    hasPremium,
    openPremiumRoute: route =>
      hasPremium
        ? navigation.navigate(route)
        : navigation.navigate('Paywall', {nextRoute: route}),
    openPaywall: () => navigation.navigate('Paywall'),
  };
}
