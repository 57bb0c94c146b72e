import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusMessage, type StatusMessageProps} from '../../components';
import {usePremiumGate} from '../../hooks/entitlement/usePremiumGate';

interface PremiumLockProps extends Pick<StatusMessageProps, 'skyPhase'> {
  title: string;
  message: string;
}

/** What a free user sees in place of a premium feature. */
export function PremiumLock(props: PremiumLockProps): ReactNode {
  const {t} = useTranslation();
  const {openPaywall} = usePremiumGate();
  return (
    <StatusMessage
      {...props}
      icon={Lock}
      actions={[{label: t('common.seePremium'), onPress: openPaywall}]}
    />
  );
}
