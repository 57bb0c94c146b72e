import {z} from 'zod';
import type {ApiSchemas} from './ApiClient';

const position = {
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
};

const placeSchema = z.object({
  ...position,
  name: z.string(),
  tz: z.string(),
  country: z.string(),
  region: z.string(),
  kind: z.enum(['city', 'airport']),
  code: z.string(),
  city: z.string(),
}) satisfies z.ZodType<ApiSchemas['Place']>;

export const geocodeResultSchema = placeSchema.extend({
  alternatives: z.array(placeSchema),
}) satisfies z.ZodType<ApiSchemas['GeocodeResult']>;

export const mosqueListSchema = z.array(
  z.object({
    ...position,
    name: z.string(),
    nameAr: z.string(),
    straightKm: z.number().nonnegative(),
    driveMin: z.number().nonnegative(),
  }),
) satisfies z.ZodType<ApiSchemas['Mosque'][]>;

export const entitlementResultSchema = z.object({
  premium: z.boolean(),
  expiresAt: z.iso.datetime({offset: true}).nullable(),
  productId: z.string().nullable(),
}) satisfies z.ZodType<ApiSchemas['EntitlementResult']>;

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
}) satisfies z.ZodType<ApiSchemas['ApiError']>;
