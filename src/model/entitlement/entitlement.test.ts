import * as fc from 'fast-check';
import {
  getPremiumDeadline,
  getSubscriptionStatus,
  isPremium,
} from './entitlement';
import {
  addUnverifiedReceipt,
  applyCheckResult,
  listDueReceipts,
} from './verification';

const ACTIVE = {
  premium: true,
  expiresAt: '2027-06-01T12:00:00.000Z',
  lastCheckedAt: '2027-05-10T12:00:00.000Z',
  productId: 'app.sukun.premium.monthly',
  receipt: 'current',
  unverifiedReceipt: null,
};
const EXPIRED = {...ACTIVE, expiresAt: '2027-05-10T13:00:00.000Z'};
const LAPSED = {
  ...ACTIVE,
  premium: false,
  expiresAt: '2027-05-01T12:00:00.000Z',
};
const ACCEPTANCE = {
  premium: true,
  expiresAt: '2028-05-11T00:00:00Z',
  productId: 'app.sukun.premium.yearly',
};
const REJECTION = {premium: false, expiresAt: null, productId: null};
const NOW = new Date('2027-05-11T00:00:00Z');

describe('isPremium', () => {
  it.each([
    ['1 ms before the 7-day limit', '2027-05-17T11:59:59.999Z', true],
    ['at the 7-day limit', '2027-05-17T12:00:00Z', false],
    ['with the clock set back an hour', '2027-05-10T11:00:00Z', true],
    ['with the clock set back a month', '2027-04-10T12:00:00Z', false],
  ])('%s (%s) is %s', (_description, now, expected) => {
    expect(isPremium(ACTIVE, new Date(now))).toBe(expected);
  });

  it('holds past the expiry while a renewal cannot be checked', () => {
    expect(isPremium(EXPIRED, NOW)).toBe(true);
  });

  it('ends exactly at the premium deadline', async () => {
    const instants = fc.date({
      min: new Date(ACTIVE.lastCheckedAt),
      max: new Date('2027-05-25'),
      noInvalidDate: true,
    });

    await fc.assert(
      fc.property(
        instants,
        now => isPremium(ACTIVE, now) === now < getPremiumDeadline(ACTIVE),
      ),
      {seed: 8},
    );
  });
});

describe('getSubscriptionStatus', () => {
  const unverified = addUnverifiedReceipt(null, 'new');

  it.each([
    ['free', 'no entitlement', null],
    [
      'free',
      'a first receipt that was refused',
      applyCheckResult(unverified, 'new', REJECTION, NOW),
    ],
    ['unverified', 'a first receipt', unverified],
    ['active', 'an unverified renewal', addUnverifiedReceipt(ACTIVE, 'new')],
    [
      'stale',
      'an old check',
      {...ACTIVE, lastCheckedAt: '2027-05-01T00:00:00Z'},
    ],
    ['lapsed', 'an ended subscription', LAPSED],
  ])('is %s for %s', (expected, _description, entitlement) => {
    expect(getSubscriptionStatus(entitlement, NOW)).toBe(expected);
  });
});

describe('listDueReceipts', () => {
  it.each([
    ['an active receipt within a day', ACTIVE, '2027-05-11T11:59:59Z'],
    ['a lapsed receipt within a day', LAPSED, '2027-05-11T11:59:59Z'],
    ['a receipt that lapsed 60 days ago', LAPSED, '2027-06-30T12:00:00Z'],
  ])('omits %s', (_description, entitlement, now) => {
    expect(listDueReceipts(entitlement, false, new Date(now))).toEqual([]);
  });

  it.each([
    ['an active receipt after a day', ACTIVE, '2027-05-11T12:00:00Z'],
    ['an expired receipt within a day', EXPIRED, '2027-05-10T13:00:00Z'],
    ['a receipt checked in the future', ACTIVE, '2027-05-01T12:00:00Z'],
    ['a receipt that lapsed 59 days ago', LAPSED, '2027-06-29T12:00:00Z'],
  ])('includes %s', (_description, entitlement, now) => {
    expect(listDueReceipts(entitlement, false, new Date(now))).toEqual([
      'current',
    ]);
  });

  it('includes a lapsed receipt as soon as the store lists it again', () => {
    expect(listDueReceipts(LAPSED, true, NOW)).toEqual(['current']);
  });

  it('puts an unverified receipt first', () => {
    expect(
      listDueReceipts(addUnverifiedReceipt(EXPIRED, 'new'), true, NOW),
    ).toEqual(['new', 'current']);
  });
});

describe('applyCheckResult', () => {
  it('replaces the plan and the receipt when a new receipt is accepted', () => {
    expect(
      applyCheckResult(
        addUnverifiedReceipt(ACTIVE, 'new'),
        'new',
        ACCEPTANCE,
        NOW,
      ),
    ).toEqual({
      premium: true,
      expiresAt: '2028-05-11T00:00:00Z',
      productId: 'app.sukun.premium.yearly',
      lastCheckedAt: '2027-05-11T00:00:00.000Z',
      receipt: 'new',
      unverifiedReceipt: null,
    });
  });

  it('keeps premium when another receipt is refused', () => {
    expect(
      applyCheckResult(
        addUnverifiedReceipt(ACTIVE, 'new'),
        'new',
        REJECTION,
        NOW,
      ),
    ).toEqual(ACTIVE);
  });

  it.each([
    [
      'an expired subscription at its expiry',
      EXPIRED,
      '2027-05-10T13:00:00.000Z',
    ],
    [
      'a refunded subscription at the check',
      ACTIVE,
      '2027-05-11T00:00:00.000Z',
    ],
  ])('ends %s', (_description, entitlement, expiresAt) => {
    expect(
      applyCheckResult(entitlement, 'current', REJECTION, NOW),
    ).toMatchObject({premium: false, expiresAt});
  });

  it('keeps an unverified receipt through any results for the previous one', async () => {
    await fc.assert(
      fc.property(
        fc.constantFrom(ACTIVE, EXPIRED, LAPSED),
        fc.array(fc.constantFrom(ACCEPTANCE, REJECTION)),
        (initial, results) =>
          results.reduce(
            (entitlement, result) =>
              applyCheckResult(entitlement, 'current', result, NOW),
            addUnverifiedReceipt(initial, 'new'),
          ).unverifiedReceipt === 'new',
      ),
      {seed: 8},
    );
  });
});
