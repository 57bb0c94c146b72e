import type {LocalDate} from '../calendar/localDate';
import {
  calculateIqama,
  listPrayerOccurrences,
  type PrayerOccurrence,
} from '../schedule';
import {isCheckInOpen, listCheckInEvents, type ReminderInputs} from './checkIn';
import type {ReminderEvent} from './reminderEvent';

function listAdhanEvents(
  occurrences: readonly PrayerOccurrence[],
  {configuration: {settings}}: ReminderInputs,
): ReminderEvent[] {
  return occurrences
    .filter(({prayer}) => settings.adhanPrayers.includes(prayer))
    .map(({date, prayer, startsAt}) => ({
      kind: 'adhan',
      firesAt: startsAt,
      date,
      prayer,
    }));
}

function listIqamaEvents(
  occurrences: readonly PrayerOccurrence[],
  {configuration: {settings, iqamaOffsets}, calculation}: ReminderInputs,
): ReminderEvent[] {
  return occurrences
    .filter(({prayer}) => settings.iqamaPrayers.includes(prayer))
    .flatMap(({date, prayer}) => {
      const iqama = calculateIqama(date, prayer, iqamaOffsets, calculation);
      if (iqama === null) {
        return [];
      }
      const {startsAt, isJumuah} = iqama;
      return {kind: 'iqama', firesAt: startsAt, date, prayer, isJumuah};
    });
}

/** The enabled adhans, iqamas and open check-ins of `dayCount` dates, unordered. */
export function listPrayerEvents(
  startDate: LocalDate,
  dayCount: number,
  inputs: ReminderInputs,
): ReminderEvent[] {
  const {configuration, calculation} = inputs;
  const {adhanEnabled, iqamaEnabled, checkInEnabled} = configuration.settings;
  const occurrences = listPrayerOccurrences(startDate, dayCount, calculation);
  const checkIns = checkInEnabled ? listCheckInEvents(occurrences, inputs) : [];
  return [
    ...(adhanEnabled ? listAdhanEvents(occurrences, inputs) : []),
    ...(iqamaEnabled ? listIqamaEvents(occurrences, inputs) : []),
    ...checkIns.filter(checkIn => isCheckInOpen(checkIn, inputs)),
  ];
}
