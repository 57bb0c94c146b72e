/** @jest-environment node */
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLValidator} from 'fast-xml-parser';

import {
  findCaptures,
  findFiles,
  IOS_DIRECTORY,
  readPropertyList,
  readText,
} from './iosProjectReader';

const STRINGS_ENTRY = /^"([\w.]+)" = "(?:[^"\\\n]|\\.)+";$/gm;
const PNG_COLOR_TYPE_RGB = 2;

function readStringKeys(filePath: string) {
  return findCaptures(readText(filePath), STRINGS_ENTRY).sort();
}

it.each(findFiles(/\.(plist|entitlements|xcprivacy|storyboard|xcscheme)$/))(
  '%s is well-formed XML',
  filePath => {
    expect(XMLValidator.validate(readText(filePath))).toBe(true);
  },
);

it.each(findFiles(/\.strings$/))('%s has only valid entries', filePath => {
  expect(readText(filePath).replace(STRINGS_ENTRY, '').trim()).toBe('');
});

describe.each(['en', 'ar'])('%s localization', language => {
  it('has the display name and every permission text', () => {
    const expectedKeys = Object.keys(
      readPropertyList('Sukun/Info.plist'),
    ).filter(key => /DisplayName$|UsageDescription$/.test(key));

    expect(readStringKeys(`Sukun/${language}.lproj/InfoPlist.strings`)).toEqual(
      expectedKeys.sort(),
    );
  });

  it.each([
    ['Sukun', /Label\("(.+?)"/g],
    ['FocusShieldConfiguration', /String\(localized: "(.+?)"/g],
  ])('has every key that %s looks up', (directory, lookupPattern) => {
    const source = findFiles(/\.swift$/, directory)
      .map(readText)
      .join('\n');

    expect(
      readStringKeys(`${directory}/${language}.lproj/Localizable.strings`),
    ).toEqual(findCaptures(source, lookupPattern).sort());
  });
});

describe('asset catalogs', () => {
  it.each(findFiles(/Contents\.json$/))(
    '%s lists exactly the images beside it',
    filePath => {
      const directory = path.dirname(filePath);
      const images: {filename?: string}[] =
        JSON.parse(readText(filePath)).images ?? [];
      const expectedNames = findFiles(/\.png$/, directory)
        .filter(imagePath => path.dirname(imagePath) === directory)
        .map(imagePath => path.basename(imagePath));

      expect(images.flatMap(image => image.filename ?? []).sort()).toEqual(
        expectedNames.sort(),
      );
    },
  );

  it.each([
    ['Sukun/BootSplash.storyboard', /<(?:image|namedColor) name="(\w+)"/g],
    [
      'FocusShieldConfiguration/FocusShieldConfigurationExtension.swift',
      /UIImage\(named: "(\w+)"/g,
    ],
  ])('contain the assets that %s uses', (filePath, referencePattern) => {
    const assetNames = findFiles(
      /set\/Contents\.json$/,
      path.dirname(filePath),
    ).map(contentsPath => path.parse(path.dirname(contentsPath)).name);
    const referencedNames = findCaptures(readText(filePath), referencePattern);

    expect(referencedNames).not.toEqual([]);
    expect(assetNames).toEqual(expect.arrayContaining(referencedNames));
  });

  it.each(findFiles(/appiconset\/.+\.png$/))(
    '%s is 1024 pixels square with no alpha channel',
    filePath => {
      const png = readFileSync(path.join(IOS_DIRECTORY, filePath));

      // Byte offsets of the IHDR fields in the PNG specification.
      expect({
        width: png.readUInt32BE(16),
        height: png.readUInt32BE(20),
        colorType: png.readUInt8(25),
      }).toEqual({width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB});
    },
  );
});
