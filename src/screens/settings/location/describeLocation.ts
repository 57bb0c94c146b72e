import {localizeDigits} from '../../../i18n/digits';
import type {Formatter} from '../../../i18n/formatter';
import {getUtcOffsetMinutes} from '../../../model/calendar/timeZone';
import type {Coordinates} from '../../../model/schedule';

/** For example "43.65° N, 79.38° W". */
export function describeCoordinates(
  {latitude, longitude}: Coordinates,
  formatter: Formatter,
): string {
  return formatter.formatList([
    formatter.t(`settings.location.${latitude < 0 ? 'south' : 'north'}`, {
      degrees: formatter.formatNumber(Math.abs(latitude), 2),
    }),
    formatter.t(`settings.location.${longitude < 0 ? 'west' : 'east'}`, {
      degrees: formatter.formatNumber(Math.abs(longitude), 2),
    }),
  ]);
}

/** For example "UTC+5:30". */
export function describeUtcOffset(
  now: Date,
  timeZone: string,
  {t, language}: Formatter,
): string {
  const offsetMinutes = getUtcOffsetMinutes(now, timeZone);
  if (offsetMinutes === 0) {
    return t('settings.timeZone.utc');
  }
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return t('settings.timeZone.utcOffset', {
    sign: offsetMinutes < 0 ? '−' : '+',
    offset: localizeDigits(
      minutes === 0 ? `${hours}` : `${hours}:${minutes}`,
      language,
    ),
  });
}
