export {MAX_FLIGHT_DURATION_MINUTES, type Flight} from './flight';
export {estimateFlightPrayers, type FlightPrayer} from './flightPrayers';
