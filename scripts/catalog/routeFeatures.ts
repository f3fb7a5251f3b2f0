import {
  HOSTEL_KINDS,
  latitudeSchema,
  localDateSchema,
  longitudeSchema,
  type Route,
} from '@vieira/core';
import * as z from 'zod';

const LEAP_YEAR = 2024;
const URL_SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;

/** Returns `address` as an http or https URL, or null. An address without a scheme gets https. */
function normalizeWebAddress(address: string): string | null {
  const trimmedAddress = address.trim();
  const hasScheme = URL_SCHEME_PATTERN.test(trimmedAddress);
  const url = hasScheme ? trimmedAddress : `https://${trimmedAddress}`;
  return z.httpUrl().safeParse(url).success ? new URL(url).href : null;
}

export const textSchema = z.string().trim().min(1);
export const kmSchema = z.number().nonnegative();

export const routePointSchema = z.object({
  lon: longitudeSchema,
  lat: latitudeSchema,
  kmAlong: kmSchema,
});

const monthDaySchema = z
  .string()
  .refine((text) => localDateSchema.safeParse(`${LEAP_YEAR}-${text}`).success, 'Expected MM-DD');

/** A hostel in either input. A value that is not listed is null or omitted. */
const hostelListingSchema = routePointSchema.extend({
  id: textSchema,
  name: textSchema,
  kind: z.enum(HOSTEL_KINDS).nullable().default(null),
  locality: textSchema.nullable().default(null),
  beds: z.int().positive().nullable().default(null),
  priceEur: z.number().nonnegative().nullable().default(null),
  isDonation: z.boolean().nullable().default(null),
  openFrom: monthDaySchema.nullable().default(null),
  openTo: monthDaySchema.nullable().default(null),
  phone: textSchema.nullable().default(null),
  web: z.string().transform(normalizeWebAddress).nullable().default(null),
  checkedOn: localDateSchema.nullable().default(null),
});
export type HostelListing = z.infer<typeof hostelListingSchema>;

export const hostelListingsSchema = z.array(hostelListingSchema).superRefine((hostels, context) => {
  const ids = hostels.map(({ id }) => id);
  for (const [index, id] of ids.entries()) {
    if (ids.indexOf(id) < index) {
      context.addIssue({ code: 'custom', path: [index, 'id'], message: `Duplicate id "${id}"` });
    }
  }
});

/** The parts of a route that the content pack replaces. */
export interface RouteFeatures extends Pick<
  Route,
  'lineAccuracy' | 'line' | 'villages' | 'amenities'
> {
  hostels: HostelListing[];
}
