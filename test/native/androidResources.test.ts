/** @jest-environment node */
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {
  listSourceFiles,
  MAIN_DIRECTORY,
  readSource,
  readXmlElements,
  ROOT_DIRECTORY,
} from './androidProjectReader';

const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/assets/fonts');

/** Matches `@type/name` in XML and `R.type.name` in Kotlin, but no framework resource. */
const RESOURCE_REFERENCE = /(?:[">]@|(?<![\w.])R\.)(\w+)[/.](\w+)/g;
const ID_DEFINITION = /@\+(id)\/(\w+)/g;

function findResources(filePath: string, pattern: RegExp) {
  return Array.from(
    readSource(filePath).matchAll(pattern),
    ([, type, name]) => `${type}/${name}`,
  );
}

function listValueResources(filePath: string) {
  return readXmlElements(filePath)
    .filter(({tag}) => tag !== 'resources' && tag !== 'item')
    .map(({tag, attributes}) => `${tag}/${attributes.name}`);
}

const defaultResources = [
  ...listSourceFiles(/^res\/values\//).flatMap(listValueResources),
  ...listSourceFiles(/^res\/layout\//).flatMap(filePath =>
    findResources(filePath, ID_DEFINITION),
  ),
  ...listSourceFiles(/^res\/(drawable|layout|xml|mipmap-mdpi)\//).map(
    filePath => filePath.replace(/^res\/|-mdpi|\.\w+$/g, ''),
  ),
];

const referencedResources = listSourceFiles(/\.(kt|xml)$/).flatMap(filePath =>
  findResources(filePath, RESOURCE_REFERENCE),
);

it.each(listSourceFiles(/\.xml$/))('parses %s', filePath => {
  expect(readXmlElements(filePath)).not.toHaveLength(0);
});

it('defines exactly the resources that Kotlin and XML refer to', () => {
  expect(new Set(defaultResources)).toEqual(new Set(referencedResources));
});

it.each([
  ['picker/AppPickerActivity', 'app_picker'],
  ['shield/ShieldOverlay', 'shield_overlay'],
])('finds the views of %s in layout %s', (classPath, layout) => {
  const viewIds = findResources(
    `java/app/sukun/focus/${classPath}.kt`,
    /R\.(id)\.(\w+)/g,
  );

  expect(new Set(viewIds)).toEqual(
    new Set(findResources(`res/layout/${layout}.xml`, ID_DEFINITION)),
  );
});

it('translates every string into Arabic', () => {
  expect(listValueResources('res/values-ar/strings.xml')).toEqual(
    listValueResources('res/values/strings.xml'),
  );
});

it.each([
  ['values', 'Sukun'],
  ['values-ar', 'سكون'],
])('names the app in %s as %s', (directory, expected) => {
  expect(readSource(`res/${directory}/strings.xml`)).toContain(
    `<string name="app_name">${expected}</string>`,
  );
});

it('has a light value for every dark colour', () => {
  expect(defaultResources).toEqual(
    expect.arrayContaining(listValueResources('res/values-night/colors.xml')),
  );
});

it('keeps the notification icon through resource shrinking', () => {
  expect(readXmlElements('res/raw/app_sukun_keep.xml')).toMatchObject([
    {attributes: {'tools:keep': '@drawable/ic_notification'}},
  ]);
});

it.each([
  ['mdpi', 48],
  ['hdpi', 72],
  ['xhdpi', 96],
  ['xxhdpi', 144],
  ['xxxhdpi', 192],
])('has a legacy %s launcher icon of %i pixels', (density, size) => {
  const png = readFileSync(
    path.join(MAIN_DIRECTORY, `res/mipmap-${density}/ic_launcher.png`),
  );

  // The IHDR chunk holds the width at byte 16 and the height at byte 20.
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([size, size]);
});

it.each(readdirSync(FONT_DIRECTORY))(
  'bundles an identical copy of %s',
  fileName => {
    const bundledFile = readFileSync(
      path.join(MAIN_DIRECTORY, 'assets/fonts', fileName),
    );

    expect(
      bundledFile.equals(readFileSync(path.join(FONT_DIRECTORY, fileName))),
    ).toBe(true);
  },
);
