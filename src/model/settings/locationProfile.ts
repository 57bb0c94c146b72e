import {calculateDistanceKm} from '../geo/greatCircle';
import type {CalculationSettings, GeoLocation, IqamaOffset} from '../schedule';

type Area = Omit<GeoLocation, 'timeZone'>;

/** The settings that the user had at a former location, kept to be restored on a return. */
export interface LocationProfile {
  area: Area;
  calculation: Omit<CalculationSettings, 'location' | 'adjustedRamadans'>;
  iqamaOffsets: readonly IqamaOffset[];
}

/** Beyond this distance, settings fitted to one mosque's timetable no longer apply. */
const SAME_AREA_KM = 50;
const MAX_PROFILE_COUNT = 5;

export function isSameArea(first: Area, second: Area): boolean {
  return (
    first.countryCode === second.countryCode &&
    calculateDistanceKm(first, second) <= SAME_AREA_KM
  );
}

/** Replaces the profile of the same area. Coordinates are rounded to 0.1°, so no address is kept. */
export function addLocationProfile(
  profiles: readonly LocationProfile[],
  {location, adjustedRamadans, ...calculation}: CalculationSettings,
  iqamaOffsets: readonly IqamaOffset[],
): LocationProfile[] {
  const area = {
    latitude: Number(location.latitude.toFixed(1)),
    longitude: Number(location.longitude.toFixed(1)),
    countryCode: location.countryCode,
  };
  return [
    {area, calculation, iqamaOffsets},
    ...profiles.filter(profile => !isSameArea(profile.area, area)),
  ].slice(0, MAX_PROFILE_COUNT);
}
