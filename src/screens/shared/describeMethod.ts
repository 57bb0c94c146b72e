import type {Formatter} from '../../i18n/formatter';
import type {MethodParameters} from '../../model/schedule';

/** For example "Fajr 18° · Isha 17°". */
export function describeMethod(
  {fajrAngle, isha, maghribAngle, hasSeasonalTwilight}: MethodParameters,
  formatter: Formatter,
): string {
  const {t} = formatter;
  if (hasSeasonalTwilight) {
    return t('calculation.parameters.seasonal');
  }
  const parts = [
    t('calculation.parameters.fajrAngle', {angle: fajrAngle}),
    maghribAngle &&
      t('calculation.parameters.maghribAngle', {angle: maghribAngle}),
    isha.kind === 'angle'
      ? t('calculation.parameters.ishaAngle', {angle: isha.angle})
      : formatter.formatList([
          t('calculation.parameters.ishaInterval', {
            interval: formatter.formatMinutes(isha.minutes),
          }),
          isha.ramadanMinutes !== undefined &&
            t('calculation.parameters.ramadanInterval', {
              minutes: isha.ramadanMinutes,
            }),
        ]),
  ];
  return parts.filter(Boolean).join(t('calculation.parameters.separator'));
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
