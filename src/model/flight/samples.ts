import {addMinutes, countMinutesBetween} from '../calendar/duration';
import {addDays, type LocalDate} from '../calendar/localDate';
import {getLocalDate} from '../calendar/timeZone';
import type {Coordinates} from '../geo/coordinates';
import {
  calculateDaySchedule,
  PRAYERS,
  type CalculationSettings,
  type DaySchedule,
  type Prayer,
} from '../schedule';
import {
  convertDateToEpochDay,
  convertEpochDayToDate,
  MINUTES_PER_DAY,
} from '../schedule/epochDay';
import {getFlightPosition, type Flight} from './flight';

const SAMPLE_INTERVAL_MINUTES = 30;

export interface FlightSample {
  elapsedMinutes: number;
  position: Coordinates;
  /** 1 after an eastward crossing of the antimeridian, -1 after a westward one, else 0. */
  dateShift: number;
  /** The next prayer's index in the sequence of all prayers, continuous across the antimeridian. */
  nextSequenceIndex: number;
  minutesToNearestPrayer: number;
  /** Changes where a high-latitude rule starts or stops, which can make a time jump. */
  estimateKey: string;
}

/** The schedule of the solar day in progress. In the UTC zone a schedule's date is its solar date. */
function calculateSolarSchedule(
  instant: Date,
  position: Coordinates,
  settings: CalculationSettings,
): DaySchedule {
  const localSettings = {...settings, location: {...position, timeZone: 'UTC'}};
  const meanSolarTime = addMinutes(
    instant,
    (position.longitude / 360) * MINUTES_PER_DAY,
  );
  const schedule = calculateDaySchedule(
    getLocalDate(meanSolarTime, 'UTC'),
    localSettings,
  );

  // Apparent midnight is up to 17 minutes from mean midnight.
  const noon = addMinutes(
    schedule.times.dhuhr,
    -(settings.adjustments?.dhuhr ?? 0),
  );
  const dayCount = Math.round(
    countMinutesBetween(noon, instant) / MINUTES_PER_DAY,
  );
  return dayCount === 0
    ? schedule
    : calculateDaySchedule(addDays(schedule.date, dayCount), localSettings);
}

function createSample(
  flight: Flight,
  elapsedMinutes: number,
  settings: CalculationSettings,
): FlightSample {
  const instant = addMinutes(flight.departsAt, elapsedMinutes);
  const position = getFlightPosition(flight, elapsedMinutes);
  const {date, times, estimates} = calculateSolarSchedule(
    instant,
    position,
    settings,
  );
  const minutesToPrayers = PRAYERS.map(prayer =>
    countMinutesBetween(instant, times[prayer]),
  );
  const startedCount = minutesToPrayers.filter(minutes => minutes <= 0).length;

  // An arc spans at most 180° of longitude (exactly that over a pole), so more is a wrap.
  const longitudeDelta = flight.origin.longitude - position.longitude;
  const dateShift =
    Math.abs(longitudeDelta) > 180.001 ? Math.sign(longitudeDelta) : 0;
  return {
    elapsedMinutes,
    position,
    dateShift,
    nextSequenceIndex:
      (convertDateToEpochDay(date) + dateShift) * PRAYERS.length + startedCount,
    minutesToNearestPrayer: Math.min(...minutesToPrayers.map(Math.abs)),
    estimateKey: Object.values(estimates).join(),
  };
}

/** The prayer at `sequenceIndex`, dated on the sample's side of the antimeridian. */
export function resolveSequenceIndex(
  sequenceIndex: number,
  {dateShift}: FlightSample,
): {prayer: Prayer; date: LocalDate} {
  const epochDay = Math.floor(sequenceIndex / PRAYERS.length);
  return {
    prayer: PRAYERS[sequenceIndex - epochDay * PRAYERS.length] as Prayer,
    date: convertEpochDayToDate(epochDay - dateShift),
  };
}

/** Equal indexes are not enough: a prayer can start and, as the aircraft outruns the sun, recede. */
function canContainPrayerStart(
  start: FlightSample,
  end: FlightSample,
): boolean {
  return (
    start.nextSequenceIndex !== end.nextSequenceIndex ||
    start.estimateKey !== end.estimateKey ||
    Math.min(start.minutesToNearestPrayer, end.minutesToNearestPrayer) <
      end.elapsedMinutes - start.elapsedMinutes
  );
}

/** Samples every 30 minutes, bisected down to one minute wherever a prayer can start. */
export function sampleFlight(
  flight: Flight,
  settings: CalculationSettings,
): FlightSample[] {
  function refineInterval(
    start: FlightSample,
    end: FlightSample,
  ): FlightSample[] {
    const intervalMinutes = end.elapsedMinutes - start.elapsedMinutes;
    if (intervalMinutes <= 1 || !canContainPrayerStart(start, end)) {
      return [end];
    }
    const middle = createSample(
      flight,
      start.elapsedMinutes + Math.round(intervalMinutes / 2),
      settings,
    );
    return [...refineInterval(start, middle), ...refineInterval(middle, end)];
  }

  let previous = createSample(flight, 0, settings);
  const samples = [previous];
  while (previous.elapsedMinutes < flight.durationMinutes) {
    const elapsedMinutes = Math.min(
      previous.elapsedMinutes + SAMPLE_INTERVAL_MINUTES,
      flight.durationMinutes,
    );
    const next = createSample(flight, elapsedMinutes, settings);
    samples.push(...refineInterval(previous, next));
    previous = next;
  }
  return samples;
}
