import * as fc from 'fast-check';
import {DUBAI, LONDON, RIYADH, TORONTO} from '../../../dev/scenarios/locations';
import {MADHABS, METHODS} from '../schedule';
import {applyRelocation, planRelocation} from './relocation';

const MISSISSAUGA = {...TORONTO, latitude: 43.589, longitude: -79.644};
const OTTAWA = {...TORONTO, latitude: 45.421, longitude: -75.697};
const EDMONTON = {
  ...TORONTO,
  latitude: 53.546,
  longitude: -113.494,
  timeZone: 'America/Edmonton',
};
const LAHORE = {
  ...TORONTO,
  latitude: 31.558,
  longitude: 74.351,
  timeZone: 'Asia/Karachi',
  countryCode: 'PK',
};
const ADJUSTMENTS = {fajr: 0, dhuhr: 0, asr: 0, maghrib: -3, isha: 0};
const OFFSET_IQAMA = {prayer: 'asr', minutesAfter: 15, fixedTime: null};
const FIXED_IQAMA = {prayer: 'jumuah', minutesAfter: 15, fixedTime: '13:45'};

function createOrigin(calculation = {}, iqamaOffsets = []) {
  return {
    calculation: {
      location: TORONTO,
      method: 'ISNA',
      madhab: 'Shafi',
      ...calculation,
    },
    iqamaOffsets,
    profiles: [],
  };
}

function relocateWithDefaults(origin, destination) {
  const relocation = planRelocation(origin, destination);
  return applyRelocation(relocation, relocation.defaultChanges);
}

describe('planRelocation', () => {
  it.each([
    ['another country', LONDON, ['method']],
    ['a country with the Hanafi Asr', LAHORE, ['method', 'madhab']],
    ['a latitude with another suggestion', EDMONTON, ['method']],
    ['a city with the same suggestion', OTTAWA, []],
  ])('offers what differs in %s', (_name, destination, changes) => {
    expect(planRelocation(createOrigin(), destination)).toMatchObject({
      offeredChanges: changes,
      defaultChanges: changes,
    });
  });

  it('offers nothing within one metropolitan area', () => {
    const origin = createOrigin({method: 'MWL', adjustments: ADJUSTMENTS}, [
      FIXED_IQAMA,
    ]);

    expect(planRelocation(origin, MISSISSAUGA).offeredChanges).toEqual([]);
  });

  it('clears adjustments and fixed iqama times in another city by default', () => {
    const origin = createOrigin({adjustments: ADJUSTMENTS}, [FIXED_IQAMA]);

    expect(planRelocation(origin, OTTAWA).defaultChanges).toEqual([
      'adjustments',
      'iqama',
    ]);
  });

  it.each([
    ['a chosen madhab', createOrigin({madhab: 'Hanafi'}), 'madhab'],
    ['the Jafari method', createOrigin({method: 'Jafari'}), 'method'],
    ['iqama offsets', createOrigin({}, [OFFSET_IQAMA]), 'iqama'],
  ])('keeps %s unless the user opts in', (_name, origin, change) => {
    const {offeredChanges, defaultChanges} = planRelocation(origin, DUBAI);

    expect(offeredChanges).toContain(change);
    expect(defaultChanges).not.toContain(change);
  });
});

describe('applyRelocation', () => {
  it('changes only the location when every offer is declined', () => {
    const origin = createOrigin({adjustments: ADJUSTMENTS}, [FIXED_IQAMA]);

    expect(applyRelocation(planRelocation(origin, LAHORE), [])).toEqual(
      createOrigin({adjustments: ADJUSTMENTS, location: LAHORE}, [FIXED_IQAMA]),
    );
  });

  it('drops the high-latitude rule with the method', () => {
    const origin = createOrigin({highLatitudeRule: 'middleOfNight'});

    expect(relocateWithDefaults(origin, LONDON).calculation).toEqual({
      location: LONDON,
      method: 'London',
      madhab: 'Shafi',
    });
  });

  it('keeps no profile of suggested settings', () => {
    expect(relocateWithDefaults(createOrigin(), LONDON).profiles).toEqual([]);
  });

  it('keeps only approximate coordinates in a profile', () => {
    const {profiles} = relocateWithDefaults(
      createOrigin({method: 'MWL'}),
      LONDON,
    );

    expect(profiles).toEqual([
      {
        area: {latitude: 43.7, longitude: -79.4, countryCode: 'CA'},
        calculation: {method: 'MWL', madhab: 'Shafi'},
        iqamaOffsets: [],
      },
    ]);
  });

  it('restores the settings of the origin after any round trip', async () => {
    await fc.assert(
      fc.property(
        fc.constantFrom(...METHODS),
        fc.constantFrom(...MADHABS),
        fc.array(fc.constantFrom(LONDON, RIYADH, LAHORE, EDMONTON)),
        (method, madhab, stops) => {
          const origin = createOrigin(
            {method, madhab, adjustments: ADJUSTMENTS},
            [FIXED_IQAMA],
          );

          const state = [...stops, TORONTO].reduce(
            relocateWithDefaults,
            origin,
          );

          expect({...state, profiles: []}).toEqual(origin);
        },
      ),
      {seed: 1},
    );
  });
});
