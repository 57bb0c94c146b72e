import {execFileSync} from 'node:child_process';
import {CAIRO, CHATHAM, DUBAI, LONDON} from '../../../test/schedule/locations';
import {
  findNextPrayer,
  listPrayerOccurrences,
  suggestCalculationSettings,
} from '.';

const NOW = '2027-01-09T06:00Z';
const SETTINGS = [CAIRO, CHATHAM, DUBAI, LONDON].map(
  suggestCalculationSettings,
);

// Jest's sandbox ignores changes to process.env.TZ, so each zone needs its own process.
const SCRIPT = `
  const {findNextPrayer, listPrayerOccurrences} = require('./index.ts');
  console.log(JSON.stringify({
    utcOffsetMinutes: -new Date('${NOW}').getTimezoneOffset(),
    results: ${JSON.stringify(SETTINGS)}.map(settings => [
      findNextPrayer(new Date('${NOW}'), settings),
      listPrayerOccurrences('2027-01-01', 365, settings),
    ]),
  }));
`;

// Santiago's clock change skips midnight on 2027-09-05.
it.each([
  ['America/Los_Angeles', -480],
  ['America/Santiago', -180],
  ['Pacific/Kiritimati', 840],
])(
  'returns the same times for a year on a device in %s',
  (timeZone, utcOffsetMinutes) => {
    const output = execFileSync(
      process.execPath,
      ['--require', 'tsx/cjs', '--eval', SCRIPT],
      {
        cwd: __dirname,
        encoding: 'utf8',
        env: {...process.env, TZ: timeZone},
      },
    );
    const results = SETTINGS.map(settings => [
      findNextPrayer(new Date(NOW), settings),
      listPrayerOccurrences('2027-01-01', 365, settings),
    ]);
    expect(JSON.parse(output)).toEqual({
      utcOffsetMinutes,
      results: JSON.parse(JSON.stringify(results)),
    });
  },
);
