import {useMemo} from 'react';
import {
  type ProgressSummary,
  summarizeProgress,
} from '../../model/progress/summary';
import {readLogHistory} from '../../services/db/queries/progress';
import {useConfiguration} from '../useConfiguration';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useCurrentPrayer} from './useCurrentPrayer';

/** Undefined while loading, and null when there is no log. */
export function useProgressSummary(): ProgressSummary | null | undefined {
  const {trackingPauses} = useConfiguration();
  const {date, prayer} = useCurrentPrayer();
  const history = useDatabaseQuery(['logHistory', date], connection =>
    readLogHistory(connection, date),
  );
  return useMemo(
    () => history && summarizeProgress(history, trackingPauses, {date, prayer}),
    [history, trackingPauses, date, prayer],
  );
}
