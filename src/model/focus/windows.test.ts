import * as fc from 'fast-check';
import {TORONTO} from '../../../dev/scenarios/locations';
import {PRAYERS, suggestCalculationSettings} from '../schedule';
import {buildFocusWindows, mergeWindows, truncateWindows} from './windows';

// On Wednesday 2027-05-12, Dhuhr is at 13:15.
const TORONTO_SETTINGS = suggestCalculationSettings(TORONTO);
// Maghrib of Sunday 2023-06-25 is at 00:03 on Monday.
const REYKJAVIK_SETTINGS = {
  location: {
    latitude: 64.1466,
    longitude: -21.9426,
    timeZone: 'Atlantic/Reykjavik',
  },
  method: 'MWL',
  madhab: 'Shafi',
};
const CONFIG = {
  enabled: true,
  appSelectionToken: 'token',
  prayers: ['dhuhr'],
  days: [1, 2, 3, 4, 5, 6, 7],
  beforeMin: 5,
  afterMin: 20,
};
const NOON = '2027-05-12T12:00:00-04:00';

function buildWindows(now, changes = {}, settings = TORONTO_SETTINGS) {
  return buildFocusWindows(new Date(now), {...CONFIG, ...changes}, settings);
}

function createSpans(...bounds) {
  return bounds.map(([start, end]) => ({
    start: new Date(start),
    end: new Date(end),
  }));
}

function containsInstant(spans, instant) {
  return spans.some(({start, end}) => start <= instant && instant < end);
}

describe('buildFocusWindows', () => {
  it('spans from beforeMin before the prayer to afterMin after it', () => {
    expect(buildWindows(NOON)[0]).toEqual({
      prayer: 'dhuhr',
      date: '2027-05-12',
      start: new Date('2027-05-12T13:10:00-04:00'),
      end: new Date('2027-05-12T13:35:00-04:00'),
    });
  });

  it('plans through the seventh day after today', () => {
    expect(buildWindows(NOON).at(-1).date).toBe('2027-05-19');
  });

  it.each([
    ['2027-05-12T13:34:59-04:00', '2027-05-12'],
    ['2027-05-12T13:35:00-04:00', '2027-05-13'],
  ])('at %s starts with the window of %s', (now, expectedDate) => {
    expect(buildWindows(now)[0].date).toBe(expectedDate);
  });

  it('includes only the selected prayers and weekdays, in order', () => {
    expect(
      buildWindows(NOON, {prayers: ['isha', 'fajr'], days: [7]}),
    ).toMatchObject([
      {date: '2027-05-16', prayer: 'fajr'},
      {date: '2027-05-16', prayer: 'isha'},
    ]);
  });

  it.each([
    {enabled: false},
    {appSelectionToken: ''},
    {prayers: []},
    {days: []},
    {beforeMin: 0, afterMin: 0},
  ])('returns no window for %j', changes => {
    expect(buildWindows(NOON, changes)).toEqual([]);
  });

  it.each([
    ['Sunday', 7, '2023-06-25'],
    ['Monday', 1, '2023-06-26'],
  ])(
    "assigns a window after midnight to its prayer's date when %s is selected",
    (_name, day, expectedDate) => {
      const [firstWindow] = buildWindows(
        '2023-06-26T00:05:00Z',
        {prayers: ['maghrib'], days: [day]},
        REYKJAVIK_SETTINGS,
      );

      expect(firstWindow.date).toBe(expectedDate);
    },
  );

  it('follows a clock change', () => {
    const [firstWindow] = buildWindows('2027-03-13T20:00:00-05:00');

    expect(firstWindow.start).toEqual(new Date('2027-03-14T13:23:00-04:00'));
  });
});

describe('truncateWindows', () => {
  it('shortens the window that contains the deadline and drops later ones', () => {
    const windows = createSpans([0, 10], [20, 30], [40, 50]);

    expect(truncateWindows(windows, new Date(25))).toEqual(
      createSpans([0, 10], [20, 25]),
    );
  });
});

describe('mergeWindows', () => {
  it.each([
    ['overlapping', createSpans([0, 10], [5, 15]), createSpans([0, 15])],
    ['adjacent', createSpans([0, 10], [10, 20]), createSpans([0, 20])],
  ])('joins %s windows', (_name, windows, expectedIntervals) => {
    expect(mergeWindows(windows)).toMatchObject(expectedIntervals);
  });

  const windowsArbitrary = fc
    .record({
      now: fc.date({
        min: new Date('2026-01-01'),
        max: new Date('2030-01-01'),
        noInvalidDate: true,
      }),
      latitude: fc.integer({min: 40, max: 75}),
      changes: fc.record({
        prayers: fc.subarray([...PRAYERS], {minLength: 3}),
        beforeMin: fc.integer({min: 0, max: 30}),
        afterMin: fc.integer({min: 0, max: 30}),
      }),
    })
    .map(({now, latitude, changes}) =>
      buildWindows(now, changes, {
        ...REYKJAVIK_SETTINGS,
        location: {...REYKJAVIK_SETTINGS.location, latitude},
      }),
    );

  it('returns sorted, disjoint, non-empty intervals', async () => {
    await fc.assert(
      fc.property(windowsArbitrary, windows => {
        const bounds = mergeWindows(windows).flatMap(({start, end}) => [
          start.getTime(),
          end.getTime(),
        ]);

        expect(bounds).toEqual(
          [...new Set(bounds)].sort((first, second) => first - second),
        );
      }),
      {seed: 4},
    );
  });

  it('covers exactly the instants that the windows cover', async () => {
    await fc.assert(
      fc.property(windowsArbitrary, windows => {
        const intervals = mergeWindows(windows);
        const instants = windows.flatMap(({start, end}) => [
          start - 1,
          start,
          end - 1,
          end,
        ]);

        expect(
          instants.map(instant => containsInstant(intervals, instant)),
        ).toEqual(instants.map(instant => containsInstant(windows, instant)));
      }),
      {seed: 4},
    );
  });
});
