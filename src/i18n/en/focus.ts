export const focus = {
  title: 'Prayer Focus',
  chip: 'Prayer Focus · {{status}}',
  status: {off: 'Off', scheduled: 'Scheduled', active: 'Active'},
  premium: 'Premium',
  timeRange: '{{start}} to {{end}}',
  nextToday: 'Next: {{prayer}}, {{range}}',
  nextTomorrow: 'Next: {{prayer}} tomorrow, {{range}}',
  nextOnDate: 'Next: {{prayer}} on {{date}}, {{range}}',
  activeUntil: '{{prayer}}, until {{time}}',
  timeLeft: 'Time left',
  endNow: 'End now',
  offReasons: {
    locked: 'Prayer Focus is part of Premium',
    noLocation: 'Set your location to use Prayer Focus',
    unsupported: "Prayer Focus isn't available on this phone",
    failure: 'Needs another try',
    accessDenied: 'Needs access',
    disabled: 'Turn on to quiet your apps',
    accessNeeded: 'Needs access',
    noApps: 'No apps chosen',
    selectionRevoked: 'Apps need confirming',
    noPrayers: 'No prayers chosen',
    noDays: 'No days chosen',
    zeroLength: 'The quiet window is 0 min',
    paused: 'Tracking is paused',
    subscriptionUnconfirmed: 'Needs a connection',
  },
  timeline: {
    label: "Today's quiet windows: {{windows}}",
    window: '{{prayer}} {{range}}',
    midnight: '12 AM',
    noon: 'Noon',
  },
  apps: {
    title: 'Apps to quiet',
    chosen: '{{total}} chosen',
    chooseAgain: 'Choose again',
    choose: 'Choose apps',
    search: 'Search apps',
    noResults: 'No apps match',
    failed: "Couldn't open the list of apps, try again",
  },
  prayers: {title: 'Prayers', empty: 'Choose at least one prayer.'},
  days: {title: 'Days', empty: 'Choose at least one day.'},
  margins: {
    title: 'Quiet window',
    beforeMin: 'Before prayer',
    afterMin: 'After prayer',
    empty: 'A window of 0 minutes quiets nothing. Add time before or after.',
  },
  footnote:
    'Phone calls always come through.\nYour choice of apps stays on this phone.',
  lockedMessage: 'You choose the apps, the prayers and the days.',
  lapsedMessage:
    'It is off for now. Your apps, prayers and days are saved for when you return.',
  unsupportedMessage: {
    ios: 'It needs iOS 16 or later. Everything else in Sukun works as usual.',
    android:
      "This edition of Android doesn't let one app cover another. Everything else in Sukun works as usual.",
  },
  intro: {
    title: 'Quiet time for each prayer',
    message:
      "The apps you choose won't open for a few minutes around each prayer. Then they come back by themselves.",
    choiceTitle: 'You decide',
    choiceMessage: 'Pick the apps, prayers and days. End a window any time.',
    callsTitle: 'You stay reachable',
    callsMessage: 'Phone calls always come through.',
    privacyTitle: 'It stays private',
    privacyMessage: {
      ios: 'Your iPhone does the quieting. Sukun never sees which apps you choose or use.',
      android:
        'Sukun reads your list of apps and which one is open. Neither leaves this phone.',
    },
  },
  access: {
    promptNotice: 'Next, your iPhone asks for Screen Time access.',
    checklistTitle: 'Permissions: {{granted}} of {{total}} allowed',
    checklistHint:
      'Each opens a page in phone settings. Switch Sukun on there, then come back.',
    allowed: 'Allowed',
    askAgain: 'Ask again',
    promptFailed:
      "Couldn't get access. Your iPhone needs a connection, a passcode and an iCloud account.",
    settingsFailed:
      "Couldn't open that page. Search for “{{name}}” in phone settings.",
  },
  grants: {
    screenTime: {title: 'Screen Time', purpose: 'To quiet the apps you choose'},
    usageAccess: {
      title: 'Usage access',
      purpose: 'To notice a chosen app opening',
    },
    overlay: {
      title: 'Display over other apps',
      purpose: 'To cover it with a calm screen',
    },
    exactAlarm: {
      title: 'Alarms & reminders',
      purpose: 'To start each window on time',
    },
  },
  notices: {
    accessDenied: {
      ios: {
        title: 'Screen Time access is off',
        message:
          'To turn it back on, have your iPhone ask again, or switch on Sukun under Screen Time in Settings.',
      },
      android: {
        title: 'A permission is off',
        message:
          'Prayer Focus needs every permission below. Your choices are saved.',
      },
    },
    accessNeeded: {
      title: 'Allow access to begin',
      message: 'Your phone has to let Sukun quiet other apps.',
    },
    noApps: {
      title: 'Choose the apps to quiet',
      message: 'Prayer Focus starts once you choose at least one.',
    },
    selectionRevoked: {
      title: 'Confirm your apps',
      message:
        'Your iPhone forgets the chosen apps when Screen Time access is turned off. Your prayers, days and times are saved.',
    },
    failure: {
      title: "Couldn't update Prayer Focus",
      message:
        "Your phone didn't accept the schedule. Your choices are saved. If it keeps happening, restart the phone.",
    },
    paused: {
      title: 'No quiet windows on paused days',
      message: 'Prayer Focus comes back when tracking resumes.',
      action: 'Manage pause',
    },
    subscriptionUnconfirmed: {
      title: "Couldn't confirm your subscription",
      message:
        'Open Sukun with a connection before the next window, and Prayer Focus carries on.',
      action: 'View subscription',
    },
  },
  offer: {
    title: '{{prayer}} is logged',
    message: 'Apps stay quiet until {{time}}.\nEnd this window now?',
    keep: 'Keep apps quiet',
  },
  shield: {
    title: 'Quiet time for {{prayers}}',
    message: 'This app is back at {{time}}.',
  },
};
