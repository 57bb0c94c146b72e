import {calculateStreaks} from './streak';

function createInterval([startDay, endDay]) {
  const formatDay = day => `2027-05-${String(day).padStart(2, '0')}`;
  return {startDate: formatDay(startDay), endDate: endDay && formatDay(endDay)};
}

// Intervals are days of May, and the tracking date is the 20th.
it.each`
  behavior                                   | runs                   | pauses                  | currentDays | bestDays
  ${'is zero without a complete day'}        | ${[]}                  | ${[]}                   | ${0}        | ${0}
  ${'includes a complete today'}             | ${[[18, 20]]}          | ${[]}                   | ${3}        | ${3}
  ${'survives an incomplete today'}          | ${[[18, 19]]}          | ${[]}                   | ${2}        | ${2}
  ${'ends after an incomplete yesterday'}    | ${[[15, 18]]}          | ${[]}                   | ${0}        | ${4}
  ${'keeps an earlier, longer run as best'}  | ${[[1, 9], [18, 19]]}  | ${[]}                   | ${2}        | ${9}
  ${'continues across a pause'}              | ${[[4, 13], [20, 20]]} | ${[[14, 19]]}           | ${11}       | ${11}
  ${'is kept during an open pause'}          | ${[[4, 13]]}           | ${[[14, null]]}         | ${10}       | ${10}
  ${'ignores complete days inside a pause'}  | ${[[11, 20]]}          | ${[[14, 16]]}           | ${7}        | ${7}
  ${'ends at a gap before a pause'}          | ${[[4, 12], [20, 20]]} | ${[[14, 19]]}           | ${1}        | ${9}
  ${'continues across overlapping pauses'}   | ${[[9, 10], [19, 19]]} | ${[[11, 15], [13, 18]]} | ${3}        | ${3}
  ${'ignores dates after the tracking date'} | ${[[19, 21]]}          | ${[]}                   | ${2}        | ${2}
`('$behavior', ({runs, pauses, currentDays, bestDays}) => {
  expect(
    calculateStreaks(
      runs.map(createInterval),
      pauses.map(createInterval),
      '2027-05-20',
    ),
  ).toEqual({currentDays, bestDays});
});
