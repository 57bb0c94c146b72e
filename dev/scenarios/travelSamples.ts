import type {NamedLocation} from '../../src/model/location/namedLocation';
import type {
  FlightEndpoint,
  FlightPlan,
} from '../../src/model/travel/flightPlan';
import type {Mosque, Place} from '../../src/services/api/ApiClient';
import fakeBackendSamples from '../backend/fake_samples.json';
import {DUBAI, LONDON, RIYADH} from './locations';

/** Invented mosques around Toronto, as the server would list them for 43.65, -79.38. */
export const TORONTO_MOSQUES: Mosque[] = (
  [
    ['Downtown Mosque', 'مسجد وسط المدينة', 43.6555, -79.3857, 0.76, 2],
    ['Masjid An-Nur', 'مسجد النور', 43.6601, -79.3712, 1.33, 4],
    ['', '', 43.6395, -79.4071, 2.47, 7],
    [
      'Lakeshore Islamic Cultural and Education Centre',
      '',
      43.6798,
      -79.3391,
      4.67,
      13,
    ],
    ['Masjid As-Salam', 'مسجد السلام', 43.6533, -79.4545, 6.01, 16],
    ['', 'مسجد الرحمة', 43.7052, -79.3441, 6.78, 18],
    ['East End Mosque', 'مسجد الحي الشرقي', 43.798, -79.2417, 19.86, 32],
    ['Masjid Al-Huda', 'مسجد الهدى', 43.2557, -79.8711, 59.11, 71],
  ] as const
).map(([name, nameAr, lat, lon, straightKm, driveMin]) => ({
  name,
  nameAr,
  lat,
  lon,
  straightKm,
  driveMin,
}));

export async function searchSamplePlaces(query: string): Promise<Place[]> {
  return (fakeBackendSamples.places as Place[]).filter(({name, code}) =>
    `${name} ${code}`.toLowerCase().includes(query.toLowerCase()),
  );
}

const SYDNEY: NamedLocation = {
  name: 'Sydney',
  arabicName: 'سيدني',
  latitude: -33.9461,
  longitude: 151.177,
  timeZone: 'Australia/Sydney',
};
const LOS_ANGELES: NamedLocation = {
  name: 'Los Angeles',
  arabicName: 'لوس أنجلوس',
  latitude: 33.9425,
  longitude: -118.408,
  timeZone: 'America/Los_Angeles',
};
const DXB: FlightEndpoint = {
  airportCode: 'DXB',
  location: {...DUBAI, latitude: 25.2528, longitude: 55.3644},
};

export const LONDON_TO_DUBAI: FlightPlan = {
  origin: {
    airportCode: 'LHR',
    location: {...LONDON, latitude: 51.4706, longitude: -0.46194},
  },
  destination: DXB,
  departureDate: '2027-05-14',
  departureTime: '14:00',
  durationMinutes: 420,
};

export const SYDNEY_TO_LOS_ANGELES: FlightPlan = {
  origin: {airportCode: 'SYD', location: SYDNEY},
  destination: {airportCode: 'LAX', location: LOS_ANGELES},
  departureDate: '2027-05-14',
  departureTime: '10:15',
  durationMinutes: 830,
};

export const RIYADH_TO_DUBAI: FlightPlan = {
  origin: {airportCode: null, location: RIYADH},
  destination: DXB,
  departureDate: '2027-05-14',
  departureTime: '07:00',
  durationMinutes: 120,
};
