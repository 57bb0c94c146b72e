import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createPendingPromise,
  seedOnboardedUser,
} from '../../dev/scenarios/seeds';
import {
  stubEntitlementCheck,
  SUBSCRIPTION_SCENARIOS,
} from '../../dev/scenarios/subscription';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
} from '../renderApp';

const SUBSCRIBE_LABEL = 'Subscribe for $19.99 a year';

function renderPaywall(state) {
  return renderApp(
    SUBSCRIPTION_SCENARIOS[
      state ? `subscription-paywall-${state}` : 'subscription-paywall'
    ],
  );
}

function expectTodayWithPremium() {
  expect(screen.getByRole('button', {name: 'Travel'})).toBeOnTheScreen();
}

describe('purchase', () => {
  it('replaces the paywall with the feature that was tapped', async () => {
    stubEntitlementCheck(await renderApp({prepare: seedOnboardedUser}));
    await pressControl('Travel, Premium');

    await pressControl(SUBSCRIBE_LABEL);
    expect(screen.getByRole('heading', {name: 'Travel'})).toBeOnTheScreen();

    await pressControl('Back');
    expectTodayWithPremium();
  });

  it('buys and finishes the selected plan, then returns', async () => {
    const {fakes} = await renderPaywall();

    await pressControl(/^Monthly/, 'radio');
    await pressControl('Subscribe for $2.99 a month');

    expect([...fakes.billing.finishedReceipts]).toEqual([
      expect.stringMatching(/^dev:app\.sukun\.premium\.monthly:2027-06-11T/),
    ]);
    expectTodayWithPremium();
  });

  it('opens one payment sheet for a double tap', async () => {
    const {billing} = await renderPaywall();
    billing.purchase = jest.fn(createPendingPromise);
    const button = screen.getByRole('button', {name: SUBSCRIBE_LABEL});

    await fireEvent.press(button);
    await fireEvent.press(button);
    await advanceTime();

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', "The purchase didn't go through"],
    ['pending', 'Waiting for your payment'],
  ])('explains a %s purchase and grants nothing', async (state, title) => {
    await renderPaywall(state);

    await pressControl(SUBSCRIBE_LABEL);
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressControl('Close');
    expect(
      screen.getByRole('button', {name: 'Travel, Premium'}),
    ).toBeOnTheScreen();
  });

  it('unlocks premium when a pending payment is approved', async () => {
    const {fakes} = await renderPaywall('pending');
    await pressControl(SUBSCRIBE_LABEL);

    await act(async () => fakes.billing.approvePendingPurchase());
    await advanceTime();

    expectTodayWithPremium();
  });

  it('sells no second plan while a payment is pending', async () => {
    const {fakes} = await renderPaywall('pending');
    const purchase = jest.spyOn(fakes.billing, 'purchase');
    await pressControl(SUBSCRIBE_LABEL);

    await pressControl(/^Monthly/, 'radio');
    await pressControl('Subscribe for $2.99 a month');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('recovers a receipt that the server refused at first', async () => {
    const {api} = await renderPaywall();
    jest.spyOn(api, 'checkEntitlement').mockResolvedValueOnce({
      premium: false,
      expiresAt: null,
      productId: null,
    });
    await pressControl(SUBSCRIBE_LABEL);
    expect(screen.getByText('No active subscription found')).toBeOnTheScreen();

    await resumeApp();

    expectTodayWithPremium();
  });

  it('charges once when the receipt could not be saved at first', async () => {
    const {fakes} = await renderPaywall();
    const purchase = jest.spyOn(fakes.billing, 'purchase');
    fakes.sqlDriver.failurePattern = /^insert/;
    await pressControl(SUBSCRIBE_LABEL);
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();

    fakes.sqlDriver.failurePattern = null;
    await pressControl(SUBSCRIBE_LABEL);

    expect(purchase).toHaveBeenCalledTimes(1);
    expectTodayWithPremium();
  });
});

describe('a payment that the server has not verified', () => {
  let services;
  beforeEach(async () => {
    services = await renderPaywall('unverified');
    await pressControl(SUBSCRIBE_LABEL);
  });

  it('replaces the offer with an explanation', () => {
    expect(screen.getByText('Payment received')).toBeOnTheScreen();
    expect(screen.queryByText(SUBSCRIBE_LABEL)).toBeNull();
  });

  it.each([
    ['automatically', () => advanceTime(10_000)],
    ['on request', () => pressControl('Check now')],
    ['after a restart', () => restartApp(services)],
  ])(
    'is verified %s from the stored receipt',
    async (_description, triggerRetry) => {
      services.fakes.billing.isAvailable = false;
      stubEntitlementCheck(services);

      await triggerRetry();

      expectTodayWithPremium();
    },
  );

  it('reports a manual check that fails again', async () => {
    await pressControl('Check now');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't check your subscription",
    );
  });

  it('is retried after 10, 30 and 70 s', async () => {
    const checkEntitlement = jest.spyOn(services.api, 'checkEntitlement');

    await advanceTime(100_000);

    expect(checkEntitlement).toHaveBeenCalledTimes(3);
  });
});

describe('restore', () => {
  it('unlocks a subscription from another phone', async () => {
    const {fakes} = await renderPaywall();
    fakes.billing.restorablePlan = 'yearly';

    await pressControl('Restore');

    expectTodayWithPremium();
  });

  it.each([
    ['Nothing to restore', true],
    ["Couldn't restore your purchases", false],
  ])('shows "%s" when isAvailable is %s', async (title, isAvailable) => {
    const {fakes} = await renderPaywall();
    fakes.billing.isAvailable = isAvailable;

    await pressControl('Restore');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});

describe('prices', () => {
  it('load on retry after a store outage', async () => {
    const {fakes} = await renderPaywall('store-unavailable');

    fakes.billing.isAvailable = true;
    await pressControl('Retry');

    expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(
      'Yearly$19.99$1.67 a month',
    );
  });

  it('stop loading when the store does not answer in 15 s', async () => {
    await renderPaywall('loading');
    expect(
      screen.getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();

    await advanceTime(15_000);

    expect(screen.getByText("Couldn't reach the store")).toBeOnTheScreen();
  });
});

it.each(['Terms', 'Privacy'])('links to %s', async name => {
  await renderPaywall();

  await pressControl(name);

  expect(
    screen.getByRole('heading', {name: new RegExp(`^${name}`)}),
  ).toBeOnTheScreen();
});
