export const qibla = {
  title: 'Qibla',
  noLocation: 'Set your location to find the Qibla',
  searching: 'Finding north',
  searchingDetail: 'Move your phone a little',
  turnRight: 'Turn right {{angle}}',
  turnLeft: 'Turn left {{angle}}',
  aligned: 'Facing the Qibla',
  heading: 'You are facing {{angle}}',
  needle: 'Heading needle',
  marker: 'Qibla marker',
  bearing: 'Qibla bearing',
  degrees_one: '{{count}}°',
  degrees_other: '{{count}}°',
  bearingValue: '{{angle}} {{point}}',
  distance: 'To the Kaaba',
  hint: {
    title: 'Hold your phone flat',
    message:
      'Turn slowly until the needle points to the Kaaba marker on the rim.',
  },
  calibration: {
    title: 'Your compass needs calibration',
    message: 'Move your phone in a figure eight, away from metal and magnets.',
  },
  unavailable: {
    title: 'Compass unavailable',
    message:
      "This phone can't sense direction. On a handheld compass, the Qibla is at {{angle}}.",
    reference: 'Clockwise from true north',
  },
  locate: 'Use my current position',
  locateAgain: 'Update my position',
  fromSaved:
    'From your saved location. So close to Makkah, the direction changes across town.',
  fromDevice:
    'From your current position. So close to the Kaaba, keep precise location on.',
  inMakkah: {
    title: 'Where in Makkah are you?',
    message:
      'Here the Qibla changes from street to street, so it needs your exact position.',
    useSaved: 'Use my saved location',
  },
  atKaaba: {
    title: 'Your phone places you at the Kaaba',
    message:
      'That is too close for a compass, so face the Kaaba itself. If you are elsewhere, turn on precise location and try again.',
  },
  fixFailure: {
    denied: 'Allow it in your phone settings, with precise location on.',
    unavailable: 'Turn on location services and try again.',
    timeout: 'Try again near a window.',
  },
  cardinals: {n: 'N', e: 'E', s: 'S', w: 'W'},
  points: {
    n: 'north',
    ne: 'northeast',
    e: 'east',
    se: 'southeast',
    s: 'south',
    sw: 'southwest',
    w: 'west',
    nw: 'northwest',
  },
};
