import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, SegmentedControl} from '../../components';
import {usePremiumGate} from '../../hooks/entitlement/usePremiumGate';
import {useFlightPlan} from '../../hooks/travel/useFlightPlan';
import {useMosqueSearch} from '../../hooks/travel/useMosqueSearch';
import {useNow} from '../../hooks/useNow';
import {createFlight, isFlightCurrent} from '../../model/travel/flightPlan';
import {PremiumLock} from '../shared/PremiumLock';
import {FlightPane} from './flight/FlightPane';
import {RoadTripPane} from './roadTrip/RoadTripPane';

const MODES = ['roadTrip', 'flight'] as const;
type Mode = (typeof MODES)[number];

export function TravelScreen(): ReactNode {
  const {t} = useTranslation();
  const {hasPremium} = usePremiumGate();
  return hasPremium ? (
    <UnlockedTravelScreen />
  ) : (
    <Screen title={t('travel.title')}>
      <PremiumLock
        skyPhase="dusk"
        title={t('travel.lockedTitle')}
        message={t('travel.lockedMessage')}
      />
    </Screen>
  );
}

function UnlockedTravelScreen(): ReactNode {
  const {t} = useTranslation();
  const now = useNow();
  const plan = useFlightPlan();
  // Held here so that the result survives a change of mode.
  const mosqueSearch = useMosqueSearch();
  const [mode, setMode] = useState<Mode | null>(null);
  if (mode === null && plan !== undefined) {
    const isFlying = plan !== null && isFlightCurrent(createFlight(plan), now);
    setMode(isFlying ? 'flight' : 'roadTrip');
  }
  return (
    <Screen
      title={t('travel.title')}
      isScrollable={false}
      pinnedHeader={
        mode && (
          <SegmentedControl
            accessibilityLabel={t('travel.modeLabel')}
            options={MODES.map(value => ({
              value,
              label: t(`travel.modes.${value}`),
            }))}
            value={mode}
            onChange={setMode}
          />
        )
      }>
      {mode === 'roadTrip' && <RoadTripPane search={mosqueSearch} />}
      {mode === 'flight' && <FlightPane plan={plan ?? null} />}
    </Screen>
  );
}
