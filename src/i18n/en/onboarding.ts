export const onboarding = {
  progress: 'Step {{step}} of {{total}}',
  locationTitle: 'Where do you pray?',
  locationMessage:
    'Prayer times are worked out on your phone from your location.',
  skipLocation: 'Set it later',
  privacy: 'No account. Your records stay on this phone.',
  calculationTitle: 'Do these times look right?',
  calculationMessage: 'Mosques differ a little. You can change this any time.',
  confirmCalculation: 'Confirm',
  remindersTitle: 'A gentle reminder?',
  remindersMessage: 'Sukun can tell you when it is time to pray.',
  adhanTitle: 'At each prayer',
  adhanMessage: 'One reminder when its time begins',
  checkInTitle: '“Did you pray?”',
  checkInMessage: 'Log a prayer without opening the app',
  allowReminders: 'Allow reminders',
};
