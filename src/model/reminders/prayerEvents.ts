import type {LocalDate} from '../calendar/localDate';
import {
  calculateIqama,
  type CalculationSettings,
  type IqamaOffset,
  listPrayerOccurrences,
  type PrayerOccurrence,
} from '../schedule';
import {isCheckInOpen, listCheckInEvents, type ReminderInputs} from './checkIn';
import {memoizeLatest} from './memoizeLatest';
import type {ReminderEvent} from './reminderEvent';

/** Memoized, because each iqama costs two day schedules and most writes change none. */
const listIqamaEvents = memoizeLatest(
  (
    occurrences: readonly PrayerOccurrence[],
    offsets: readonly IqamaOffset[],
    calculation: CalculationSettings,
  ): readonly ReminderEvent[] =>
    occurrences.flatMap(({date, prayer}) => {
      const iqama = calculateIqama(date, prayer, offsets, calculation);
      if (iqama === null) {
        return [];
      }
      const {startsAt, isJumuah} = iqama;
      return {kind: 'iqama', firesAt: startsAt, date, prayer, isJumuah};
    }),
);

function createAdhanEvent({
  date,
  prayer,
  startsAt,
}: PrayerOccurrence): ReminderEvent {
  return {kind: 'adhan', firesAt: startsAt, date, prayer};
}

/** The enabled adhans, iqamas and open check-ins of `dayCount` dates, unordered. */
export function listPrayerEvents(
  startDate: LocalDate,
  dayCount: number,
  inputs: ReminderInputs,
): ReminderEvent[] {
  const {configuration, calculation} = inputs;
  const {settings, iqamaOffsets} = configuration;
  const occurrences = listPrayerOccurrences(startDate, dayCount, calculation);

  function selectOccurrences(kind: 'adhan' | 'iqama'): PrayerOccurrence[] {
    const prayers = settings[`${kind}Enabled`]
      ? settings[`${kind}Prayers`]
      : [];
    return occurrences.filter(({prayer}) => prayers.includes(prayer));
  }

  const checkIns = settings.checkInEnabled
    ? listCheckInEvents(occurrences, inputs)
    : [];
  return [
    ...selectOccurrences('adhan').map(createAdhanEvent),
    ...listIqamaEvents(selectOccurrences('iqama'), iqamaOffsets, calculation),
    ...checkIns.filter(checkIn => isCheckInOpen(checkIn, inputs)),
  ];
}
