export const about = {
  title: 'About Sukun',
  version: 'Version {{version}}',
  tagline: 'Sukun means stillness. No account, no ads, no analytics.',
  creditsTitle: 'Data and credits',
  credits: {
    calculation: {
      title: 'Astronomy',
      source: 'Adhan by Batoul Apps, MIT licence',
    },
    cities: {title: 'Cities', source: 'GeoNames, CC BY 4.0'},
    countries: {
      title: 'Country names',
      source: 'Unicode CLDR, Unicode licence',
    },
    airports: {title: 'Airports', source: 'airportsdata, MIT licence'},
    mosques: {title: 'Mosques', source: '© OpenStreetMap contributors, ODbL'},
    timeZones: {title: 'Time zones', source: 'IANA time zone database'},
    declination: {
      title: 'True north',
      source: 'World Magnetic Model, NOAA and BGS',
    },
    fonts: {
      title: 'Typefaces',
      source: 'Sora and IBM Plex Sans Arabic, SIL Open Font License',
    },
    icons: {title: 'Icons', source: 'Lucide, ISC licence'},
  },
  privacy: {
    title: 'Privacy',
    headline: 'Your records stay on this phone',
    summary:
      'Logs, fasts, the places you have set and your choice of apps never leave it, and are kept out of cloud backups.',
    callsTitle: 'When Sukun uses the network',
    callsFootnote:
      "Sukun's server stores no search, location or receipt, and keeps them out of its logs. It sees your IP address, and uses it only to limit repeated requests.",
    calls: {
      search: {
        title: 'City and airport search',
        body: "Sends the text you type to Sukun's server. “Use my location” sends it nothing.",
      },
      mosques: {
        title: 'Nearby mosques',
        body: "Sends coordinates, rounded to about 1 km, to Sukun's server.",
      },
      subscription: {
        title: 'Subscription check',
        body: "Sends your store receipt and whether you use iOS or Android to Sukun's server, which asks Apple or Google if it is valid. Only after you subscribe.",
      },
      store: {
        title: 'App Store or Google Play',
        body: "Your phone's store supplies prices, takes payment and lists your purchases, under its own privacy policy.",
      },
      map: {
        title: 'Google map',
        body: "Loads only on a mosque's page. Google receives the area shown, your IP address, device identifiers, and crash and usage data about the map.",
      },
      directions: {
        title: 'Directions and “Search in maps”',
        body: 'Opens your maps app with the place you chose.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    sections: {
      guidance: {
        title: 'Times are calculated',
        body: 'Prayer times, Ramadan dates, the Qibla and travel results can differ from your mosque or local authority. Where they differ, follow local guidance.',
      },
      free: {
        title: 'What is free',
        body: 'Prayer times, logging, streaks, the Qibla, fasts and reminders. Premium adds Prayer Focus, Travel, Quran reading blocks and insights.',
      },
      renewal: {
        title: 'Payment and renewal',
        body: 'Your store account is charged when you confirm. The subscription renews each month or year unless you cancel at least 24 hours before the period ends.',
      },
      cancellation: {
        title: 'Cancelling and refunds',
        body: 'Cancel in your App Store or Google Play account. Premium lasts until the paid period ends, and your records stay. Refunds follow the rules of your store.',
      },
      device: {
        title: 'Your phone',
        body: 'Reminders and Prayer Focus depend on its permissions and battery settings. Records exist only on it, so we cannot recover them. Export them to keep a copy.',
      },
    },
  },
};
