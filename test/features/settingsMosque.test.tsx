import {fireEvent, screen} from '@testing-library/react-native';
import {seedOnboardedUser} from '../../dev/scenarios/seeds';
import {loadConfiguration} from '../../src/services/settings/loadConfiguration';
import {saveSettings} from '../../src/services/settings/saveSettings';
import {enterText, pickDateTime, pressControl, renderApp} from '../renderApp';

const LABELS = ['Fajr', 'Dhuhr', 'Asr', 'Maghrib', 'Isha'];
/** ISNA in Toronto on 2027-05-12, with Maghrib two minutes later. */
const START_TIMES = ['420', '1.15', '٥:١٣', '20:35', '10:09 pm'];
const OLD_SETTINGS = {
  method: 'Custom',
  madhab: 'Hanafi',
  fajrAngle: 19,
  ishaAngle: 12,
  highLatitudeRule: 'middleOfNight',
  adjustments: {fajr: 0, dhuhr: 9, asr: 0, maghrib: 0, isha: 0},
};
let services;

async function submitTimes(texts) {
  for (const [index, label] of LABELS.entries()) {
    await enterText(label, texts[index]);
  }
  await pressControl('Find my settings');
}

beforeEach(async () => {
  services = await renderApp({
    prepare: async fakeServices => {
      await seedOnboardedUser(fakeServices);
      await saveSettings(fakeServices, OLD_SETTINGS);
    },
    routes: [{name: 'MatchMosque'}],
  });
});

it('shows how a time was read when its field loses focus', async () => {
  await enterText('Asr', '512');
  await fireEvent(screen.getByLabelText('Asr'), 'blur');

  expect(screen.getByLabelText('Asr')).toHaveDisplayValue('5:12 PM');
});

it('shows before and after without saving', async () => {
  await submitTimes(START_TIMES);

  expect(
    screen.getByLabelText('Dhuhr, before 1:24 PM, after 1:15 PM'),
  ).toBeOnTheScreen();
  expect((await loadConfiguration(services)).settings).toMatchObject(
    OLD_SETTINGS,
  );
});

it('replaces the angles, the rule and the adjustments on confirmation', async () => {
  await submitTimes(START_TIMES);

  await pressControl('Use these settings');

  expect((await loadConfiguration(services)).settings).toMatchObject({
    method: 'ISNA',
    madhab: 'Shafi',
    fajrAngle: null,
    ishaAngle: null,
    highLatitudeRule: null,
    adjustments: {fajr: 0, dhuhr: 0, asr: 0, maghrib: 2, isha: 0},
  });
});

it('saves a fixed Isha interval when the user confirms one', async () => {
  await pickDateTime(/^Timetable date/, '2027-02-12');
  await submitTimes(['603', '1233', '320', '544', '704']);

  await pressControl(/^Isha is always 80 min/, 'switch');
  await pressControl('Use these settings');

  expect((await loadConfiguration(services)).settings.method).toBe(
    'ISNAFixedIsha',
  );
});

it('closes after confirmation', async () => {
  await submitTimes(START_TIMES);

  await pressControl('Use these settings');

  expect(screen.getByLabelText(/^Maghrib, .*8:35 PM$/)).toBeOnTheScreen();
  expect(screen.queryByText('Match my mosque')).toBeNull();
});

it('fits the times of another date', async () => {
  await pickDateTime(/^Timetable date/, '2027-01-08');

  await submitTimes(['6:25', '12:25', '2:40', '4:58', '6:24']);

  expect(screen.getByLabelText(/^Method, .* after ISNA$/)).toBeOnTheScreen();
});

it.each([
  ['an empty time', '', 'Enter a time like 8:33.'],
  ['an invalid time', '8:75', 'Enter a time like 8:33.'],
  [
    'a time out of order',
    '4:30',
    'Must follow the previous prayer. Usually 8:33.',
  ],
])('explains %s at its field', async (_name, maghrib, message) => {
  await submitTimes(START_TIMES.with(3, maghrib));

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('accepts corrected times after it has explained iqama times', async () => {
  await submitTimes(['500', '145', '545', '838', '1030']);
  expect(screen.getByText(/^They may be iqama/)).toBeOnTheScreen();
  await pressControl('Check the times');

  await submitTimes(START_TIMES);

  expect(screen.getByText('We found a match')).toBeOnTheScreen();
});

it('clears an order error when the other prayer is corrected', async () => {
  await submitTimes(START_TIMES.with(2, '9:13'));

  await enterText('Asr', '5:13');
  await pressControl('Find my settings');

  expect(screen.getByText('We found a match')).toBeOnTheScreen();
});

it.each([
  ['Keep editing', 1],
  ['Discard', 0],
])(
  'asks before typed times are lost, and obeys "%s"',
  async (answer, fieldCount) => {
    await enterText('Fajr', '420');

    await pressControl('Back');
    await pressControl(answer);

    expect(screen.queryAllByDisplayValue('420')).toHaveLength(fieldCount);
  },
);
