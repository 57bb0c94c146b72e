import {addDays} from '../calendar/localDate';
import {
  calculateDaySchedule,
  type CalculationSettings,
  findCurrentPrayer,
} from '../schedule';

type SkyPhase = 'dawn' | 'morning' | 'midday' | 'afternoon' | 'dusk' | 'night';

export interface SkyState {
  phase: SkyPhase;
  /** The elapsed share of the daylight, or of the night, from 0 to 1. */
  arcFraction: number;
}

function getElapsedFraction(now: Date, start: Date, end: Date): number {
  return (now.getTime() - start.getTime()) / (end.getTime() - start.getTime());
}

export function getSkyState(
  now: Date,
  settings: CalculationSettings,
): SkyState {
  const {date} = findCurrentPrayer(now, settings);
  const hasSunRisen = now >= calculateDaySchedule(date, settings).times.sunrise;
  const lastSunriseDate = hasSunRisen ? date : addDays(date, -1);
  const {times} = calculateDaySchedule(lastSunriseDate, settings);
  const {times: nextTimes} = calculateDaySchedule(
    addDays(lastSunriseDate, 1),
    settings,
  );

  const phaseEnds: {phase: SkyPhase; end: Date}[] = [
    {phase: 'morning', end: times.dhuhr},
    {phase: 'midday', end: times.asr},
    {phase: 'afternoon', end: times.maghrib},
    {phase: 'dusk', end: times.isha},
    {phase: 'night', end: nextTimes.fajr},
  ];
  return {
    phase: phaseEnds.find(({end}) => now < end)?.phase ?? 'dawn',
    arcFraction:
      now < times.maghrib
        ? getElapsedFraction(now, times.sunrise, times.maghrib)
        : getElapsedFraction(now, times.maghrib, nextTimes.sunrise),
  };
}
