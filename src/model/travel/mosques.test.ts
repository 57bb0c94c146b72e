import * as fc from 'fast-check';
import {
  estimateDriveMinutes,
  findNearestMosques,
  roundCoordinates,
  selectCachedList,
} from './mosques';

/** One degree of latitude is 111.195 km. */
function createPoint(latitude) {
  return {latitude, longitude: 0, name: String(latitude), arabicName: ''};
}

function createList(latitude) {
  const center = createPoint(latitude);
  return {center, mosques: findNearestMosques(center, [center])};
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

describe('estimateDriveMinutes', () => {
  // The values of server/mosques/tests/test_search.py.
  it.each([
    [0, 1],
    [2, 6],
    [50, 62],
    [111.195, 121],
  ])('agrees with the server at %d km', (distanceKm, expected) => {
    expect(estimateDriveMinutes(distanceKm)).toBe(expected);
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
  ])('returns the latest list for %s', (_, center) => {
    expect(selectCachedList(lists, center)).toBe(lists[0]);
  });

  it('measures the nearest list from the requested centre', () => {
    const list = selectCachedList(lists, createPoint(10.05));

    expect(list.center.name).toBe('10');
    expect(list.mosques[0].distanceKm).toBeCloseTo(5.56);
  });
});
