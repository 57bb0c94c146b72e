import type {LocalDate} from '../calendar/localDate';
import {limitDiyanetHorizon} from './diyanetRule';
import type {DayMinutes, EpochDay} from './epochDay';
import {
  resolveTwilight,
  TWILIGHT_DIRECTIONS,
  type EventTime,
  type TwilightPrayer,
} from './highLatitude';
import {getIshaIntervalMinutes} from './ishaInterval';
import type {MethodParameters, ScheduleEvent} from './methods';
import {interpolateLinear} from './numeric';
import {getMethodParameters, type CalculationSettings} from './settings';
import {
  calculateAsr,
  calculateSolarDay,
  findNearestLatitude,
  type SolarDay,
} from './solarDay';
import {
  findCrossing,
  HORIZON_ALTITUDE,
  RISING,
  SETTING,
  type SunDirection,
  type SunPath,
} from './sunPath';

function resolveHorizon(
  day: SolarDay,
  direction: SunDirection,
  parameters: MethodParameters,
): EventTime {
  const actual = direction === RISING ? day.sunrise : day.sunset;
  const minutes: DayMinutes =
    parameters.highLatitudeRule === 'diyanet'
      ? limitDiyanetHorizon(day.path, direction)
      : actual;
  return minutes === actual ? {minutes} : {minutes, estimateReason: 'dayLimit'};
}

/** A Maghrib angle that is not reached before an estimated Isha takes its share of that twilight. */
function resolveMaghrib(
  day: SolarDay,
  isha: EventTime,
  parameters: MethodParameters,
): EventTime {
  if (
    parameters.maghribAngle === undefined ||
    parameters.isha.kind !== 'angle'
  ) {
    return resolveHorizon(day, SETTING, parameters);
  }
  const {minutes, isReached} = findCrossing(
    day.path,
    -parameters.maghribAngle,
    SETTING,
  );
  if (isReached && minutes < isha.minutes) {
    return {minutes};
  }
  const fraction = parameters.maghribAngle / parameters.isha.angle;
  return {
    ...isha,
    minutes: interpolateLinear(day.sunset, isha.minutes, fraction),
  };
}

/** Next to the midnight sun the sun still sets briefly, and a fast must span that whole day. */
function includeLocalDaylight(day: SolarDay, localPath: SunPath): SolarDay {
  const sunrise = findCrossing(localPath, HORIZON_ALTITUDE, RISING);
  const sunset = findCrossing(localPath, HORIZON_ALTITUDE, SETTING);
  return {
    ...day,
    sunrise: Math.min(
      day.sunrise,
      sunrise.isReached ? sunrise.minutes : Infinity,
    ),
    sunset: Math.max(day.sunset, sunset.isReached ? sunset.minutes : -Infinity),
  };
}

/** The times of one solar day after the high-latitude rules, before offsets and rounding. */
export function calculateEventTimes(
  date: LocalDate,
  epochDay: EpochDay,
  settings: CalculationSettings,
): Record<ScheduleEvent, EventTime> {
  const method = getMethodParameters(settings);
  const parameters = {
    ...method,
    highLatitudeRule: settings.highLatitudeRule ?? method.highLatitudeRule,
  };
  const localPath: SunPath = {
    latitude: settings.location.latitude,
    longitude: settings.location.longitude,
    epochDay,
    hasFixedDeclination: method.hasFixedDeclination ?? false,
  };
  const path = {...localPath, latitude: findNearestLatitude(localPath)};
  const isPolar = path.latitude !== localPath.latitude;
  const solarDay = calculateSolarDay(path, {
    fajr: method.fajrAngle,
    isha: method.isha.kind === 'angle' ? method.isha.angle : undefined,
  });
  const day = isPolar ? includeLocalDaylight(solarDay, localPath) : solarDay;

  function markPolar(time: EventTime): EventTime {
    return isPolar ? {...time, estimateReason: 'nearestLatitude'} : time;
  }

  /** A sunrise or sunset that `includeLocalDaylight` kept is not an estimate. */
  function markHorizon(
    time: EventTime,
    event: 'sunrise' | 'sunset',
  ): EventTime {
    const isLocal =
      time.minutes === day[event] && day[event] !== solarDay[event];
    return isLocal ? time : markPolar(time);
  }

  function resolveAngle(prayer: TwilightPrayer, angle: number): EventTime {
    // The sun still reaches `angle` during most of the polar night. Seasonal twilight is
    // measured from sunrise and sunset instead, so it follows the nearest latitude.
    if (isPolar && !method.hasSeasonalTwilight) {
      const {minutes, isReached} = findCrossing(
        localPath,
        -angle,
        TWILIGHT_DIRECTIONS[prayer],
      );
      if (isReached && (minutes < day.sunrise || minutes > day.sunset)) {
        return {minutes};
      }
    }
    return markPolar(resolveTwilight(day, prayer, angle, parameters));
  }

  const isha =
    method.isha.kind === 'angle'
      ? resolveAngle('isha', method.isha.angle)
      : markPolar({
          minutes:
            day.sunset +
            getIshaIntervalMinutes(
              method.isha,
              date,
              settings.adjustedRamadans,
            ),
        });
  return {
    fajr: resolveAngle('fajr', method.fajrAngle),
    sunrise: markHorizon(resolveHorizon(day, RISING, parameters), 'sunrise'),
    dhuhr: markPolar({minutes: day.noon}),
    asr: markPolar({minutes: calculateAsr(path, settings.madhab)}),
    maghrib: markHorizon(resolveMaghrib(day, isha, parameters), 'sunset'),
    isha,
  };
}
