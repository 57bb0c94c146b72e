import {
  getMethodChanges,
  getRuleChanges,
  listRuleOptions,
} from './methodChoice';

it.each([
  ['MWL', ['seventhOfNight', 'twilightAngle', 'middleOfNight']],
  ['Russia', ['twilightAngle', 'seventhOfNight', 'middleOfNight']],
  [
    'London',
    ['methodRule', 'seventhOfNight', 'twilightAngle', 'middleOfNight'],
  ],
])('lists the default rule of %s first', (method, options) => {
  expect(listRuleOptions(method)).toEqual(options);
});

it("keeps the user's rule for a method without its own", () => {
  expect(getMethodChanges('MWL')).toEqual({method: 'MWL'});
});

it("drops the user's rule for a method with its own", () => {
  expect(getMethodChanges('London')).toEqual({
    method: 'London',
    highLatitudeRule: null,
  });
});

it.each([
  ['MWL', 'seventhOfNight', null],
  ['London', 'methodRule', null],
  ['London', 'seventhOfNight', 'seventhOfNight'],
])('stores for %s the option %s as %s', (method, option, highLatitudeRule) => {
  expect(getRuleChanges(method, option)).toEqual({highLatitudeRule});
});
