import * as fc from 'fast-check';
import {simulateFlight} from '../../../test/schedule/flightSimulation';
import {DXB, JFK, LAX, LHR, SYD} from '../../../test/schedule/locations';
import {addMinutes} from '../calendar/duration';
import {listPrayerOccurrences, type GeoLocation} from '../schedule';
import {getFlightPosition} from './flight';
import {estimateFlightPrayers, type Flight} from '.';

jest.setTimeout(60_000);

function createFlight(
  origin: GeoLocation,
  destination: GeoLocation,
  departsAt: string | number,
  durationMinutes: number,
) {
  return {origin, destination, departsAt: new Date(departsAt), durationMinutes};
}

function createPoint(latitude: number, longitude: number) {
  return {latitude, longitude, timeZone: 'UTC'};
}

function estimatePrayers(flight: Flight) {
  return estimateFlightPrayers(flight, {
    location: LHR,
    method: 'MWL',
    madhab: 'Shafi',
  });
}

function listPrayerDates(flight: Flight) {
  return estimatePrayers(flight).map(({prayer, date}) => `${prayer} ${date}`);
}

function matchesSimulation(flight: Flight) {
  const estimates = estimatePrayers(flight);
  const expected = simulateFlight(flight);
  return (
    expected.length === estimates.length &&
    estimates.every(
      ({prayer, minutesAfterTakeoff}, index) =>
        prayer === expected[index]?.prayer &&
        Math.abs(minutesAfterTakeoff - expected[index].minute) <= 5,
    )
  );
}

it.each([
  ['LHR-JFK', LHR, JFK, 480, []],
  ['SYD-LAX', SYD, LAX, 830, []],
  // The exception meets Fajr on a rule's boundary, where the two ephemerides disagree.
  ['DXB-LAX', DXB, LAX, 975, [new Date('2027-10-15T15:00Z')]],
])(
  'is within 5 minutes of a one-minute simulation on %s in every month',
  (_, origin, destination, durationMinutes, exceptions) => {
    const flights = Array.from({length: 12}, (_unused, month) =>
      [0, 3, 6, 9, 12, 15, 18, 21].map(hour =>
        createFlight(
          origin,
          destination,
          Date.UTC(2027, month, 15, hour),
          durationMinutes,
        ),
      ),
    ).flat();
    expect(
      flights
        .filter(flight => !matchesSimulation(flight))
        .map(flight => flight.departsAt),
    ).toEqual(exceptions);
  },
);

it.each([
  '2027-04-15T16:00Z',
  '2027-06-15T17:00Z',
  '2027-08-15T20:00Z',
  '2027-09-15T11:00Z',
  '2027-10-15T15:00Z',
  '2027-12-15T05:00Z',
])(
  'finds the same starts as a schedule for every minute on the polar flight of %s',
  departsAt => {
    const flight = createFlight(DXB, LAX, departsAt, 975);
    const startMinutes = new Map<number, number>();
    let previousStates: boolean[] = [];
    for (let minute = 0; minute <= flight.durationMinutes; minute += 1) {
      const location = {...getFlightPosition(flight, minute), timeZone: 'UTC'};
      const states = listPrayerOccurrences(departsAt.slice(0, 10), 2, {
        location,
        method: 'MWL',
        madhab: 'Shafi',
      }).map(({startsAt}) => startsAt <= addMinutes(flight.departsAt, minute));
      for (const [index, hasStarted] of states.entries()) {
        if (
          hasStarted &&
          previousStates[index] === false &&
          !startMinutes.has(index)
        ) {
          startMinutes.set(index, minute);
        }
      }
      previousStates = states;
    }
    expect(
      estimatePrayers(flight).map(prayer => prayer.minutesAfterTakeoff),
    ).toEqual([...startMinutes.values()]);
  },
);

