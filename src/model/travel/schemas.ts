import {z} from 'zod';
import {isClockTime} from '../calendar/clockTime';
import {isLocalDate, type LocalDate} from '../calendar/localDate';
import {isTimeZone} from '../calendar/timeZone';
import {MAX_FLIGHT_DURATION_MINUTES} from '../flight';
import {calculateDistanceKm} from '../geo/greatCircle';
import {type FlightPlan, getDepartureDateLimits} from './flightPlan';
import type {MosqueList} from './mosques';
import {parseDurationMinutes} from './parseDuration';

const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

const namedLocationSchema = coordinatesSchema.extend({
  timeZone: z.string().refine(isTimeZone),
  countryCode: z.string().optional(),
  name: z.string(),
  arabicName: z.string().nullable(),
});

export const cachedMosqueListSchema = z.object({
  center: namedLocationSchema,
  mosques: z.array(
    coordinatesSchema.extend({
      name: z.string(),
      arabicName: z.string(),
      distanceKm: z.number().nonnegative(),
      driveMinutes: z.number().nonnegative(),
    }),
  ),
  fetchedAt: z.iso.datetime(),
}) satisfies z.ZodType<MosqueList>;

const endpointSchema = z.object({
  location: namedLocationSchema,
  airportCode: z.string().nullable(),
});
const dateSchema = z.string().refine(isLocalDate);
const timeSchema = z.string().refine(isClockTime);
const durationSchema = z.number().min(1).max(MAX_FLIGHT_DURATION_MINUTES).int();

export const flightPlanSchema = z.object({
  origin: endpointSchema,
  destination: endpointSchema,
  departureDate: dateSchema,
  departureTime: timeSchema,
  durationMinutes: durationSchema,
}) satisfies z.ZodType<FlightPlan>;

/** A field is null until it is chosen, and the duration is the text as typed. */
export interface FlightFormValues {
  origin: FlightPlan['origin'] | null;
  destination: FlightPlan['destination'] | null;
  departureDate: FlightPlan['departureDate'];
  departureTime: FlightPlan['departureTime'] | null;
  durationMinutes: string;
}

export function createFlightFormSchema(
  today: LocalDate,
): z.ZodType<FlightPlan, FlightFormValues> {
  const {minimumDate, maximumDate} = getDepartureDateLimits(today);
  return z
    .object({
      origin: endpointSchema.nullable().pipe(endpointSchema),
      destination: endpointSchema.nullable().pipe(endpointSchema),
      departureDate: dateSchema.refine(
        date => date >= minimumDate && date <= maximumDate,
      ),
      departureTime: z.string().nullable().pipe(timeSchema),
      durationMinutes: z
        .string()
        .transform(parseDurationMinutes)
        .pipe(durationSchema),
    })
    .refine(
      ({origin, destination}) =>
        calculateDistanceKm(origin.location, destination.location) > 0,
      {path: ['destination']},
    );
}
