import {searchLocations} from './searchLocations';

const offlineServices = {
  api: {searchPlaces: () => Promise.reject(new Error('Network Error'))},
};

it.each([
  [' LONDON ', 'London', 'GB'],
  ['London, Canada', 'London', 'CA'],
  ['sao paulo', 'São Paulo', 'BR'],
  ['İstanbul', 'Istanbul', 'TR'],
  ['Mecca', 'Makkah', 'SA'],
  ['القاهره', 'Cairo', 'EG'],
  ['toro', 'Toronto', 'CA'],
])(
  'finds "%s" in the bundled list while offline',
  async (query, name, countryCode) => {
    const {matches} = await searchLocations(offlineServices, query);

    expect(matches[0].location).toMatchObject({name, countryCode});
  },
);

it('reports a query of over 100 characters', async () => {
  expect(
    (await searchLocations(offlineServices, 'a'.repeat(101))).problem,
  ).toBe('tooLong');
});

it('gives an Arabic result its name in both scripts', async () => {
  const place = {
    name: 'تورنتو',
    city: 'تورنتو',
    kind: 'city',
    country: 'CA',
    lat: 43.7064,
    lon: -79.3986,
    tz: 'America/Toronto',
  };

  const {matches} = await searchLocations(
    {api: {searchPlaces: async () => [place]}},
    'تورنتو',
  );

  expect(matches[0].location).toMatchObject({
    name: 'Toronto',
    arabicName: 'تورونتو',
  });
});

it('keeps the matched Arabic name of a city that is bundled without one', async () => {
  const place = {
    name: 'كوينز',
    city: 'كوينز',
    kind: 'city',
    country: 'US',
    lat: 40.6815,
    lon: -73.8365,
    tz: 'America/New_York',
  };

  const {matches} = await searchLocations(
    {api: {searchPlaces: async () => [place]}},
    'كوينز',
  );

  expect(matches[0].location).toMatchObject({
    name: 'Queens',
    arabicName: 'كوينز',
  });
});
