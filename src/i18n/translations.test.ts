import * as ar from './ar';
import * as en from './en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flattenEntries(child, [...path, key]),
      );
}

function listBaseKeys(texts) {
  return [
    ...new Set([...texts.keys()].map(key => key.replace(PLURAL_SUFFIX, ''))),
  ].sort();
}

function listVariables(text) {
  return [...new Set(text.match(/{{(?!count}})\w+}}/g))].sort().join();
}

const englishTexts = new Map(flattenEntries(en));
const arabicTexts = new Map(flattenEntries(ar));

it('has the same keys in both languages', () => {
  expect(listBaseKeys(arabicTexts)).toEqual(listBaseKeys(englishTexts));
});

it('has all six Arabic forms of every plural', () => {
  const missingKeys = [...englishTexts.keys()]
    .filter(key => key.endsWith('_other'))
    .flatMap(key =>
      ['zero', 'one', 'two', 'few', 'many', 'other'].map(form =>
        key.replace(PLURAL_SUFFIX, `_${form}`),
      ),
    )
    .filter(key => !arabicTexts.has(key));

  expect(missingKeys).toEqual([]);
});

it('interpolates the same variables in both languages', () => {
  const mismatchedKeys = [...englishTexts.keys()].filter(
    key =>
      listVariables(englishTexts.get(key)) !==
      listVariables(arabicTexts.get(key)),
  );

  expect(mismatchedKeys).toEqual([]);
});

it('has no middle dot in Arabic, where it reads as a zero', () => {
  expect([...arabicTexts.values()].filter(text => text.includes('·'))).toEqual(
    [],
  );
});
