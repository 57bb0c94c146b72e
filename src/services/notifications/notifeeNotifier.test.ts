// Runs Notifee's own JavaScript, validators included, over a stand-in for its native module.
import {FakeFlagStore} from '../../../test/fakes/FakeFlagStore';

const EVENT_NAME = 'app.notifee.notification-event';
const CHECK_IN = {date: '2027-05-12', prayer: 'asr', canSnooze: true};
const ADHAN_REMINDER = {
  id: 'a',
  kind: 'adhan',
  title: 'Time for Asr',
  body: 'First line\nSecond line',
  language: 'en',
  checkIn: null,
  firesAt: new Date('2100-01-01T00:00:00Z'),
  isExact: true,
  fingerprint: 'v1',
};
const CHECK_IN_REMINDER = {
  ...ADHAN_REMINDER,
  kind: 'checkIn',
  checkIn: CHECK_IN,
};

/** Loads the modules anew, as in a new process. `triggers` are Notifee's stored triggers. */
function startProcess(platform, triggers = []) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  const settings = {authorizationStatus: 1, android: {alarm: 1}};
  const headlessTasks = {};
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
    createChannels: jest.fn(),
    setNotificationCategories: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    createTriggerNotification: async (notification, trigger) =>
      triggers.push({id: notification.id, notification, trigger}),
    getTriggerNotifications: async () => triggers,
    getTriggerNotificationIds: async () => triggers.map(({id}) => id),
    getDisplayedNotifications: async () => triggers,
    getNotificationSettings: async () => settings,
    requestPermission: async () => settings,
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => {
      headlessTasks[name] = getTask;
    });
  const {createNotifeeNotifier} = require('./notifeeNotifier');

  function emitEvent(appState, event) {
    if (appState === 'foreground') {
      DeviceEventEmitter.emit(EVENT_NAME, event);
    } else if (platform === 'ios') {
      DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
    } else {
      headlessTasks[EVENT_NAME]()(event);
    }
  }

  const notifier = createNotifeeNotifier(new FakeFlagStore());
  return {notifier, nativeModule, settings, triggers, emitEvent};
}

describe('on Android', () => {
  // The numbers are those that Notifee's TimestampTriggerModel.java reads.
  it.each([
    ['an alarm clock for an adhan', {}, 4],
    ['an alarm clock for an iqama', {kind: 'iqama'}, 4],
    ['an exact allow-while-idle alarm for a check-in', {kind: 'checkIn'}, 3],
    ['an inexact allow-while-idle alarm without access', {isExact: false}, 1],
  ])('sets %s', async (_name, fields, type) => {
    const {notifier, triggers} = startProcess('android');

    await notifier.schedule({...ADHAN_REMINDER, ...fields});

    expect(triggers[0].trigger).toMatchObject({
      timestamp: 4102444800000,
      alarmManager: {type},
    });
  });

  it('posts with the app icon on an audible channel of its kind', async () => {
    const {notifier, nativeModule, triggers} = startProcess('android');

    await notifier.schedule(ADHAN_REMINDER);

    expect(nativeModule.createChannels.mock.lastCall[0]).toContainEqual(
      expect.objectContaining({
        id: 'adhan-v1',
        name: 'Adhan',
        sound: 'default',
      }),
    );
    expect(triggers[0].notification.android).toMatchObject({
      channelId: 'adhan-v1',
      smallIcon: 'ic_notification',
      asForegroundService: false,
      pressAction: {launchActivity: 'default'},
      style: {text: 'First line<br>Second line'},
    });
  });

  it.each([
    ['adhan', 86_400_000],
    ['checkIn', 86_400_000],
    ['renewal', undefined],
  ])(
    'sets the display timeout of kind %s to %s',
    async (kind, expectedTimeoutMs) => {
      const {notifier, triggers} = startProcess('android');

      await notifier.schedule({...ADHAN_REMINDER, kind});

      expect(triggers[0].notification.android.timeoutAfter).toBe(
        expectedTimeoutMs,
      );
    },
  );

  it.each([
    [true, [{id: 'yes'}, {id: 'later'}]],
    [false, [{id: 'yes'}]],
  ])(
    'has buttons that open no activity when canSnooze is %s',
    async (canSnooze, expectedActions) => {
      const {notifier, triggers} = startProcess('android');

      await notifier.schedule({
        ...CHECK_IN_REMINDER,
        checkIn: {...CHECK_IN, canSnooze},
      });

      const {actions} = triggers[0].notification.android;
      expect(actions.map(({pressAction}) => pressAction)).toEqual(
        expectedActions,
      );
    },
  );

  it('reports a denial only after a request', async () => {
    const {notifier, settings} = startProcess('android');
    settings.authorizationStatus = 0;

    expect(await notifier.getPermission()).toBe('notDetermined');
    expect(await notifier.requestPermission()).toBe('denied');
  });

  it('reports missing exact-alarm access', async () => {
    const {notifier, settings} = startProcess('android');
    settings.android.alarm = 0;

    expect(await notifier.hasExactAlarmAccess()).toBe(false);
  });

  it.each([
    ['dismiss', 1],
    ['cancel', 2],
  ])('limits %s to notification type %i', async (method, expectedType) => {
    const {notifier, nativeModule} = startProcess('android');

    await notifier[method](['a']);

    const [ids, type] =
      nativeModule.cancelAllNotificationsWithIds.mock.lastCall;
    expect([ids, type]).toEqual([['a'], expectedType]);
  });

  it('tells a displayed check-in from the notification of the shield service', async () => {
    const {notifier} = startProcess('android', [{id: '1', notification: {}}]);
    await notifier.schedule(CHECK_IN_REMINDER);

    expect(await notifier.listDisplayed()).toEqual([
      {id: '1', checkIn: null},
      {id: 'a', checkIn: CHECK_IN},
    ]);
  });
});

