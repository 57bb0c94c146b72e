import type {Formatter} from '../../../i18n/formatter';
import {getLocalDate} from '../../../model/calendar/timeZone';
import type {MosqueList, NearbyMosque} from '../../../model/travel/mosques';

export function formatMosqueName(
  {name, arabicName}: NearbyMosque,
  formatter: Formatter,
): string {
  const knownName =
    formatter.language === 'ar' ? arabicName || name : name || arabicName;
  return knownName || formatter.t('travel.mosque.genericName');
}

export function formatFetchTime(
  {fetchedAt}: MosqueList,
  timeZone: string,
  formatter: Formatter,
): string {
  const instant = new Date(fetchedAt);
  return formatter.t('travel.roadTrip.dateAndTime', {
    date: formatter.formatDate(getLocalDate(instant, timeZone)),
    time: formatter.formatTime(instant, timeZone),
  });
}
