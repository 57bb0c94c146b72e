import * as fc from 'fast-check';
import exportFile from '../../../test/fixtures/export-v1.json';
import {parseExportFile} from './exportFile';

const text = JSON.stringify(exportFile);
const {format, version, ...expectedFile} = exportFile;

it.each([
  ['as it was written', text],
  [
    'saved with a byte order mark and CRLF',
    `\ufeff${JSON.stringify(exportFile, null, 2).replace(/\n/g, '\r\n')}`,
  ],
])('reads a version 1 file %s', (_name, fileText) => {
  expect(parseExportFile(fileText)).toEqual({file: expectedFile});
});

it.each([
  ['an empty file', '', 'unrelated'],
  ['a picture', '\u0089PNG', 'unrelated'],
  ["another app's JSON", '{"version": 1}', 'unrelated'],
  ['null', 'null', 'unrelated'],
  [
    'a newer version',
    JSON.stringify({format, version: version + 1}),
    'newerVersion',
  ],
  ['a truncated file', text.slice(0, 500), 'damaged'],
])('names the cause for %s', (_name, fileText, cause) => {
  expect(parseExportFile(fileText)).toEqual({problem: {cause}});
});

it.each([
  ['"2027-05-10"', '"2027-02-30"', 'prayerLogs[0].date'],
  ['Europe/London', 'Mars/Olympus', 'preferences.settings.timezone'],
  ['"fajrAngle":16.5', '"fajrAngle":0', 'preferences.settings.fajrAngle'],
  ['2026-02-25', '2026-07-01', 'missedFasts[0].date'],
  ['"hijriYear":1447', '"hijriYear":1e15', 'missedFasts[0].hijriYear'],
  ['2027-04-05', '2027-01-01', 'missedFasts[1].madeUpOn'],
  ['2027-02-09', '2027-02-11', 'ramadanPeriods[0].adjustedStart'],
])('names the field when %s becomes %s', (original, replacement, fieldPath) => {
  expect(parseExportFile(text.replace(original, replacement))).toEqual({
    problem: {cause: 'damaged', fieldPath},
  });
});

it('ignores an entitlement in the file', () => {
  expect(
    parseExportFile(
      JSON.stringify({...exportFile, entitlement: {premium: true}}),
    ),
  ).toEqual({file: expectedFile});
});

it('never throws for a corrupted file', async () => {
  await fc.assert(
    fc.property(
      fc.nat(text.length),
      fc.string({maxLength: 3}),
      (index, insertion) => {
        expect(() =>
          parseExportFile(
            text.slice(0, index) + insertion + text.slice(index + 1),
          ),
        ).not.toThrow();
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});
