import type {NamedLocation} from '../location/namedLocation';
import {
  type IqamaOffset,
  METHOD_PARAMETERS,
  suggestCalculationSettings,
} from '../schedule';
import {listAdjustedPrayers} from './adjustments';
import {
  addLocationProfile,
  isSameArea,
  type LocationProfile,
} from './locationProfile';
import type {NamedCalculationSettings} from './settings';

/**
 * - `profile`: restores the destination's profile, and overrides the other changes.
 * - `method`, `madhab`: take the destination's suggestion.
 * - `adjustments`, `iqama`: clear the values set for the origin.
 */
export type RelocationChange =
  'profile' | 'method' | 'madhab' | 'adjustments' | 'iqama';

/** Everything that a move can change. */
export interface LocationState {
  calculation: NamedCalculationSettings;
  iqamaOffsets: readonly IqamaOffset[];
  profiles: readonly LocationProfile[];
}

export interface Relocation {
  origin: LocationState;
  destination: NamedLocation;
  /** Empty when the move needs no decision from the user. */
  offeredChanges: RelocationChange[];
  /** The subset of `offeredChanges` that is selected at first. */
  defaultChanges: RelocationChange[];
}

export function planRelocation(
  origin: LocationState,
  destination: NamedLocation,
): Relocation {
  const {calculation, iqamaOffsets, profiles} = origin;
  const {location, method, madhab} = calculation;
  const oldSuggestion = suggestCalculationSettings(location);
  const suggestion = suggestCalculationSettings(destination);
  const isOtherArea = !isSameArea(location, destination);

  function hasNewSuggestion(field: 'method' | 'madhab'): boolean {
    return (
      suggestion[field] !== calculation[field] &&
      (destination.countryCode !== location.countryCode ||
        suggestion[field] !== oldSuggestion[field])
    );
  }

  const candidates = [
    {
      change: 'profile',
      isOffered:
        isOtherArea && profiles.some(({area}) => isSameArea(area, destination)),
      isDefault: true,
    },
    {
      change: 'method',
      isOffered: hasNewSuggestion('method'),
      // A Maghrib angle marks the Jafari school, which does not depend on the country.
      isDefault: METHOD_PARAMETERS[method].maghribAngle === undefined,
    },
    {
      change: 'madhab',
      isOffered: hasNewSuggestion('madhab'),
      // A madhab that differs from the old suggestion was the user's own choice.
      isDefault: madhab === oldSuggestion.madhab,
    },
    {
      change: 'adjustments',
      isOffered: isOtherArea && listAdjustedPrayers(calculation).length > 0,
      isDefault: true,
    },
    {
      change: 'iqama',
      isOffered: isOtherArea && iqamaOffsets.length > 0,
      // Offsets follow the adhan anywhere, whereas a fixed time belongs to one mosque.
      isDefault: iqamaOffsets.some(offset => offset.fixedTime !== null),
    },
  ] as const;
  const offers = candidates.filter(candidate => candidate.isOffered);
  return {
    origin,
    destination,
    offeredChanges: offers.map(offer => offer.change),
    defaultChanges: offers
      .filter(offer => offer.isDefault)
      .map(offer => offer.change),
  };
}

function isCustomized({calculation, iqamaOffsets}: LocationState): boolean {
  const suggestion = suggestCalculationSettings(calculation.location);
  return (
    calculation.method !== suggestion.method ||
    calculation.madhab !== suggestion.madhab ||
    calculation.highLatitudeRule !== undefined ||
    listAdjustedPrayers(calculation).length > 0 ||
    iqamaOffsets.length > 0
  );
}

/** The state at the destination. Customized settings that the move replaces become a profile. */
export function applyRelocation(
  {origin, destination}: Relocation,
  changes: readonly RelocationChange[],
): LocationState {
  const {calculation, iqamaOffsets} = origin;
  const restoredProfile = changes.includes('profile')
    ? origin.profiles.find(({area}) => isSameArea(area, destination))
    : undefined;
  const otherProfiles = origin.profiles.filter(
    profile => profile !== restoredProfile,
  );
  const profiles =
    changes.length > 0 && isCustomized(origin)
      ? addLocationProfile(otherProfiles, calculation, iqamaOffsets)
      : otherProfiles;

  if (restoredProfile) {
    return {
      calculation: {
        ...restoredProfile.calculation,
        location: destination,
        adjustedRamadans: calculation.adjustedRamadans,
      },
      iqamaOffsets: restoredProfile.iqamaOffsets,
      profiles,
    };
  }
  const {method, madhab} = suggestCalculationSettings(destination);
  return {
    calculation: {
      ...calculation,
      location: destination,
      ...(changes.includes('method') && {method, highLatitudeRule: undefined}),
      ...(changes.includes('madhab') && {madhab}),
      ...(changes.includes('adjustments') && {adjustments: undefined}),
    },
    iqamaOffsets: changes.includes('iqama') ? [] : iqamaOffsets,
    profiles,
  };
}
