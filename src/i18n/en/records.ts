export const records = {
  title: 'Your records',
  footnote:
    'Records stay out of cloud backups. Export them before you change phones, and keep the file private.',
  export: 'Export records',
  exported: 'Records exported',
  import: 'Import records',
  imported: 'Records imported',
  exportedOn: 'Exported on {{date}}',
  willAdd: 'This will add',
  keepsLocal: 'Records already on this phone stay as they are.',
  nothingNew: 'Every record in this file is already on this phone.',
  kinds: {
    prayerLogs: 'Prayer logs',
    missedFasts: 'Missed fasts',
    trackingPauses: 'Pauses',
    ramadanPeriods: 'Adjusted Ramadans',
    readingBlocks: 'Reading blocks',
  },
  makeUpConflicts: 'Make-up dates already in use: {{total}}',
  makeUpConflictsMessage:
    'One day makes up one fast, so those fasts are added as still remaining.',
  replaceSettings: "Use the file's settings",
  replaceSettingsMessage:
    'Replaces location, method, iqama times, reminders, Focus schedule, appearance and language',
  confirmImport: 'Import',
  problems: {
    unreadable: {
      title: "Couldn't read this file",
      message: 'Save it to your phone and try again. Nothing was changed.',
    },
    oversized: {
      title: 'This file is too large',
      message: 'An export can be up to {{maximum}} MB. Nothing was changed.',
    },
    unrelated: {
      title: "This isn't a Sukun export",
      message: 'Choose a file made with Export records. Nothing was changed.',
    },
    newerVersion: {
      title: 'This file is from a newer Sukun',
      message: 'Update the app, then import it again. Nothing was changed.',
    },
    damaged: {
      title: 'This file is damaged',
      message:
        'It is incomplete. Export it again from your other phone. Nothing was changed.',
    },
  },
  invalidField:
    'One of its entries is missing or wrong. Export it again from your other phone. Nothing was changed.\n\nEntry: {{path}}',
  deleteAll: 'Delete all data',
  deleteTitle: 'Delete all data?',
  deleteMessage:
    "This erases your logs, fasts and settings, and stops reminders and Prayer Focus. It can't be undone, and it doesn't cancel a subscription.",
  confirmDelete: 'Delete everything',
};
