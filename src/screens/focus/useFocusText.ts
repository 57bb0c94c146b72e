import {useConfiguration} from '../../hooks/useConfiguration';
import {useFormatter} from '../../hooks/useFormatter';
import {useToday} from '../../hooks/useToday';
import {addDays} from '../../model/calendar/localDate';
import {getClockTime, getLocalDate} from '../../model/calendar/timeZone';
import type {FocusState, FocusWindow} from '../../model/focus';

interface FocusText {
  /** What is missing, the next window, or the end of the current one. */
  describeState: (state: FocusState) => string;
  describeWindows: (windows: readonly FocusWindow[]) => string;
  formatTime: (instant: Date) => string;
}

export function useFocusText(): FocusText {
  const formatter = useFormatter();
  const {t} = formatter;
  const {calculation, device} = useConfiguration();
  const today = useToday();
  const {timeZone} = calculation?.location ?? device;

  function formatTime(instant: Date): string {
    return formatter.formatTime(instant, timeZone);
  }

  function isBeforeNoon(instant: Date): boolean {
    return getClockTime(instant, timeZone) < '12:00';
  }

  function formatWindow({prayer, date, start, end}: FocusWindow): {
    prayer: string;
    range: string;
  } {
    return {
      prayer: formatter.formatPrayerName(prayer, date),
      range: t('focus.timeRange', {
        start:
          isBeforeNoon(start) === isBeforeNoon(end)
            ? formatter.formatShortTime(start, timeZone)
            : formatTime(start),
        end: formatTime(end),
      }),
    };
  }

  function describeNextWindow(nextWindow: FocusWindow): string {
    const parts = formatWindow(nextWindow);
    const startDate = getLocalDate(nextWindow.start, timeZone);
    if (startDate === today) {
      return t('focus.nextToday', parts);
    }
    if (startDate === addDays(today, 1)) {
      return t('focus.nextTomorrow', parts);
    }
    const date = formatter.formatDate(startDate, 'withWeekday');
    return t('focus.nextOnDate', {...parts, date});
  }

  function describeState(state: FocusState): string {
    switch (state.status) {
      case 'off':
        return t(`focus.offReasons.${state.reason}`);
      case 'scheduled':
        return describeNextWindow(state.nextWindow);
      case 'active':
        return t('focus.activeUntil', {
          prayer: formatWindow(state.currentWindow).prayer,
          time: formatTime(state.endsAt),
        });
    }
  }

  function describeWindows(windows: readonly FocusWindow[]): string {
    return formatter.formatList(
      windows.map(focusWindow =>
        t('focus.timeline.window', formatWindow(focusWindow)),
      ),
    );
  }

  return {describeState, describeWindows, formatTime};
}
