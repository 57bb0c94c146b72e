import {useMemo} from 'react';
import {getLocalDate} from '../../model/calendar/timeZone';
import type {PrayerKey} from '../../model/logging/prayerLog';
import {
  type ProgressSummary,
  summarizeProgress,
} from '../../model/progress/summary';
import {findCurrentPrayer} from '../../model/schedule';
import {readLogHistory} from '../../services/db/queries/progress';
import {useConfiguration} from '../useConfiguration';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useNow} from '../useNow';

/** Without a location there are no times, so no prayer of the phone's date has ended. */
function useCurrentPrayer(): PrayerKey {
  const {calculation, device} = useConfiguration();
  const now = useNow();
  return calculation === null
    ? {date: getLocalDate(now, device.timeZone), prayer: 'fajr'}
    : findCurrentPrayer(now, calculation);
}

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
