import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {
  findCurrentOrNextRamadan,
  findLastCompletedRamadan,
  type RamadanPeriod,
  resolveRamadan,
} from '../../model/ramadan/period';
import {
  resetRamadanDates,
  saveRamadanDates,
} from '../../services/ramadan/ramadanDates';
import {useRamadanStore} from '../../stores/ramadanStore';
import {useConfiguration} from '../useConfiguration';
import {useToday} from '../useToday';
import {useWrite, type Write} from '../useWrite';

interface RamadanPeriods {
  /** The period of the calendar and the ledger: the last completed, until one is selected. */
  selectedPeriod: RamadanPeriod;
  /** The current or next period, which reminders and reading blocks follow. */
  activePeriod: RamadanPeriod;
}

function useRootRouteKey(): string | undefined {
  const navigation = useNavigation();
  return (navigation.getParent() ?? navigation).getState()?.routes[0]?.key;
}

export function useRamadanPeriods(): RamadanPeriods {
  const {adjustedRamadans} = useConfiguration();
  const today = useToday();
  const rootRouteKey = useRootRouteKey();
  const selection = useRamadanStore(state => state.selection);
  const activePeriod = useMemo(
    () => findCurrentOrNextRamadan(today, adjustedRamadans),
    [today, adjustedRamadans],
  );
  return {
    selectedPeriod:
      selection !== null && selection.rootRouteKey === rootRouteKey
        ? resolveRamadan(selection.hijriYear, adjustedRamadans)
        : findLastCompletedRamadan(today, adjustedRamadans),
    activePeriod,
  };
}

export function useSelectRamadan(): (hijriYear: number) => void {
  const rootRouteKey = useRootRouteKey();
  return hijriYear =>
    useRamadanStore.setState({selection: {hijriYear, rootRouteKey}});
}

export function useSaveRamadanDates(): Write<RamadanPeriod> {
  return useWrite(saveRamadanDates);
}

export function useResetRamadanDates(): Write<number> {
  return useWrite(resetRamadanDates);
}
