import {fireEvent, screen} from '@testing-library/react-native';
import {RAMADAN_SCENARIOS} from '../../dev/scenarios/ramadan';
import {advanceTime, pickDateTime, pressControl, renderApp} from '../renderApp';

async function openSection(section, scenarioName) {
  const services = await renderApp(RAMADAN_SCENARIOS[scenarioName]);
  await pressControl(section, 'radio');
  return services;
}

async function listPending({fakes}, kind) {
  return (await fakes.notifier.listPending()).filter(
    reminder => reminder.kind === kind,
  );
}

describe('suhoor and iftar reminders', () => {
  it('cover the next Ramadan while the last one is selected', async () => {
    await openSection('Reminders', 'ramadan');

    expect(screen.getByText('Ramadan 1449')).toBeOnTheScreen();
    expect(screen.getByText('Jan 28 to Feb 26, 2028')).toBeOnTheScreen();
  });

  it('list the times of the remaining days', async () => {
    await openSection('Reminders', 'ramadan-reminders');

    const rows = screen.getAllByLabelText(/^Day \d+, .*, Suhoor ends/);
    expect(rows).toHaveLength(23);
    expect(rows[0]).toHaveAccessibleName(/^Day 8, Feb 15, .*Iftar 5:48 PM$/);
  });

  it('accumulate quick presses into an early iftar reminder', async () => {
    const services = await openSection('Reminders', 'ramadan-reminders');
    const increaseButton = screen.getByLabelText('Increase Before Maghrib');

    await fireEvent.press(increaseButton);
    await fireEvent.press(increaseButton);
    await advanceTime();

    expect(screen.getByText('Next: Feb 15, 5:38 PM')).toBeOnTheScreen();
    expect((await listPending(services, 'iftar'))[0]).toMatchObject({
      firesAt: new Date('2027-02-15T17:38:00-05:00'),
      title: expect.stringMatching(/^10 min\w* until iftar$/),
    });
  });

  it('are cancelled when switched off', async () => {
    const services = await openSection('Reminders', 'ramadan-reminders');
    expect(await listPending(services, 'suhoor')).not.toEqual([]);

    await pressControl(/^Suhoor reminder/, 'switch');

    expect(await listPending(services, 'suhoor')).toEqual([]);
  });

  it('stay off while notifications are denied', async () => {
    await openSection('Reminders', 'ramadan-reminders-denied');

    await pressControl(/^Iftar reminder/, 'switch');

    expect(screen.getByRole('switch', {name: /^Iftar/})).not.toBeChecked();
    expect(screen.getByText('Open phone settings')).toBeOnTheScreen();
  });

  it('ask for a location when there is none', async () => {
    await openSection('Reminders', 'ramadan-no-location');

    expect(
      screen.getByText('Set your location to get suhoor and iftar reminders'),
    ).toBeOnTheScreen();
  });
});

describe('reading blocks', () => {
  it('are locked for a free user', async () => {
    await openSection('Quran', 'ramadan-quran-locked');

    expect(screen.getByText('See Premium')).toBeOnTheScreen();
    expect(screen.queryByText('Add a reading block')).toBeNull();
  });

  it('remind at their time on their days', async () => {
    const services = await openSection('Quran', 'ramadan-quran');

    await pressControl('Add a reading block');
    await pickDateTime(/^Start time/, '22:15');
    await pressControl('Every day', 'switch');
    await pressControl('Wednesday', 'checkbox');
    await pressControl('Save');

    const reminders = await listPending(services, 'reading');
    expect(
      reminders.filter(({title}) => title.includes('30 min')),
    ).toMatchObject([{firesAt: new Date('2027-02-17T22:15:00-05:00')}]);
  });

  it('need at least one day', async () => {
    await openSection('Quran', 'ramadan-quran-add');

    await pressControl('Add a reading block');
    await pressControl('Every day', 'switch');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose at least one day.',
    );
  });

  it('cannot share a start', async () => {
    await openSection('Quran', 'ramadan-quran');

    await pressControl(/^4:00 PM/);
    await pickDateTime(/^Start time/, '06:30');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Another block starts/,
    );
  });

  it('can be edited', async () => {
    await openSection('Quran', 'ramadan-quran');

    await pressControl('6:30 AM, Every day, 20 min');
    await pressControl('Increase Duration');
    await pressControl('Save');

    expect(screen.getByLabelText(/^6:30 AM/)).toHaveTextContent(/25 min/);
  });

  it('lose their reminders when deleted', async () => {
    const services = await openSection('Quran', 'ramadan-quran');

    await pressControl(/^6:30 AM/);
    await pressControl('Delete this block');
    await pressControl('Delete');

    expect(await listPending(services, 'reading')).toMatchObject(
      [19, 20, 21].map(day => ({
        firesAt: new Date(`2027-02-${day}T16:00:00-05:00`),
      })),
    );
  });

  it('are copied once from an earlier year, even on a double press', async () => {
    await openSection('Quran', 'ramadan-quran-reuse');
    const reuseButton = screen.getByLabelText('Reuse blocks from 1448');

    await fireEvent.press(reuseButton);
    await fireEvent.press(reuseButton);
    await advanceTime();

    expect(
      screen.getByLabelText('4:00 PM, Fri, Sat, Sun, 45 min'),
    ).toBeOnTheScreen();
    expect(screen.getByText('4 h 35 min of reading a week')).toBeOnTheScreen();
  });
});
