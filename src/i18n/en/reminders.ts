export const reminders = {
  title: 'Reminders',
  adhan: {
    name: 'Adhan',
    description: 'When the prayer begins',
    title: 'Time for {{prayer}}',
    body: '{{prayer}} begins at {{time}}.',
  },
  iqama: {
    name: 'Iqama',
    description: "At your mosque's times",
    title: 'Iqama for {{prayer}}',
    body: 'The congregation begins at {{time}}.',
  },
  checkIn: {
    name: '“Did you pray?” check-in',
    description: 'After {{duration}}, if not logged',
    title: 'Did you pray?',
    body: '{{prayer}} began at {{time}}.',
    question: 'Did you pray {{prayer}}?',
    subtitle: '{{prayer}} · {{time}}',
    yes: 'Yes',
    later: 'Later',
    snoozed: 'Sukun will ask again in {{duration}}',
  },
  suhoor: {
    name: 'Suhoor',
    title: 'Suhoor has ended',
    earlyTitle: 'Suhoor ends in {{duration}}',
    body: 'Fajr begins at {{time}}.',
  },
  iftar: {
    name: 'Iftar',
    title: 'Time for iftar',
    earlyTitle: '{{duration}} until iftar',
    body: 'Maghrib begins at {{time}}.',
  },
  reading: {
    name: 'Quran reading',
    title: 'Quran reading for {{duration}}',
    body: 'Your reading time begins at {{time}}.',
  },
  renewal: {
    name: 'Keeping reminders on',
    title: 'Your reminders',
    body: 'Open Sukun to keep your reminders coming.',
  },
  prayers: {
    title: 'Choose prayers',
    all: 'All',
    custom: 'Custom',
  },
  test: {
    send: 'Send a test reminder',
    sent: 'It will arrive in a few seconds',
    failed: "Couldn't send it, try again",
    title: 'Test reminder',
    body: 'Your reminders will arrive like this.',
  },
  permission: {
    title: 'Notifications are off',
    message: 'To get reminders, allow them for Sukun in your phone settings.',
    required: 'Allow notifications in your phone settings first',
  },
  exactAlarm: {
    title: 'Reminders may arrive late',
    message:
      'Allow “Alarms & reminders” for Sukun, so that they arrive on the minute.',
    action: 'Allow exact timing',
  },
  failure: {
    title: "Couldn't schedule your reminders",
    message: 'Some of them may not arrive.',
  },
  noIqama: {
    title: 'No iqama times yet',
    message: "Iqama reminders start once you add your mosque's times.",
    action: 'Set iqama times',
  },
  noLocation: 'Reminders start once your location is set.',
};
