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
  nearKaaba:
    'This close to the Kaaba, the direction depends on your exact location.',
  atKaaba: {
    title: 'You are at the Kaaba',
    message:
      'Your location is too close for a compass, so face the Kaaba itself. If you are elsewhere in Makkah, set your exact location.',
    action: 'Update location',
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
