import {Qibla} from 'adhan';
import {
  CHATHAM,
  LONDON,
  SYD,
  TORONTO,
  USHUAIA,
} from '../../../test/schedule/locations';
import {calculateKaabaDistanceKm, calculateQiblaBearing} from './bearing';

it('points to 54.6° from Toronto', () => {
  expect(calculateQiblaBearing(TORONTO)).toBeCloseTo(54.6, 1);
});

it.each([LONDON, SYD, CHATHAM, USHUAIA])(
  'agrees with adhan in $timeZone',
  location => {
    expect(calculateQiblaBearing(location)).toBeCloseTo(Qibla(location));
  },
);

it('measures 4,794 km from London', () => {
  expect(calculateKaabaDistanceKm(LONDON)).toBeCloseTo(4794, -1);
});
