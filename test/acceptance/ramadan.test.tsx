import {screen} from '@testing-library/react-native';
import {RAMADAN_SCENARIOS} from '../../dev/scenarios/ramadan';
import {seedOnboardedUser} from '../../dev/scenarios/seeds';
import {getLocalDate} from '../../src/model/calendar/timeZone';
import {pickDateTime, pressControl, renderApp} from '../renderApp';

const EMPTY_LEDGER = RAMADAN_SCENARIOS['ramadan-empty'];

describe('acceptance check 7: Ramadan default', () => {
  it('selects the Ramadan of two months ago, with dated days marked estimated', async () => {
    await renderApp({
      now: '2027-05-09T12:00:00-04:00',
      prepare: seedOnboardedUser,
    });

    await pressControl('Ramadan');

    expect(screen.getByText('1448 · 2027')).toBeOnTheScreen();
    expect(screen.getByText('Estimated')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', {name: /^Day \d+,/})).toHaveLength(30);
    expect(screen.getByLabelText('Day 1, Feb 8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Day 30, Mar 9')).toBeOnTheScreen();
  });
});

describe('acceptance check 8: adjusting dates', () => {
  async function shiftStartByOneDay() {
    await pressControl('Adjust dates');
    await pressControl('Increase First day');
    await pressControl('Save');
  }

  async function listIftarDates({fakes}) {
    return (await fakes.notifier.listPending())
      .filter(({kind}) => kind === 'iftar')
      .map(({firesAt}) => getLocalDate(firesAt, 'America/Toronto'));
  }

  it('moves the calendar and renumbers the missed fasts', async () => {
    await renderApp(RAMADAN_SCENARIOS.ramadan);
    expect(screen.getByText('Day 11 · Feb 18')).toBeOnTheScreen();

    await shiftStartByOneDay();

    expect(screen.getByText('Feb 9 to Mar 10')).toBeOnTheScreen();
    expect(screen.getByText('Adjusted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Day 1, Feb 9')).toBeOnTheScreen();
    expect(screen.getByText('Day 10 · Feb 18')).toBeOnTheScreen();
  });

  it.each([
    {
      position: 'first',
      index: 0,
      today: '2027-02-06',
      estimated: '2027-02-08',
      expected: '2027-02-09',
    },
    {
      position: 'last',
      index: -1,
      today: '2027-03-07',
      estimated: '2027-03-09',
      expected: '2027-03-10',
    },
  ])(
    'moves the $position iftar reminder to $expected',
    async ({index, today, estimated, expected}) => {
      const services = await renderApp({
        ...EMPTY_LEDGER,
        now: `${today}T12:00:00-05:00`,
      });
      await pressControl('Reminders', 'radio');
      await pressControl(/^Iftar reminder/, 'switch');
      expect((await listIftarDates(services)).at(index)).toBe(estimated);

      await pressControl('Fasts', 'radio');
      await pressControl('Show Ramadan 1448');
      await shiftStartByOneDay();

      expect((await listIftarDates(services)).at(index)).toBe(expected);
    },
  );
});

describe('acceptance check 9: make-up accounting', () => {
  beforeEach(async () => {
    await renderApp(EMPTY_LEDGER);
    await pressControl('Day 10, Feb 17');
    await pressControl('Day 11, Feb 18');
    await pressControl('Day 12, Feb 19');
    await pressControl('Mark made up, Day 10 · Feb 17');
  });

  it('leaves 2 remaining when 1 of 3 is made up', async () => {
    await pressControl('Save');

    expect(
      screen.getByRole('heading', {name: '2 fasts remaining'}),
    ).toBeOnTheScreen();
    expect(screen.getByText('Made up on May 12, 2027')).toBeOnTheScreen();
  });

  it('rejects a make-up date inside the same Ramadan', async () => {
    await pickDateTime(/^Day made up/, '2027-03-01');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "A fast can't be made up during Ramadan.",
    );
    expect(screen.getByText('3 missed · 0 made up')).toBeOnTheScreen();
  });
});
