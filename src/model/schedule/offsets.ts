import {estimateElevationMetres} from '../geo/elevation';
import type {ScheduleEvent} from './methods';
import {getMethodParameters, type CalculationSettings} from './settings';

const ROUND_UP_MINUTES = 0.5;

/** The minutes that the method adds to each astronomical time at the location. */
export function getOffsetMinutes(
  settings: CalculationSettings,
): Record<ScheduleEvent, number> {
  const {offsetMinutes, publisherCountryCode, getElevationMinutes} =
    getMethodParameters(settings);
  const {countryCode = publisherCountryCode} = settings.location;
  const isOutsidePublisherCountry =
    publisherCountryCode !== undefined &&
    publisherCountryCode !== countryCode?.toUpperCase();
  const maghribMinutes = isOutsidePublisherCountry
    ? ROUND_UP_MINUTES
    : offsetMinutes.maghrib;
  const elevationMinutes =
    getElevationMinutes?.(estimateElevationMetres(settings.location)) ?? 0;
  return {
    ...offsetMinutes,
    sunrise: offsetMinutes.sunrise - elevationMinutes,
    maghrib: maghribMinutes + elevationMinutes,
  };
}
