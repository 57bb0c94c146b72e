import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import type {BillingActions} from '../../hooks/entitlement/useBillingActions';

interface VerifyButtonProps {
  actions: BillingActions;
}

export function VerifyButton({actions}: VerifyButtonProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Button
      label={t('subscription.checkNow')}
      isLoading={actions.runningRequest === 'verification'}
      isDisabled={actions.runningRequest !== null}
      onPress={actions.retryVerification}
    />
  );
}
