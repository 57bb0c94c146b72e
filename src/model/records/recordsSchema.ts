import {z} from 'zod';
import {isClockTime} from '../calendar/clockTime';
import {countDaysBetween, ISO_WEEKDAYS} from '../calendar/localDate';
import {isTimeZone} from '../calendar/timeZone';
import {MAX_FOCUS_MARGIN_MINUTES} from '../focus/focusConfig';
import {getNoteLength, MAX_NOTE_LENGTH, TIMINGS} from '../logging/prayerLog';
import {
  FAST_REMINDER_KINDS,
  MAX_FAST_REMINDER_OFFSET_MINUTES,
} from '../ramadan/fastReminder';
import {MISSED_FAST_REASONS} from '../ramadan/missedFast';
import {
  estimateRamadan,
  MAX_RAMADAN_SHIFT_DAYS,
  RAMADAN_LENGTHS,
} from '../ramadan/period';
import {
  MAX_READING_MINUTES,
  MIN_READING_MINUTES,
} from '../ramadan/readingBlock';
import {
  HIGH_LATITUDE_RULES,
  MADHABS,
  MAX_ADJUSTMENT_MINUTES,
  MAX_CUSTOM_ANGLE,
  MAX_IQAMA_OFFSET_MINUTES,
  METHODS,
  MIN_CUSTOM_ANGLE,
  PRAYERS,
} from '../schedule';
import {APPEARANCES, LANGUAGES} from '../settings/settings';
import type {Records} from './records';

const MAX_NAME_LENGTH = 200;

function createIntegerSchema(minimum: number, maximum: number): z.ZodInt {
  return z.int().min(minimum, {abort: true}).max(maximum, {abort: true});
}

/** A list of `options`, returned without repeats and in their order. */
function createSelectionSchema<Option extends string | number>(
  options: readonly Option[],
): z.ZodType<Option[]> {
  return z
    .array(z.literal(options))
    .transform(selection =>
      options.filter(option => selection.includes(option)),
    );
}

/** Whether `date` is one of the first `dayCount` days of a Ramadan under any allowed adjustment. */
function isNearRamadanStart(
  date: string,
  hijriYear: number,
  dayCount: number,
): boolean {
  const dayIndex = countDaysBetween(
    estimateRamadan(hijriYear).estimatedStart,
    date,
  );
  return (
    dayIndex >= -MAX_RAMADAN_SHIFT_DAYS &&
    dayIndex < dayCount + MAX_RAMADAN_SHIFT_DAYS
  );
}

const id = z.string().min(1).max(MAX_NAME_LENGTH);
const name = z.string().max(MAX_NAME_LENGTH).nullable();
const localDate = z.iso.date({abort: true}).regex(/^(19|2[01])/);
const clockTime = z.string().refine(isClockTime);
const hijriYear = createIntegerSchema(1300, 1600);
const customAngle = z
  .number()
  .min(MIN_CUSTOM_ANGLE)
  .max(MAX_CUSTOM_ANGLE)
  .nullable();
const prayers = createSelectionSchema(PRAYERS);
const days = createSelectionSchema(ISO_WEEKDAYS);
const focusMargin = createIntegerSchema(0, MAX_FOCUS_MARGIN_MINUTES);

const settings = z.object({
  latitude: z.number().min(-90).max(90).nullable(),
  longitude: z.number().min(-180).max(180).nullable(),
  placeName: name,
  placeNameAr: name,
  countryCode: z.string().length(2).nullable(),
  timezone: z.string().refine(isTimeZone).nullable(),
  method: z.enum(METHODS),
  madhab: z.enum(MADHABS),
  fajrAngle: customAngle,
  ishaAngle: customAngle,
  highLatitudeRule: z.enum(HIGH_LATITUDE_RULES).nullable(),
  adjustments: z.record(
    z.enum(PRAYERS),
    createIntegerSchema(-MAX_ADJUSTMENT_MINUTES, MAX_ADJUSTMENT_MINUTES),
  ),
  appearance: z.enum(APPEARANCES),
  language: z.enum(LANGUAGES).nullable(),
  adhanEnabled: z.boolean(),
  iqamaEnabled: z.boolean(),
  checkInEnabled: z.boolean(),
  adhanPrayers: prayers,
  iqamaPrayers: prayers,
  checkInPrayers: prayers,
});

const iqamaOffset = z.object({
  prayer: z.enum([...PRAYERS, 'jumuah']),
  minutesAfter: createIntegerSchema(0, MAX_IQAMA_OFFSET_MINUTES),
  fixedTime: clockTime.nullable(),
});

const fastReminder = z.object({
  kind: z.enum(FAST_REMINDER_KINDS),
  enabled: z.boolean(),
  offsetMin: createIntegerSchema(0, MAX_FAST_REMINDER_OFFSET_MINUTES),
});

const prayerLog = z.object({
  id,
  date: localDate,
  prayer: z.enum(PRAYERS),
  status: z.literal('prayed'),
  timing: z.enum(TIMINGS),
  note: z
    .string()
    .refine(note => getNoteLength(note) <= MAX_NOTE_LENGTH)
    .nullable(),
  loggedAt: z.iso.datetime({offset: true}),
});

const missedFast = z
  .object({
    id,
    hijriYear,
    date: localDate,
    reason: z.enum(MISSED_FAST_REASONS).nullable(),
    madeUpOn: localDate.nullable(),
  })
  .refine(
    fast =>
      isNearRamadanStart(
        fast.date,
        fast.hijriYear,
        Math.max(...RAMADAN_LENGTHS),
      ),
    {path: ['date']},
  )
  .refine(fast => fast.madeUpOn === null || fast.madeUpOn > fast.date, {
    path: ['madeUpOn'],
  });

const trackingPause = z
  .object({id, startDate: localDate, endDate: localDate.nullable()})
  .refine(pause => pause.endDate === null || pause.endDate >= pause.startDate, {
    path: ['endDate'],
  });

const ramadanPeriod = z
  .object({
    hijriYear,
    estimatedStart: localDate,
    adjustedStart: localDate.nullable(),
    length: z.literal(RAMADAN_LENGTHS),
  })
  .refine(
    period =>
      period.estimatedStart ===
      estimateRamadan(period.hijriYear).estimatedStart,
    {path: ['estimatedStart']},
  )
  .refine(
    period =>
      period.adjustedStart === null ||
      isNearRamadanStart(period.adjustedStart, period.hijriYear, 1),
    {path: ['adjustedStart']},
  );

const readingBlock = z.object({
  id,
  time: clockTime,
  durationMin: createIntegerSchema(MIN_READING_MINUTES, MAX_READING_MINUTES),
  days,
  hijriYear,
});

/** Drops unknown fields, so a file cannot supply an entitlement or an app selection. */
export const recordsSchema = z.object({
  preferences: z.object({
    settings,
    iqamaOffsets: z
      .array(iqamaOffset)
      .max(iqamaOffset.shape.prayer.options.length),
    focusConfig: z.object({
      prayers,
      days,
      beforeMin: focusMargin,
      afterMin: focusMargin,
    }),
    fastReminders: z.array(fastReminder).max(FAST_REMINDER_KINDS.length),
  }),
  prayerLogs: z.array(prayerLog),
  missedFasts: z.array(missedFast),
  trackingPauses: z.array(trackingPause),
  ramadanPeriods: z.array(ramadanPeriod),
  readingBlocks: z.array(readingBlock),
}) satisfies z.ZodType<Records>;
