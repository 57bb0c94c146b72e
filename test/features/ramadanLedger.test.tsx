import {fireEvent, screen} from '@testing-library/react-native';
import {RAMADAN_SCENARIOS} from '../../dev/scenarios/ramadan';
import {
  advanceTime,
  pickDateTime,
  pressControl,
  renderApp,
  restartApp,
} from '../renderApp';

const LEDGER = RAMADAN_SCENARIOS.ramadan;

async function addFast(date) {
  await pressControl('Add a missed fast');
  await pickDateTime(/^Day missed/, date);
  await pressControl('Illness', 'radio');
  await pressControl('Save');
}

it('keeps an added fast and its reason across a restart', async () => {
  const services = await renderApp(LEDGER);

  await addFast('2027-03-01');
  await restartApp(services);
  await pressControl('Ramadan');

  expect(
    screen.getByLabelText('Day 22 · Mar 1, Illness, Edit'),
  ).toBeOnTheScreen();
});

it('records a calendar day once when it is pressed twice quickly', async () => {
  await renderApp(RAMADAN_SCENARIOS['ramadan-empty']);
  const day = screen.getByLabelText('Day 3, Feb 10');

  await fireEvent.press(day);
  await fireEvent.press(day);
  await advanceTime();

  expect(screen.getByText('1 missed · 0 made up')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('records a fast without a location', async () => {
  await renderApp(RAMADAN_SCENARIOS['ramadan-no-location']);

  await pressControl('Day 3, Feb 10');

  expect(screen.getByLabelText('Day 3, Feb 10, To make up')).toBeOnTheScreen();
});

describe('on day 8 of Ramadan', () => {
  beforeEach(async () => {
    await renderApp(RAMADAN_SCENARIOS['ramadan-current']);
    await pressControl('Show Ramadan 1448');
  });

  it.each([
    ['2027-02-11', 'That day is already recorded.'],
    ['2027-02-07', 'Choose a day in this Ramadan, Feb 8 to Mar 9, 2027.'],
    ['2027-02-16', "That day hasn't come yet."],
  ])('rejects the missed date %s with "%s"', async (date, expected) => {
    await addFast(date);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByText('1 missed · 0 made up')).toBeOnTheScreen();
  });

  it('does not record a future calendar day', async () => {
    await pressControl('Day 9, Feb 16');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "That day hasn't come yet.",
    );
    expect(screen.getByText('1 missed · 0 made up')).toBeOnTheScreen();
  });

  it('offers no make-up until the month ends', () => {
    expect(screen.queryByText('Mark made up')).toBeNull();
    expect(
      screen.getByText('You can mark these made up after Ramadan.'),
    ).toBeOnTheScreen();
  });
});

it.each([
  ['2027-02-01', 'Choose a day after the one you missed.'],
  ['2027-05-13', "That day hasn't come yet. Mark it once you have fasted."],
  ['2027-04-05', 'That day already makes up another fast.'],
])('rejects the make-up date %s with "%s"', async (date, expected) => {
  await renderApp(LEDGER);

  await pressControl('Mark made up, Day 11 · Feb 18');
  await pickDateTime(/^Day made up/, date);
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(screen.getByText('3 missed · 1 made up')).toBeOnTheScreen();
});

it('edits the date of a fast and clears its reason', async () => {
  await renderApp(LEDGER);

  await pressControl('Day 11, Feb 18, To make up');
  await pickDateTime(/^Day missed/, '2027-02-25');
  await pressControl('Travel', 'radio');
  await pressControl('Save');

  expect(screen.getByLabelText('Day 18 · Feb 25, Edit')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day 11, Feb 18')).toBeOnTheScreen();
});

it('undoes a make-up', async () => {
  await renderApp(LEDGER);

  await pressControl(/^Day 10 · Feb 17, Made up/);
  await pressControl('Undo make-up');

  expect(screen.getByText('3 missed · 0 made up')).toBeOnTheScreen();
});

it('deletes a fast after confirmation', async () => {
  await renderApp(LEDGER);

  await pressControl('Day 11, Feb 18, To make up');
  await pressControl('Delete this fast');
  await pressControl('Delete');

  expect(screen.getByText('2 missed · 1 made up')).toBeOnTheScreen();
});

it('keeps the form filled when the save fails', async () => {
  const {fakes} = await renderApp(LEDGER);
  fakes.sqlDriver.failurePattern = /^insert/;

  await addFast('2027-03-01');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Day missed, Mar 1, 2027')).toBeOnTheScreen();
});

it('asks before discarding a changed form', async () => {
  await renderApp(LEDGER);

  await pressControl('Add a missed fast');
  await pressControl('Illness', 'radio');
  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a fast that an adjustment left outside the month', () => {
  beforeEach(() => renderApp(RAMADAN_SCENARIOS['ramadan-fast-outside-month']));

  it('is counted and flagged', () => {
    expect(
      screen.getByRole('heading', {name: '1 fast remaining'}),
    ).toBeOnTheScreen();
    expect(
      screen.getByText("Outside the month's dates, still counted"),
    ).toBeOnTheScreen();
  });

  it('can be made up', async () => {
    await pressControl('Mark made up, Feb 8');
    await pressControl('Save');

    expect(screen.getByText('All made up')).toBeOnTheScreen();
  });

  it('returns to the month when the dates are reset', async () => {
    await pressControl('Adjust dates');
    await pressControl('Reset to the estimate');

    expect(screen.getByText('Estimated')).toBeOnTheScreen();
    expect(screen.getByLabelText('Day 1 · Feb 8, Edit')).toBeOnTheScreen();
  });
});
