import {Formatter} from '../../i18n/formatter';
import type {FocusInterval} from '../../model/focus';
import type {Configuration} from '../../model/settings/configuration';
import type {ShieldPlan} from './FocusShield';

/** Adds the shield's text, in the app's language and with times in `timeZone`. */
export function createShieldPlan(
  intervals: readonly FocusInterval[],
  timeZone: string,
  {focusConfig, language, device}: Configuration,
): ShieldPlan {
  const formatter = new Formatter(language, device.uses24HourClock);
  const {t} = formatter;
  return {
    intervals: intervals.map(({start, end, windows}) => ({
      startMs: start.getTime(),
      endMs: end.getTime(),
      title: t('focus.shield.title', {
        prayers: formatter.formatList(
          windows.map(({prayer, date}) =>
            formatter.formatPrayerName(prayer, date),
          ),
        ),
      }),
      message: t('focus.shield.message', {
        time: formatter.formatTime(end, timeZone),
      }),
    })),
    selectionToken: focusConfig.appSelectionToken,
    labels: {
      closeButton: t('common.close'),
      channelName: t('focus.title'),
      isRightToLeft: language === 'ar',
    },
  };
}
