import {
  convertFromTabularHijri,
  convertToTabularHijri,
  convertToUmmAlQura,
} from './hijri';

it('converts 2027-03-09 to 30 Ramadan in the tabular calendar', () => {
  expect(convertToTabularHijri('2027-03-09')).toEqual({
    year: 1448,
    month: 9,
    day: 30,
  });
});

it('converts 2027-03-09 to 1 Shawwal in the Umm al-Qura calendar', () => {
  expect(convertToUmmAlQura('2027-03-09')).toEqual({
    year: 1448,
    month: 10,
    day: 1,
  });
});

it('converts 1 Ramadan 1445 to 2024-03-11', () => {
  expect(convertFromTabularHijri({year: 1445, month: 9, day: 1})).toBe(
    '2024-03-11',
  );
});
