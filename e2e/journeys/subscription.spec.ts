import type {Page} from '@playwright/test';
import {SERVER_URL} from '../addresses';
import {expect, expectNoSeriousAxeViolations, test} from '../fixtures';

const CHECK_URL = `${SERVER_URL}/entitlement/check`;
const SUBSCRIBE_LABEL = 'Subscribe for $19.99 a year';

function getButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

/** The stand-ins' controls are visible only in a wide window. */
async function configureStore(
  page: Page,
  operateControl: () => Promise<unknown>,
) {
  await page.setViewportSize({width: 1000, height: 844});
  await operateControl();
  await page.setViewportSize({width: 390, height: 844});
}

async function expectTravelScreen(page: Page) {
  await expect(
    page.getByRole('heading', {name: 'Travel', exact: true}),
  ).toBeVisible({timeout: 30_000});
}

test.beforeEach(async ({page}) => {
  await page.goto('/?scenario=no-logs');
  await getButton(page, 'Travel, Premium').click();
});

test('a purchase is verified by the real server and continues to Travel', async ({
  page,
}) => {
  await page.getByRole('radio', {name: /^Monthly/}).click();
  await expectNoSeriousAxeViolations(page);
  const responsePromise = page.waitForResponse(CHECK_URL);
  await getButton(page, 'Subscribe for $2.99 a month').click();

  expect(await (await responsePromise).json()).toMatchObject({
    premium: true,
    productId: 'app.sukun.premium.monthly',
  });
  await expectTravelScreen(page);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: /^Subscription, Paid until/}).click();
  await expect(page.getByText('Monthly plan')).toBeVisible();
});

for (const [behavior, title] of [
  ['cancel', 'Purchase cancelled'],
  ['fail', "The purchase didn't go through"],
]) {
  test(`a purchase set to ${behavior} is explained and leaves Travel locked`, async ({
    page,
  }) => {
    await configureStore(page, () =>
      page.getByLabel('Next purchase').selectOption(behavior),
    );
    await getButton(page, SUBSCRIBE_LABEL).click();

    await expect(page.getByText(title)).toBeVisible();
    await expectNoSeriousAxeViolations(page);
    await getButton(page, 'Close').click();
    await expect(getButton(page, 'Travel, Premium')).toBeVisible();
  });
}

test('restore finds a subscription only once the account has one', async ({
  page,
}) => {
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();

  await configureStore(page, () =>
    page.getByLabel('Bought on another phone').check(),
  );
  await getButton(page, 'Restore').click();

  await expectTravelScreen(page);
});

test('a pending payment continues to Travel when it is approved', async ({
  page,
}) => {
  await configureStore(page, () =>
    page.getByLabel('Next purchase').selectOption('pending'),
  );
  await getButton(page, SUBSCRIBE_LABEL).click();
  await expect(page.getByText('Waiting for your payment')).toBeVisible();

  await configureStore(page, () =>
    getButton(page, 'Approve pending payment').click(),
  );

  await expectTravelScreen(page);
});

test.describe('with the connection lost after payment', () => {
  test.use({expectedConsolePattern: /ERR_INTERNET_DISCONNECTED/});

  test('the receipt is verified without another tap', async ({page}) => {
    await page.route(CHECK_URL, route => route.abort('internetdisconnected'), {
      times: 1,
    });
    await getButton(page, SUBSCRIBE_LABEL).click();
    await expect(page.getByText('Payment received')).toBeVisible();

    await expectTravelScreen(page);
  });
});