it('repeats the date after an eastward crossing of the date line', () => {
  expect(
    listPrayerDates(createFlight(SYD, LAX, '2027-01-15T01:00Z', 830)),
  ).toEqual([
    'dhuhr 2027-01-15',
    'asr 2027-01-15',
    'maghrib 2027-01-14',
    'isha 2027-01-14',
    'fajr 2027-01-15',
  ]);
});

it('returns no prayer for a morning flight that ends before noon', () => {
  expect(
    estimatePrayers(createFlight(LHR, JFK, '2027-01-15T08:00Z', 480)),
  ).toEqual([]);
});

it('lists no prayer that the aircraft passes backwards while outrunning the sun', () => {
  // Solar time runs from 13:00 back to 11:00.
  const flight = createFlight(
    createPoint(10, 0),
    createPoint(10, -90),
    '2027-03-20T13:00Z',
    240,
  );
  expect(estimatePrayers(flight)).toEqual([]);
});

it('gives the ground time and no Qibla angle for identical endpoints', () => {
  // Solar noon at Heathrow is 12:11.
  expect(
    estimatePrayers(createFlight(LHR, LHR, '2027-01-15T12:00Z', 60)),
  ).toMatchObject([
    {
      prayer: 'dhuhr',
      startsAt: new Date('2027-01-15T12:12Z'),
      minutesAfterTakeoff: 12,
      timeZone: 'Europe/London',
      relativeQiblaAngle: null,
    },
  ]);
});

it.each([
  ['ahead', createPoint(5, 39.8262), createPoint(10, 39.8262), 0],
  ['to the left', createPoint(0, 39.8), createPoint(0, 39.85), -90],
  ['to the right', createPoint(0, 39.85), createPoint(0, 39.8), 90],
])(
  'finds the Qibla %s when south of Makkah',
  (_, origin, destination, expected) => {
    const [dhuhr] = estimatePrayers(
      createFlight(origin, destination, '2027-01-15T09:00Z', 60),
    );
    expect(dhuhr?.relativeQiblaAngle).toBeCloseTo(expected, 0);
  },
);

it('lists each prayer once, in order and during the flight, on any route', async () => {
  const point = fc
    .tuple(fc.integer({min: -90, max: 90}), fc.integer({min: -180, max: 180}))
    .map(([latitude, longitude]) => createPoint(latitude, longitude));
  await fc.assert(
    fc.property(
      point,
      point,
      fc.nat(365 * 24),
      fc.integer({min: 1, max: 1440}),
      (origin, destination, hour, durationMinutes) => {
        const prayers = estimatePrayers(
          createFlight(
            origin,
            destination,
            Date.UTC(2027, 0, 1, hour),
            durationMinutes,
          ),
        );
        const minutes = [
          1,
          ...prayers.map(prayer => prayer.minutesAfterTakeoff),
          durationMinutes,
        ];
        const keys = prayers.map(
          ({prayer, date, position}) =>
            `${prayer} ${date} ${position.longitude < 0}`,
        );
        expect(minutes).toEqual([...minutes].sort((a, b) => a - b));
        expect(new Set(keys).size).toBe(keys.length);
        expect(
          prayers.map(prayer => prayer.relativeQiblaAngle),
        ).not.toContainEqual(NaN);
      },
    ),
    {
      seed: 1,
      numRuns: 40,
      examples: [
        [createPoint(40, -4), createPoint(-40, 176), 0, 1440],
        [createPoint(60, 10), createPoint(60, -170), 4000, 480],
        [createPoint(90, 0), createPoint(-90, 0), 2000, 1440],
      ],
    },
  );
});

it.each([0, -5, 1441, NaN])(
  'rejects a duration of %d minutes',
  durationMinutes => {
    expect(() =>
      estimatePrayers(createFlight(LHR, JFK, 0, durationMinutes)),
    ).toThrow('durationMinutes');
  },
);

it('rejects an invalid departure time', () => {
  expect(() => estimatePrayers(createFlight(LHR, JFK, NaN, 60))).toThrow(
    'departsAt',
  );
});
