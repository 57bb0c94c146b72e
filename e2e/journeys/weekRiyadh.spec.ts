import type {Page} from '@playwright/test';
import {normalizeNumericText} from '../../src/model/input/normalize';
import {
  completeOnboarding,
  logPrayers,
  openAppAt,
  pressButton,
} from '../appActions';
import {expect, test} from '../fixtures';

test.use({timezoneId: 'Asia/Riyadh', locale: 'ar-SA'});

/** The screen has no Latin letter and no ASCII digit. */
async function expectOnlyArabic(page: Page) {
  await expect(page.getByText(/[a-z\d]/i).filter({visible: true})).toHaveText(
    [],
  );
}

async function readPrayerMinutes(page: Page, name: string) {
  const row = page.getByRole('button', {name: new RegExp(`^${name}،`)});
  const [, hours, minutes] = normalizeNumericText(await row.innerText()).match(
    /(\d+):(\d+)/,
  );
  return 60 * Number(hours) + Number(minutes);
}

async function readIshaIntervalMinutes(page: Page) {
  const maghribMinutes = await readPrayerMinutes(page, 'المغرب');
  return (await readPrayerMinutes(page, 'العشاء')) - maghribMinutes;
}

async function openFastReminders(page: Page) {
  await pressButton(page, 'رمضان');
  await page.getByRole('radio', {name: 'التذكيرات'}).click();
}

test('a week in Riyadh, in Arabic, through the end of Ramadan 1448', async ({
  page,
}) => {
  await test.step('day 25: installs the app and turns on the iftar reminder', async () => {
    await openAppAt(page, '2027-03-04T16:00:00+03:00');
    await completeOnboarding(page, {
      query: 'الرياض',
      result: /^الرياض/,
      language: 'ar',
    });
    await expect(page.getByText('اليوم ٢٥', {exact: true})).toBeVisible();
    await openFastReminders(page);
    await page.getByRole('switch', {name: /^تذكير الإفطار/}).click();
    await expect(page.getByText(/^التالي في ٤ مارس عند ٥:٥/)).toBeVisible();
    await expectOnlyArabic(page);
  });

  await test.step("day 26: logs Friday's five prayers", async () => {
    await openAppAt(page, '2027-03-05T22:00:00+03:00');
    await logPrayers(page, ['الفجر', 'الجمعة', 'العصر', 'المغرب', 'العشاء']);
    await page.getByRole('tab', {name: 'التقدّم'}).click();
    await expect(page.getByLabel('المداومة الحالية، يوم واحد')).toBeVisible();
  });

  await test.step("day 27: records a missed fast from Today's card", async () => {
    await openAppAt(page, '2027-03-06T13:00:00+03:00');
    await pressButton(page, /^رمضان اليوم ٢٧/);
    await pressButton(page, /^اليوم ٢٧،/);
    await expect(page.getByText('٢٧ رمضان، ٦ مارس')).toBeVisible();
    await expectOnlyArabic(page);
  });

  await test.step('day 28: finds the Qibla', async () => {
    await openAppAt(page, '2027-03-07T04:00:00+03:00');
    await pressButton(page, 'القبلة');
    await expect(page.getByText('٢٤٤ درجة، جنوب غرب')).toBeVisible();
    await expectOnlyArabic(page);
  });

  await test.step('day 29: leaves the Eid question unanswered, with Isha 120 minutes after Maghrib', async () => {
    await openAppAt(page, '2027-03-08T18:15:00+03:00');
    await expect(page.getByText('هل العيد غدًا؟')).toBeVisible();
    expect(await readIshaIntervalMinutes(page)).toBe(120);
  });

  await test.step('Eid: confirms it in the morning, with Isha 90 minutes after Maghrib', async () => {
    await openAppAt(page, '2027-03-09T08:00:00+03:00');
    await pressButton(page, 'نعم، ثبت العيد');
    await expect(page.getByText(/^١ شوال ١٤٤٨/)).toBeVisible();
    await expect(page.getByText('نهاية السحور')).toBeHidden();
    expect(await readIshaIntervalMinutes(page)).toBe(90);
    await openFastReminders(page);
    await expect(page.getByText(/^التالي في ٢٨ يناير/)).toBeVisible();
  });

  await test.step('2 Shawwal: makes up the missed fast', async () => {
    await openAppAt(page, '2027-03-10T18:30:00+03:00');
    await pressButton(page, 'رمضان');
    await expect(page.getByText('٨ فبراير إلى ٨ مارس')).toBeVisible();
    await pressButton(page, /^تسجيل القضاء/);
    await pressButton(page, 'حفظ');
    await expect(page.getByText('اكتمل القضاء')).toBeVisible();
  });
});
