import {LONDON_TO_DUBAI} from '../../../dev/scenarios/travelSamples';
import {createFlight, getCabinDirection, isFlightCurrent} from './flightPlan';

it.each([
  ['2027-05-14', '2027-05-14T13:00:00.000Z'],
  ['2027-12-14', '2027-12-14T14:00:00.000Z'],
])("reads 14:00 on %s in the origin's zone", (departureDate, expected) => {
  const {departsAt} = createFlight({...LONDON_TO_DUBAI, departureDate});

  expect(departsAt.toISOString()).toBe(expected);
});

it.each([
  ['09:59', false],
  ['10:00', true],
  ['20:00', true],
  ['20:01', false],
])('at %s UTC, a 13:00 to 20:00 flight is current: %s', (time, expected) => {
  const now = new Date(`2027-05-14T${time}Z`);

  expect(isFlightCurrent(createFlight(LONDON_TO_DUBAI), now)).toBe(expected);
});

it.each([
  [-10, 'ahead'],
  [22, 'ahead'],
  [23, 'aheadRight'],
  [90, 'right'],
  [135, 'behindRight'],
  [179, 'behind'],
  [-180, 'behind'],
  [-135, 'behindLeft'],
  [-90, 'left'],
  [-45, 'aheadLeft'],
])('names %d° from the nose "%s"', (relativeAngle, expected) => {
  expect(getCabinDirection(relativeAngle)).toBe(expected);
});
