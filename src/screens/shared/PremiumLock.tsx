import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusMessage} from '../../components';
import {usePremiumGate} from '../../hooks/entitlement/usePremiumGate';

interface PremiumLockProps {
  title: string;
  message: string;
}

/** What a free user sees in place of a premium feature. */
export function PremiumLock({title, message}: PremiumLockProps): ReactNode {
  const {t} = useTranslation();
  const {openPaywall} = usePremiumGate();
  return (
    <StatusMessage
      icon={Lock}
      title={title}
      message={message}
      actions={[{label: t('common.seePremium'), onPress: openPaywall}]}
    />
  );
}
