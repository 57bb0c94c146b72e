import type {Formatter} from '../../i18n/formatter';
import type {HijriDate} from '../../model/calendar/hijri';
import type {CalculationSettings} from '../../model/schedule';
import {getSelectedRuleOption} from '../../model/settings/methodChoice';

export function describePrayerCount(count: number, {t}: Formatter): string {
  return count === 0 ? t('common.none') : t('settings.prayerCount', {count});
}

/** For example "+2 min". */
export function describeAdjustment(minutes: number, {t}: Formatter): string {
  const sign = minutes < 0 ? '−' : '+';
  return t('settings.adjustments.signedMinutes', {
    sign: minutes === 0 ? '' : sign,
    minutes: Math.abs(minutes),
  });
}

export function describeHighLatitudeRule(
  calculation: CalculationSettings,
  {t}: Formatter,
): string {
  const option = getSelectedRuleOption(calculation);
  return t(`settings.highLatitude.rules.${option}.name`);
}

export function describeHijriMonth(
  {year, month}: HijriDate,
  formatter: Formatter,
): string {
  return formatter.t('settings.timetable.hijriMonth', {
    year,
    month: formatter.formatHijriMonth(month),
  });
}
