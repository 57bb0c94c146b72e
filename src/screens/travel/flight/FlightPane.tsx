import Plane from 'lucide-react-native/icons/plane';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, StatusMessage} from '../../../components';
import type {FlightPlan} from '../../../model/travel/flightPlan';
import {PaneLayout} from '../PaneLayout';
import {FlightForm} from './FlightForm';
import {FlightSchedule} from './FlightSchedule';
import {RemoveFlightButton} from './RemoveFlightButton';

interface FlightPaneProps {
  plan: FlightPlan | null;
}

export function FlightPane({plan}: FlightPaneProps): ReactNode {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <PaneLayout
      resultAction={
        plan && (
          <Button
            label={t('travel.flight.edit')}
            variant="secondary"
            onPress={() => setIsEditing(true)}
          />
        )
      }>
      {plan ? (
        <>
          <FlightSchedule plan={plan} />
          <RemoveFlightButton />
        </>
      ) : (
        <StatusMessage
          icon={Plane}
          skyPhase="dusk"
          title={t('travel.flight.emptyTitle')}
          message={t('travel.flight.emptyMessage')}
          actions={[
            {label: t('travel.flight.add'), onPress: () => setIsEditing(true)},
          ]}
        />
      )}
      <BottomSheet
        isVisible={isEditing}
        title={t('travel.flightForm.title')}
        onClose={() => setIsEditing(false)}>
        <FlightForm plan={plan} onSaved={() => setIsEditing(false)} />
      </BottomSheet>
    </PaneLayout>
  );
}
