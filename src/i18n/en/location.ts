export const location = {
  useDevice: 'Use my location',
  locating: 'Finding your location',
  or: 'or',
  near: 'Near {{name}}',
  failure: {
    denied: {
      title: 'Location access is off',
      message: 'Allow it in your phone settings, or search for your city.',
    },
    unavailable: {
      title: "Your location isn't available",
      message: 'Turn on location services, or search for your city.',
    },
    timeout: {
      title: 'Finding your location took too long',
      message: 'Try again near a window, or search for your city.',
    },
  },
  searchCity: 'Search for a city',
  searchProblem: {
    noMatch: 'No place found. Check the spelling or try a larger city nearby.',
    unreachable: "Couldn't reach the search. Large cities are still listed.",
    tooLong: 'That name is too long. Use up to {{maximum}} characters.',
  },
  enterCoordinates: 'Enter coordinates',
  useCoordinates: 'Use these coordinates',
  latitude: {
    label: 'Latitude',
    example: '43.65 or 43.65 N',
    error: 'Enter a latitude from -90 to 90.',
  },
  longitude: {
    label: 'Longitude',
    example: '-79.38 or 79.38 W',
    error: 'Enter a longitude from -180 to 180.',
  },
};
