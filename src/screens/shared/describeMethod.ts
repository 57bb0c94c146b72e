import type {Formatter} from '../../i18n/formatter';
import type {MethodParameters} from '../../model/schedule';

/** For example "Fajr 18° · Isha 17°". */
export function describeMethod(
  {fajrAngle, isha}: MethodParameters,
  formatter: Formatter,
): string {
  return isha.kind === 'angle'
    ? formatter.t('calculation.angleParameters', {
        fajrAngle,
        ishaAngle: isha.angle,
      })
    : formatter.t('calculation.intervalParameters', {
        fajrAngle,
        interval: formatter.formatMinutes(isha.minutes),
      });
}

export function describeSuggestion(
  countryCode: string | undefined,
  formatter: Formatter,
): string {
  return countryCode === undefined
    ? formatter.t('calculation.suggested')
    : formatter.t('calculation.suggestedFor', {
        name: formatter.formatCountryName(countryCode),
      });
}
