import type {PrayerKey} from '../../model/logging/prayerLog';
import {findCurrentPrayer} from '../../model/schedule';
import {useConfiguration} from '../useConfiguration';
import {useNow} from '../useNow';
import {useToday} from '../useToday';

/** Without a location there are no times, so no prayer of the phone's date has ended. */
export function useCurrentPrayer(): PrayerKey {
  const {calculation} = useConfiguration();
  const now = useNow();
  const today = useToday();
  return calculation === null
    ? {date: today, prayer: 'fajr'}
    : findCurrentPrayer(now, calculation);
}
