import {addDays} from '../calendar/localDate';
import {mapPrayers, PRAYERS} from '../schedule';
import {calculateInsights} from './insights';

const MARKS = {o: 'onTime', l: 'late', '.': 'notLogged', p: 'paused'};
const MONDAY = '2027-05-03';
const FULL_WEEK = 'ooooo ooooo ooooo ooooo ooooo ooooo ooooo';

/** Each word is one day, from Monday on, with one key of `MARKS` for each prayer. */
function getInsights(...weeks) {
  const patterns = weeks.join(' ').split(' ');
  return calculateInsights(
    patterns.map((pattern, index) => ({
      date: addDays(MONDAY, index),
      marks: mapPrayers(prayer => MARKS[pattern[PRAYERS.indexOf(prayer)]]),
    })),
  );
}

it.each([
  ['six tracked days', '.oooo .oooo .looo ooooo ooooo ooooo ppppp'],
  ['nine logs', 'ooooo .oooo ..... ..... ..... ..... .....'],
])('returns no insight for %s', (_name, week) => {
  expect(Object.values(getInsights(week)).filter(Boolean)).toEqual([]);
});

describe('mostUnlogged', () => {
  it('is the prayer with the fewest logs, on tracked days only', () => {
    expect(
      getInsights('.oooo .oooo .o.oo oo.oo ppppp ooooo ooooo ooooo')
        .mostUnlogged,
    ).toMatchObject({prayer: 'fajr', loggedCount: 4, dueCount: 7});
  });

  it.each([
    ['a single unlogged prayer', '.oooo'],
    ['a tie', '.ooo. .ooo.'],
  ])('is null for %s', (_name, days) => {
    expect(getInsights(FULL_WEEK, days).mostUnlogged).toBeNull();
  });
});

describe('steadiest', () => {
  it('is the prayer with the most logs, even when they are late', () => {
    expect(getInsights(FULL_WEEK, '..l.. oolo.').steadiest.prayer).toBe('asr');
  });

  it('is decided by timing among equally logged prayers', () => {
    expect(getInsights(FULL_WEEK, 'lllol').steadiest.prayer).toBe('maghrib');
  });

  it('is null when all five are equal', () => {
    expect(getInsights(FULL_WEEK).steadiest).toBeNull();
  });
});

describe('onTimeShare', () => {
  it('is relative to the logged prayers', () => {
    expect(
      getInsights('ooooo ooooo ooooo lllll ..... ..... .....').onTimeShare,
    ).toMatchObject({percent: 75, onTimeCount: 15, loggedCount: 20});
  });

  it('is null instead of zero', () => {
    expect(getInsights(FULL_WEEK.replace(/o/g, 'l')).onTimeShare).toBeNull();
  });
});

describe('weekChange', () => {
  const WEEK_WITHOUT_FAJR = '.oooo .oooo .oooo .oooo ppppp ppppp ppppp';

  it.each([
    ['up', WEEK_WITHOUT_FAJR, FULL_WEEK, 80, 100],
    ['down', FULL_WEEK, WEEK_WITHOUT_FAJR, 100, 80],
    ['unchanged', FULL_WEEK, FULL_WEEK, 100, 100],
  ])('is %s', (trend, previousWeek, week, previousPercent, percent) => {
    expect(getInsights(previousWeek, week).weekChange).toEqual({
      trend,
      percent,
      previousPercent,
    });
  });

  it('is null when a week has only three tracked days', () => {
    expect(
      getInsights('ooooo ooooo ooooo ppppp ppppp ppppp ppppp', FULL_WEEK)
        .weekChange,
    ).toBeNull();
  });
});

describe('weekdayPattern', () => {
  const UNEVEN_WEEK = '.oooo .oooo .oooo .oooo ooooo ..... ...oo';

  it('has the rate of each weekday and names the highest', () => {
    const {rates, highestWeekday} = getInsights(
      FULL_WEEK,
      UNEVEN_WEEK,
    ).weekdayPattern;

    expect(rates.map(rate => rate.percent)).toEqual([
      90, 90, 90, 90, 100, 50, 70,
    ]);
    expect(highestWeekday).toBe(5);
  });

  it.each([
    ['one week of data', [UNEVEN_WEEK]],
    ['equal weekdays', [FULL_WEEK, FULL_WEEK]],
  ])('is null for %s', (_name, weeks) => {
    expect(getInsights(...weeks).weekdayPattern).toBeNull();
  });
});
