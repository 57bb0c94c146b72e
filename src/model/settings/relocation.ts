import {calculateDistanceKm} from '../geo/greatCircle';
import type {NamedLocation} from '../location/namedLocation';
import {
  type IqamaOffset,
  METHOD_PARAMETERS,
  suggestCalculationSettings,
} from '../schedule';
import {listAdjustedPrayers} from './adjustments';
import type {NamedCalculationSettings} from './settings';

/** `method` and `madhab` take the destination's suggestion. `adjustments` and `iqama` are cleared. */
export type RelocationChange = 'method' | 'madhab' | 'adjustments' | 'iqama';

export interface Relocation {
  current: NamedCalculationSettings;
  destination: NamedLocation;
  /** Empty when the move needs no decision from the user. */
  offeredChanges: RelocationChange[];
  /** The subset of `offeredChanges` that is selected at first. */
  defaultChanges: RelocationChange[];
}

/** Beyond this distance, settings fitted to one mosque's timetable no longer apply. */
const SAME_TIMETABLE_KM = 50;

export function planRelocation(
  current: NamedCalculationSettings,
  iqamaOffsets: readonly IqamaOffset[],
  destination: NamedLocation,
): Relocation {
  const oldSuggestion = suggestCalculationSettings(current.location);
  const suggestion = suggestCalculationSettings(destination);
  const isOtherCountry =
    destination.countryCode !== current.location.countryCode;
  const isOtherTimetable =
    isOtherCountry ||
    calculateDistanceKm(current.location, destination) > SAME_TIMETABLE_KM;

  function hasNewSuggestion(field: 'method' | 'madhab'): boolean {
    return (
      suggestion[field] !== current[field] &&
      (isOtherCountry || suggestion[field] !== oldSuggestion[field])
    );
  }

  const candidates = [
    {
      change: 'method',
      isOffered: hasNewSuggestion('method'),
      // A Maghrib angle marks the Jafari school, which does not depend on the country.
      isDefault: METHOD_PARAMETERS[current.method].maghribAngle === undefined,
    },
    {
      change: 'madhab',
      isOffered: hasNewSuggestion('madhab'),
      // A madhab that differs from the old suggestion was the user's own choice.
      isDefault: current.madhab === oldSuggestion.madhab,
    },
    {
      change: 'adjustments',
      isOffered: isOtherTimetable && listAdjustedPrayers(current).length > 0,
      isDefault: true,
    },
    {
      change: 'iqama',
      isOffered: isOtherTimetable && iqamaOffsets.length > 0,
      // Offsets follow the adhan anywhere, whereas a fixed time belongs to one mosque.
      isDefault: iqamaOffsets.some(offset => offset.fixedTime !== null),
    },
  ] as const;
  const offers = candidates.filter(candidate => candidate.isOffered);
  return {
    current,
    destination,
    offeredChanges: offers.map(offer => offer.change),
    defaultChanges: offers
      .filter(offer => offer.isDefault)
      .map(offer => offer.change),
  };
}

/** The settings at the destination. Only the location and `acceptedChanges` differ from `current`. */
export function applyRelocation(
  {current, destination}: Relocation,
  acceptedChanges: readonly RelocationChange[],
): NamedCalculationSettings {
  const {method, madhab} = suggestCalculationSettings(destination);
  return {
    ...current,
    location: destination,
    ...(acceptedChanges.includes('method') && {
      method,
      highLatitudeRule: undefined,
    }),
    ...(acceptedChanges.includes('madhab') && {madhab}),
    ...(acceptedChanges.includes('adjustments') && {adjustments: undefined}),
  };
}
