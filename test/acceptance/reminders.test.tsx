import {act, screen} from '@testing-library/react-native';
import {seedReminders} from '../../dev/scenarios/reminders';
import {registerNotificationHandlers} from '../../src/services/notifications/registerNotificationHandlers';
import {renderApp, resumeApp, setAppState} from '../renderApp';

describe('acceptance check 12: check-in', () => {
  it('asks 30 minutes after Asr starts, and Yes logs Asr', async () => {
    const services = await renderApp({
      now: '2027-05-12T17:15:00-04:00',
      prepare: seedReminders,
    });
    const {notifier} = services.fakes;
    registerNotificationHandlers(services);
    await setAppState('background');

    jest.setSystemTime(new Date('2027-05-12T17:42:59-04:00'));
    expect(await notifier.listDisplayed()).toEqual([]);
    jest.setSystemTime(new Date('2027-05-12T17:43:00-04:00'));
    const [checkIn] = await notifier.listDisplayed();
    expect(checkIn).toMatchObject({
      title: 'Did you pray?',
      body: 'Asr began at 5:13 PM.',
    });

    await act(() => notifier.pressAction(checkIn, 'yes'));
    await resumeApp();

    expect(
      screen.getByRole('button', {name: /^Asr, Prayed/}),
    ).toBeOnTheScreen();
  });
});
