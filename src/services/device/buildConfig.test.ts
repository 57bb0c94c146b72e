import {parseBuildConfig} from './buildConfig';

it.each([undefined, '', 'http://api.example.com'])(
  'rejects API_URL %p in a release build',
  apiUrl => {
    expect(() => parseBuildConfig({API_URL: apiUrl}, false)).toThrow('API_URL');
  },
);

it('accepts an HTTPS address in a release build', () => {
  expect(
    parseBuildConfig({API_URL: 'https://api.example.com'}, false).apiUrl,
  ).toBe('https://api.example.com');
});

it('uses the local server and no map in an unconfigured development build', () => {
  expect(parseBuildConfig({}, true)).toEqual({
    apiUrl: 'http://localhost:8000',
    hasMapsKey: false,
  });
});
