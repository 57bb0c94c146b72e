import type {FastLedger} from '../../model/ramadan/ledger';
import type {MissedFastDraft} from '../../model/ramadan/missedFast';
import {listMissedFasts} from '../../services/db/queries/ramadan';
import {
  removeMissedFast,
  saveMissedFast,
} from '../../services/ramadan/missedFasts';
import {useConfiguration} from '../useConfiguration';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useToday} from '../useToday';
import {useWrite, type Write} from '../useWrite';

/** Undefined while loading. */
export function useFastLedger(): FastLedger | undefined {
  const {adjustedRamadans} = useConfiguration();
  const today = useToday();
  const fasts = useDatabaseQuery(['missedFasts'], listMissedFasts);
  return fasts && {fasts, adjustedRamadans, today};
}

export function useSaveMissedFast(): Write<MissedFastDraft> {
  return useWrite(saveMissedFast);
}

export function useRemoveMissedFast(): Write<string> {
  return useWrite(removeMissedFast);
}
