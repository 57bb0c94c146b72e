import {normalizeSearchText} from './searchText';

it.each([
  ['  LONDON ', 'london'],
  ['São Paulo', 'sao paulo'],
  ['İstanbul', 'istanbul'],
  ['Łódź', 'lodz'],
  ['Ta’if', 'taif'],
  ['St. Louis,  Missouri', 'st louis missouri'],
  ['القَاهِرَة', 'القاهره'],
  ['الإسكندرية', 'الاسكندريه'],
])('normalizes "%s" to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
