import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog} from '../../../components';
import {useRemoveFlightPlan} from '../../../hooks/travel/useFlightPlan';

export function RemoveFlightButton(): ReactNode {
  const {t} = useTranslation();
  const removal = useRemoveFlightPlan();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('travel.flight.remove')}
        variant="muted"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        title={t('travel.flight.removeTitle')}
        actions={[
          {
            label: t('travel.flight.confirmRemoval'),
            variant: 'danger',
            isLoading: removal.isPending,
            onPress: () => removal.mutate(),
          },
        ]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
