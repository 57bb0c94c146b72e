import {createPendingPromise, seedPremium} from '../../../dev/scenarios/seeds';
import {stubEntitlementCheck} from '../../../dev/scenarios/subscription';
import {createTestServices} from '../../../test/createTestServices';
import {readEntitlement} from '../db/queries/entitlement';
import {entitlement} from '../db/schema';
import {refreshEntitlement} from './refreshEntitlement';

const MONTHLY_RECEIPT =
  'dev:app.sukun.premium.monthly:2027-05-31T12:00:00.000Z';

let services;
let billing;
let checkEntitlement;

function readCachedEntitlement() {
  return services.database.read(readEntitlement);
}

function refreshAtInstant(now) {
  jest.setSystemTime(new Date(now));
  return refreshEntitlement(services);
}

beforeEach(async () => {
  services = await createTestServices({
    now: '2027-05-01T12:00:00Z',
    prepare: stubEntitlementCheck,
  });
  billing = services.fakes.billing;
  checkEntitlement = jest.spyOn(services.api, 'checkEntitlement');
});

it('makes no request for a user who never subscribed', async () => {
  await refreshEntitlement(services);

  expect(checkEntitlement).not.toHaveBeenCalled();
});

describe('for a subscriber', () => {
  beforeEach(() => seedPremium(services));

  it('checks at most daily', async () => {
    await refreshAtInstant('2027-05-02T11:59:00Z');
    await refreshAtInstant('2027-05-02T12:00:00Z');
    await refreshAtInstant('2027-05-03T11:59:00Z');

    expect(checkEntitlement).toHaveBeenCalledTimes(1);
  });

  it('shares one request between overlapping calls', async () => {
    await Promise.all([
      refreshAtInstant('2027-05-03T12:00:00Z'),
      refreshEntitlement(services),
    ]);

    expect(checkEntitlement).toHaveBeenCalledTimes(1);
  });

  it('does not count a failed check as a check', async () => {
    checkEntitlement.mockRejectedValue(new Error('503'));

    await refreshAtInstant('2027-05-03T12:00:00Z');

    expect(await readCachedEntitlement()).toMatchObject({
      premium: true,
      lastCheckedAt: '2027-05-01T12:00:00.000Z',
    });
  });

  it('checks the stored receipt when the store does not answer', async () => {
    billing.getCurrentEntitlement = createPendingPromise;

    const refresh = refreshAtInstant('2027-05-03T12:00:00Z');
    await jest.advanceTimersByTimeAsync(3000);

    expect(await refresh).toBe('verified');
  });

  it('times out after 15 s', async () => {
    checkEntitlement.mockImplementation(createPendingPromise);

    const refresh = refreshAtInstant('2027-05-03T12:00:00Z').catch(
      error => error.message,
    );
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await refresh).toBe('Timed out after 15000 ms');
  });

  it('stores nothing when all data is deleted during the request', async () => {
    checkEntitlement.mockImplementation(async () => {
      await services.database.write(connection =>
        connection.delete(entitlement),
      );
      return {premium: true, expiresAt: null, productId: null};
    });

    await refreshAtInstant('2027-05-03T12:00:00Z');

    expect(await readCachedEntitlement()).toBeNull();
  });
});

describe('for a purchase that completed while the app was closed', () => {
  beforeEach(() => billing.emitPurchase('monthly'));

  it('sends only the platform and the receipt', async () => {
    await refreshEntitlement(services);

    expect(checkEntitlement.mock.calls).toEqual([
      [{platform: 'ios', receipt: MONTHLY_RECEIPT}],
    ]);
  });

  it('stores the receipt and finishes the transaction while the server is down', async () => {
    checkEntitlement.mockRejectedValue(new Error('503'));

    await refreshEntitlement(services);

    expect(await readCachedEntitlement()).toMatchObject({
      premium: false,
      unverifiedReceipt: MONTHLY_RECEIPT,
    });
    expect([...billing.finishedReceipts]).toEqual([MONTHLY_RECEIPT]);
  });

  it('leaves the transaction unfinished when the receipt cannot be stored', async () => {
    services.fakes.sqlDriver.failurePattern = /^insert into "entitlement"/;

    await expect(refreshEntitlement(services)).rejects.toThrow('entitlement');

    expect(billing.finishedReceipts.size).toBe(0);
  });

  it('finishes the transaction on the next refresh after the store refused', async () => {
    jest
      .spyOn(await billing.getCurrentEntitlement(), 'finishTransaction')
      .mockRejectedValueOnce(new Error('service-disconnected'));
    expect(await refreshEntitlement(services)).toBe('verified');

    await refreshEntitlement(services);

    expect([...billing.finishedReceipts]).toEqual([MONTHLY_RECEIPT]);
  });

  it('takes the new expiry when the same receipt is renewed', async () => {
    await refreshAtInstant('2027-05-31T11:00:00Z');
    checkEntitlement.mockResolvedValue({
      premium: true,
      expiresAt: '2027-06-30T12:00:00Z',
      productId: 'app.sukun.premium.monthly',
    });

    await refreshAtInstant('2027-05-31T12:01:00Z');

    expect((await readCachedEntitlement()).expiresAt).toBe(
      '2027-06-30T12:00:00Z',
    );
  });

  it('finds a resubscription made long after a lapse', async () => {
    await refreshEntitlement(services);
    expect(await refreshAtInstant('2027-06-01T12:00:00Z')).toBe('rejected');
    expect(await refreshAtInstant('2028-01-01T12:00:00Z')).toBeNull();

    billing.emitPurchase('yearly');
    await refreshEntitlement(services);

    expect(await readCachedEntitlement()).toMatchObject({
      premium: true,
      productId: 'app.sukun.premium.yearly',
    });
  });
});
