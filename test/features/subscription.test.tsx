import {act, screen} from '@testing-library/react-native';
import {SCENARIOS} from '../../dev/scenarios';
import {seedOnboardedUser, seedPremium} from '../../dev/scenarios/seeds';
import {stubEntitlementCheck} from '../../dev/scenarios/subscription';
import {advanceTime, pressControl, renderApp, resumeApp} from '../renderApp';

describe('the 7-day limit, with the server unreachable', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({
      now: '2027-05-01T12:00:00Z',
      prepare: fakeServices =>
        Promise.all([
          seedOnboardedUser(fakeServices),
          seedPremium(fakeServices),
        ]),
    });
  });

  it.each([
    ['keeps premium a minute before it', '2027-05-08T11:59:00Z', 'Travel'],
    ['turns premium off at it', '2027-05-08T12:00:00Z', 'Travel, Premium'],
  ])('%s', async (_description, now, name) => {
    await resumeApp(now);

    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  });

  it('asks for a connection instead of another payment', async () => {
    await resumeApp('2027-05-09T12:00:00Z');

    await pressControl('Travel, Premium');

    expect(screen.getByText('Premium needs a connection')).toBeOnTheScreen();
    expect(screen.queryByText(/^Subscribe for/)).toBeNull();
  });

  it('turns premium on again at the first successful check', async () => {
    await resumeApp('2027-05-09T12:00:00Z');

    stubEntitlementCheck(services);
    await resumeApp();

    expect(screen.getByRole('button', {name: 'Travel'})).toBeOnTheScreen();
  });
});

it.each([
  ['Prayer Focus', 'no-logs', /^Prayer Focus/, 'Apps to quiet'],
  ['Insights', 'progress-free', /Premium/, /is your steadiest/],
])(
  'continues to %s after a purchase',
  async (_feature, scenarioName, entryPoint, expectedText) => {
    stubEntitlementCheck(await renderApp(SCENARIOS[scenarioName]));

    await pressControl(entryPoint);
    await pressControl(/^Subscribe for/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('a lapse', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp(SCENARIOS['focus-today-scheduled']);
    stubEntitlementCheck(services);
    jest.spyOn(services.api, 'checkEntitlement').mockResolvedValueOnce({
      premium: false,
      expiresAt: null,
      productId: null,
    });
    await resumeApp('2027-05-14T10:00:00-04:00');
  });

  it('turns Focus off and clears the shield', () => {
    expect(screen.getByText('Prayer Focus · Off')).toBeOnTheScreen();
    expect(services.fakes.focusShield.plan).toBeNull();
  });

  it('keeps the Focus settings for a resubscription', async () => {
    await act(async () => services.fakes.billing.emitPurchase('monthly'));
    await advanceTime();

    expect(screen.getByText('Prayer Focus · Scheduled')).toBeOnTheScreen();
    expect(services.fakes.focusShield.plan).not.toBeNull();
  });
});

describe('the Settings row', () => {
  it('shows the plan and its expiry, and opens the subscription', async () => {
    await renderApp(SCENARIOS['subscription-settings-row']);

    await pressControl('Subscription, Paid until May 11, 2028, Yearly');

    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });

  it('opens the paywall for a free user', async () => {
    await renderApp({prepare: seedOnboardedUser, tab: 'SettingsTab'});

    await pressControl('Subscription, Free');

    expect(screen.getByText('Subscribe for $19.99 a year')).toBeOnTheScreen();
  });
});

it('recovers the subscription when onboarding ends after all data was deleted', async () => {
  const services = await renderApp({prepare: stubEntitlementCheck});
  // The store has the purchase, and the empty database has no receipt.
  await services.billing.purchase('app.sukun.premium.yearly');

  await act(() => seedOnboardedUser(services));
  await advanceTime();

  expect(screen.getByRole('button', {name: 'Travel'})).toBeOnTheScreen();
});

describe('the subscription screen', () => {
  const activeScenario = SCENARIOS['subscription-active'];

  it.each([
    ['ios', 'https://apps.apple.com/account/subscriptions'],
    [
      'android',
      'https://play.google.com/store/account/subscriptions?sku=app.sukun.premium.yearly&package=app.sukun',
    ],
  ])("opens the store's management page on %s", async (platform, url) => {
    const {fakes} = await renderApp({
      ...activeScenario,
      prepare: services =>
        activeScenario.prepare(Object.assign(services, {platform})),
    });

    await pressControl(/^Manage in/);

    expect(fakes.device.openedUrls).toEqual([url]);
  });

  it('follows a plan change made in the store', async () => {
    const {fakes} = await renderApp(activeScenario);

    await act(async () => fakes.billing.emitPurchase('monthly'));
    await advanceTime();

    expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
    expect(screen.getByText('Paid until Jun 11, 2027')).toBeOnTheScreen();
  });

  it('shows a refund as the end of the subscription', async () => {
    const {api} = await renderApp(activeScenario);
    api.checkEntitlement = async () => ({
      premium: false,
      expiresAt: null,
      productId: null,
    });

    await resumeApp('2027-05-14T12:00:00-04:00');

    expect(screen.getByText('Ended May 14, 2027')).toBeOnTheScreen();
  });

  it('restores from the stored receipt when the store lists nothing', async () => {
    await renderApp(activeScenario);

    await pressControl('Restore purchases');

    expect(screen.getByText('Subscription restored')).toBeOnTheScreen();
  });

  it('shows only the new plan after a lapsed user subscribes again', async () => {
    stubEntitlementCheck(await renderApp(SCENARIOS['subscription-lapsed']));
    await pressControl('Restore purchases');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();

    await pressControl('See plans');
    await pressControl(/^Subscribe for/);

    expect(screen.getByText('Paid until May 11, 2028')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });
});

it("shows the expiry when the phone's zone is a bare offset", async () => {
  await renderApp({
    tab: 'SettingsTab',
    async prepare(services) {
      await seedOnboardedUser(services);
      await seedPremium(services);
      services.fakes.device.preferences.timeZone = 'GMT+03:00';
    },
  });

  expect(screen.getByText('Paid until May 11, 2028')).toBeOnTheScreen();
});
