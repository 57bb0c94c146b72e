import * as fc from 'fast-check';
import {formatMonthlyPrice} from './monthlyPrice';

it.each([
  [19.99, '$19.99', '$1.67'],
  [9.99, '£9.99', '£0.83'],
  [22.99, '22,99 €', '1,92 €'],
  [3000, '¥3,000', '¥250'],
  [329000, 'Rp 329.000,00', 'Rp 27.416,67'],
  [79.99, '٧٩٫٩٩ ر.س.', '٦٫٦٧ ر.س.'],
  [6, 'KWD 6.000', 'KWD 0.500'],
  [299000, 'Rp 299ribu', null],
  [0, 'Free', null],
])(
  'formats a twelfth of %d, shown as %s, as %s',
  (price, displayPrice, expected) => {
    expect(formatMonthlyPrice({price, displayPrice})).toBe(expected);
  },
);

it('agrees with Intl.NumberFormat', async () => {
  const formats = [
    ['en-US', 'USD'],
    ['de-DE', 'EUR'],
    ['fr-CH', 'CHF'],
    ['en-IN', 'INR'],
    ['ja-JP', 'JPY'],
    ['ar-EG', 'EGP'],
    ['ar-KW', 'KWD'],
    ['fa-AF', 'USD'],
  ].map(
    ([locale, currency]) =>
      new Intl.NumberFormat(locale, {style: 'currency', currency}),
  );

  await fc.assert(
    fc.property(
      fc.constantFrom(...formats),
      fc.integer({min: 1, max: 10_000_000}),
      (format, minorUnits) => {
        const monthlyPrice =
          minorUnits / 10 ** format.resolvedOptions().maximumFractionDigits;
        const price = 12 * monthlyPrice;

        expect(
          formatMonthlyPrice({price, displayPrice: format.format(price)}),
        ).toBe(format.format(monthlyPrice));
      },
    ),
    {seed: 8},
  );
});
