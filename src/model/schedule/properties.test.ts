import * as fc from 'fast-check';
import {
  calculateReferenceSun,
  RADIAN,
} from '../../../test/schedule/referenceSun';
import {addMinutes, countMinutesBetween} from '../calendar/duration';
import {addDays, listDates} from '../calendar/localDate';
import {getLocalDate} from '../calendar/timeZone';
import {findTimeZone} from '../geo/region';
import {
  calculateDaySchedule,
  findCurrentPrayer,
  findNextPrayer,
  HIGH_LATITUDE_RULES,
  MADHABS,
  mapPrayers,
  METHODS,
  PRAYERS,
  suggestCalculationSettings,
} from '.';

jest.setTimeout(60_000);

function createDegreesArbitrary(min: number, max: number) {
  return fc.integer({min: min * 100, max: max * 100}).map(value => value / 100);
}

function createLocationArbitrary(latitude: fc.Arbitrary<number>) {
  return fc
    .record({latitude, longitude: createDegreesArbitrary(-180, 180)})
    .map(position => ({...position, timeZone: findTimeZone(position)}));
}

const anyDate = fc
  .nat(20 * 365)
  .map(dayCount => addDays('2020-01-01', dayCount));
const anySettings = fc.record({
  location: createLocationArbitrary(
    fc.oneof(createDegreesArbitrary(-90, 90), createDegreesArbitrary(63, 69)),
  ),
  method: fc.constantFrom(...METHODS),
  madhab: fc.constantFrom(...MADHABS),
  fajrAngle: createDegreesArbitrary(9, 22),
  ishaAngle: createDegreesArbitrary(9, 22),
  highLatitudeRule: fc.constantFrom(undefined, ...HIGH_LATITUDE_RULES),
  adjustments: fc.record(mapPrayers(() => fc.constantFrom(-30, 0, 30))),
});

it('orders the times strictly, across consecutive days too', async () => {
  await fc.assert(
    fc.property(anyDate, anySettings, (date, settings) => {
      const times = listDates(date, 2).flatMap(day =>
        Object.values(calculateDaySchedule(day, settings).times).map(Number),
      );
      expect(times).not.toContainEqual(NaN);
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
    }),
    {seed: 1, numRuns: 600},
  );
});

it('puts Dhuhr on the requested local date', async () => {
  await fc.assert(
    fc.property(anyDate, anySettings, (date, settings) => {
      // A zone that covers a pole can be 12 hours from a longitude, which puts noon at midnight.
      fc.pre(Math.abs(settings.location.latitude) < 80);
      const {dhuhr} = calculateDaySchedule(date, settings).times;
      expect(getLocalDate(dhuhr, settings.location.timeZone)).toBe(date);
    }),
    {seed: 2, numRuns: 500},
  );
});

it('finds the next prayer in the future and the current one in the past', async () => {
  await fc.assert(
    fc.property(
      anyDate,
      fc.nat(1439),
      anySettings,
      (date, minute, settings) => {
        const now = addMinutes(new Date(date), minute);
        expect(
          countMinutesBetween(now, findNextPrayer(now, settings).startsAt),
        ).toBeGreaterThan(0);
        expect(
          countMinutesBetween(now, findCurrentPrayer(now, settings).startsAt),
        ).toBeLessThanOrEqual(0);
      },
    ),
    {seed: 3, numRuns: 300},
  );
});

it('puts the sun at the defining altitude for every time that is not an estimate', async () => {
  const anyLocation = createLocationArbitrary(createDegreesArbitrary(-80, 80));
  await fc.assert(
    fc.property(
      anyDate,
      anyLocation,
      fc.constantFrom(...MADHABS),
      (date, location, madhab) => {
        const {times, estimates} = calculateDaySchedule(date, {
          location,
          method: 'Karachi',
          madhab,
        });
        const getAltitude = (instant: Date) =>
          calculateReferenceSun(instant, location).altitude;
        const asrShadow =
          1 / Math.tan(getAltitude(times.dhuhr) / RADIAN) +
          (madhab === 'Hanafi' ? 2 : 1);
        const expected = {
          fajr: -18,
          asr: RADIAN * Math.atan(1 / asrShadow),
          maghrib: -0.833,
          isha: -18,
        };
        for (const prayer of (
          ['fajr', 'asr', 'maghrib', 'isha'] as const
        ).filter(name => estimates[name] === null)) {
          // The sun moves up to 0.125° in the 30 seconds of rounding.
          expect(
            Math.abs(getAltitude(times[prayer]) - expected[prayer]),
          ).toBeLessThan(0.15);
        }
      },
    ),
    {seed: 4, numRuns: 500},
  );
});

it.each(['CA', 'FR', 'GB', 'KZ', 'PL', 'RU', 'SE'])(
  'moves the times suggested for %s by at most 15 minutes a day below 64°',
  async countryCode => {
    const anyLatitude = fc.oneof(
      createDegreesArbitrary(44, 64),
      createDegreesArbitrary(-64, -44),
    );
    await fc.assert(
      fc.property(createLocationArbitrary(anyLatitude), location => {
        const settings = suggestCalculationSettings({...location, countryCode});
        const days = listDates('2027-01-01', 366).map(
          date => calculateDaySchedule(date, settings).times,
        );
        const changes = days
          .slice(1)
          .flatMap((times, index) =>
            PRAYERS.map(prayer =>
              Math.abs(
                countMinutesBetween(days[index]![prayer], times[prayer]) - 1440,
              ),
            ),
          );
        expect(Math.max(...changes)).toBeLessThanOrEqual(15);
      }),
      {seed: 5, numRuns: 3},
    );
  },
);