describe('on iOS', () => {
  it('makes an adhan audible and time-sensitive', async () => {
    const {notifier, triggers} = startProcess('ios');

    await notifier.schedule(ADHAN_REMINDER);

    expect(triggers[0].notification.ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
    });
  });

  it('registers the buttons again when the language changes', async () => {
    const {notifier, nativeModule, triggers} = startProcess('ios');
    await notifier.schedule(CHECK_IN_REMINDER);

    await notifier.schedule({...CHECK_IN_REMINDER, language: 'ar'});

    expect(triggers[1].notification.ios.categoryId).toBe('checkIn');
    expect(
      nativeModule.setNotificationCategories.mock.lastCall[0],
    ).toMatchObject([
      {id: 'checkIn', actions: [{title: 'نعم'}, {title: 'لاحقًا'}]},
      {id: 'snoozedCheckIn', actions: [{title: 'نعم'}]},
    ]);
  });

  it.each([
    [-1, 'notDetermined'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])(
    'maps authorization status %i to %s',
    async (status, expectedPermission) => {
      const {notifier, settings} = startProcess('ios');
      settings.authorizationStatus = status;

      expect(await notifier.getPermission()).toBe(expectedPermission);
    },
  );
});

it.each([
  ['ios', 'v1'],
  ['android', null],
])(
  'on %s lists the fingerprint as %s in a later process',
  async (platform, fingerprint) => {
    const {notifier, triggers} = startProcess(platform);
    await notifier.schedule(ADHAN_REMINDER);
    expect(await notifier.listPending()).toEqual([
      {id: 'a', fingerprint: 'v1'},
    ]);

    const laterProcess = startProcess(platform, triggers);

    expect(await laterProcess.notifier.listPending()).toEqual([
      {id: 'a', fingerprint},
    ]);
  },
);

it.each([
  ['android', 'foreground'],
  ['android', 'background'],
  ['ios', 'foreground'],
  ['ios', 'background'],
])(
  'on %s passes only button presses to the handler in the %s',
  async (platform, appState) => {
    const {notifier, triggers, emitEvent} = startProcess(platform);
    const {EventType} = require('@notifee/react-native');
    const handler = jest.fn();
    notifier.setCheckInHandler(handler);
    await notifier.schedule(CHECK_IN_REMINDER);
    const [{notification}] = triggers;

    emitEvent(appState, {type: EventType.DELIVERED, detail: {notification}});
    emitEvent(appState, {
      type: EventType.ACTION_PRESS,
      detail: {notification, pressAction: {id: 'yes'}},
    });

    expect(handler.mock.calls).toEqual([
      [{action: 'yes', checkIn: CHECK_IN, language: 'en'}],
    ]);
  },
);
