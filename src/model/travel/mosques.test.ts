import * as fc from 'fast-check';
import {
  findNearestMosques,
  roundCoordinates,
  selectCachedList,
} from './mosques';

const KM_PER_DEGREE = 111.195;

function createPoint(latitude) {
  return {latitude, longitude: 0, name: String(latitude), arabicName: ''};
}

/** A mosque north of latitude 0, with its figures measured from there. */
function createMosque([distanceKm, driveMinutes]) {
  return {...createPoint(distanceKm / KM_PER_DEGREE), distanceKm, driveMinutes};
}

function createList(latitude) {
  const center = createPoint(latitude);
  return {center, mosques: [{...center, distanceKm: 0, driveMinutes: 1}]};
}

describe('roundCoordinates', () => {
  it('keeps at most two decimals and moves a value by at most 0.005°', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.double({min: -90, max: 90, noNaN: true}),
        async value => {
          const {latitude, longitude} = roundCoordinates({
            latitude: value,
            longitude: value * 2,
          });

          expect(`${latitude} ${longitude} `).toMatch(
            /^(-?\d+(\.\d\d?)? ){2}$/,
          );
          expect(Math.abs(latitude - value)).toBeLessThan(0.00501);
          expect(Math.abs(longitude - value * 2)).toBeLessThan(0.00501);
        },
      ),
      {seed: 1},
    );
  });
});

describe('findNearestMosques', () => {
  it('returns the nearest 20 in order', () => {
    const sites = Array.from({length: 30}, (_, index) =>
      createPoint(29 - index),
    );

    expect(
      findNearestMosques(createPoint(0), sites).map(site => site.latitude),
    ).toEqual([...Array(20).keys()]);
  });

  it('measures across the antimeridian', () => {
    const [mosque] = findNearestMosques({latitude: 0, longitude: 179.95}, [
      {latitude: 0, longitude: 179},
      {latitude: 0, longitude: -179.95},
    ]);

    expect(mosque.distanceKm).toBeCloseTo(11.12);
  });
});

describe('driving time', () => {
  it.each([
    [
      "is the server's at the server's centre",
      0,
      [
        [2, 6],
        [50, 62],
      ],
      [6, 62],
    ],
    [
      'is interpolated at a shorter distance',
      0.5,
      [
        [1, 4],
        [3, 8],
      ],
      [2, 7],
    ],
    ['is extrapolated beyond the farthest mosque', -0.7, [[2, 6]], [8]],
    [
      "ignores the pace of a mosque beside the server's centre",
      -0.7,
      [[0.01, 1]],
      [2],
    ],
    ['is at least one minute', 0.7, [[0.7, 2]], [1]],
  ])('%s', (_, offsetKm, rows, expected) => {
    const mosques = findNearestMosques(
      createPoint(offsetKm / KM_PER_DEGREE),
      rows.map(createMosque),
    );

    expect(mosques.map(mosque => mosque.driveMinutes)).toEqual(expected);
  });

  it('never decreases down the list', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({min: -800, max: 800}).map(meters => meters / 1000),
        fc.array(fc.integer({min: -5000, max: 5000}), {minLength: 2}),
        async (offsetKm, positionsMeters) => {
          const rows = positionsMeters.map(meters => ({
            ...createPoint(meters / 1000 / KM_PER_DEGREE),
            distanceKm: Math.abs(meters) / 1000,
            driveMinutes: Math.ceil(Math.abs(meters) / 400),
          }));

          const minutes = findNearestMosques(
            createPoint(offsetKm / KM_PER_DEGREE),
            rows,
          ).map(mosque => mosque.driveMinutes);

          expect(minutes).toEqual(
            [...minutes].sort((first, second) => first - second),
          );
        },
      ),
      {seed: 1},
    );
  });
});

describe('selectCachedList', () => {
  const lists = [createList(50), createList(10.2), createList(10)];

  it('returns null for an empty cache', () => {
    expect(selectCachedList([], createPoint(0))).toBeNull();
  });

  it.each([
    ['no centre', null],
    ['a centre far from every list', createPoint(11)],
    ['a centre 22 km outside the nearest list', createPoint(10.4)],
  ])('returns the latest list for %s', (_, center) => {
    expect(selectCachedList(lists, center)).toBe(lists[0]);
  });

  it.each([
    [22, 8],
    [26, 30],
  ])(
    'from %i km towards a mosque cached at 30 km, shows %i km',
    (offsetKm, expectedKm) => {
      const cachedList = {
        center: createPoint(0),
        mosques: [createMosque([30, 42])],
      };

      const list = selectCachedList(
        [cachedList],
        createPoint(offsetKm / KM_PER_DEGREE),
      );

      expect(list.mosques[0].distanceKm).toBeCloseTo(expectedKm);
    },
  );

  it('measures the nearest list from the requested centre', () => {
    const list = selectCachedList(lists, createPoint(10.05));

    expect(list.center.name).toBe('10');
    expect(list.mosques[0].distanceKm).toBeCloseTo(5.56);
  });
});
