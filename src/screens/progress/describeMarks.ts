import type {Formatter} from '../../i18n/formatter';
import type {MarkedDay} from '../../model/progress/completion';
import {PRAYERS} from '../../model/schedule';

/** A chart day's accessibility label. A mark that all five prayers share is read once. */
export function describeMarks(
  {date, marks}: MarkedDay,
  formatter: Formatter,
): string {
  const {t} = formatter;
  const descriptions = PRAYERS.every(prayer => marks[prayer] === marks.fajr)
    ? [t(`progress.marks.${marks.fajr}`)]
    : PRAYERS.map(prayer =>
        t('progress.chart.prayerMark', {
          prayer: formatter.formatPrayerName(prayer, date),
          mark: t(`progress.marks.${marks[prayer]}`),
        }),
      );
  return formatter.formatList([
    formatter.formatDate(date, 'withWeekday'),
    ...descriptions,
  ]);
}
