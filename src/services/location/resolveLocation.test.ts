import {resolveLocation} from './resolveLocation';

it.each([
  [43.6532, -79.3832, 'America/Toronto', 'Toronto', 'CA'],
  [42.3175, -83.04, 'America/Toronto', 'Windsor', 'CA'],
  [42.33, -83.045, 'America/Detroit', 'Detroit', 'US'],
  [21.4225, 39.8262, 'Asia/Riyadh', 'Makkah', 'SA'],
  [22.57, 88.36, 'Asia/Calcutta', 'Kolkata', 'IN'],
  [51.178, -115.571, 'America/Edmonton', 'Near Calgary', 'CA'],
  [63.75, -68.52, 'America/Iqaluit', '63.75, -68.52', 'CA'],
])(
  'resolves %d, %d in %s to %s, %s',
  async (latitude, longitude, timeZone, name, countryCode) => {
    expect(
      await resolveLocation({latitude, longitude}, timeZone),
    ).toMatchObject({latitude, longitude, timeZone, name, countryCode});
  },
);

it('finds the zone of typed coordinates', async () => {
  expect(
    (await resolveLocation({latitude: 41.01, longitude: 28.98})).timeZone,
  ).toBe('Europe/Istanbul');
});
