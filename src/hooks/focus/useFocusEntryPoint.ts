import {useNavigation} from '@react-navigation/native';
import type {FocusState} from '../../model/focus';
import {usePremiumGate} from '../entitlement/usePremiumGate';
import {useFocusAccess} from './useFocusAccess';
import {useFocusState} from './useFocusState';

interface FocusEntryPoint {
  /** Undefined while loading. */
  status: FocusState['status'] | undefined;
  isLocked: boolean;
  openSetup: () => void;
}

/** An unsupported phone skips the paywall, so that nobody pays for a feature that cannot run. */
export function useFocusEntryPoint(): FocusEntryPoint {
  const navigation = useNavigation();
  const {hasPremium, openPremiumRoute} = usePremiumGate();
  const isUnsupported = useFocusAccess().data?.status === 'unsupported';
  return {
    status: useFocusState()?.status,
    isLocked: !hasPremium && !isUnsupported,
    openSetup: () =>
      isUnsupported
        ? navigation.navigate('FocusSetup')
        : openPremiumRoute('FocusSetup'),
  };
}
