import {MAP_URL_BUILDERS} from './mapUrls';

const POSITION = {latitude: 51.4779, longitude: -1e-7};

it.each([
  ['ios', 'https://maps.apple.com/?ll=51.4779,0&q=A%26B%20%28%231%29'],
  ['android', 'geo:0,0?q=51.4779,0(A%26B%20%28%231%29)'],
])('escapes the label of a pin on %s', (platform, expected) => {
  expect(MAP_URL_BUILDERS[platform].buildPinUrl(POSITION, 'A&B (#1)')).toBe(
    expected,
  );
});

it.each([
  ['ios', 'https://maps.apple.com/?q=%D9%85%D8%B3%D8%AC%D8%AF'],
  ['android', 'geo:0,0?q=%D9%85%D8%B3%D8%AC%D8%AF'],
])('searches near the phone without a centre on %s', (platform, expected) => {
  expect(MAP_URL_BUILDERS[platform].buildSearchUrl('مسجد', null)).toBe(
    expected,
  );
});
