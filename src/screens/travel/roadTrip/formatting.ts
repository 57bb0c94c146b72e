import type {Formatter} from '../../../i18n/formatter';
import {getLocalDate} from '../../../model/calendar/timeZone';
import {
  estimateDriveMinutes,
  type MosqueList,
  type MosqueSite,
} from '../../../model/travel/mosques';

export function formatMosqueName(
  {name, arabicName}: MosqueSite,
  formatter: Formatter,
): string {
  const knownName =
    formatter.language === 'ar' ? arabicName || name : name || arabicName;
  return knownName || formatter.t('travel.mosque.genericName');
}

export function formatDriveTime(
  distanceKm: number,
  formatter: Formatter,
): string {
  return formatter.formatDuration(estimateDriveMinutes(distanceKm));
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
