import * as z from 'zod';
import { createTextSchema, defineCallable, HOUR_MS, idSchema, timestampSchema } from '../common';
import { getPointAtKm, latitudeSchema, longitudeSchema } from '../geometry';
import type { Route } from '../routes';
import { getTrailRange, isInKmRange } from './peopleLists';
import { sharedKmSchema } from './presence';

export const MAX_POST_LENGTH = 280;
export const MAX_POSTS_PER_DAY = 10;
export const POST_LIFETIME_MS = 48 * HOUR_MS;

export const postTextSchema = createTextSchema(1, MAX_POST_LENGTH);

export const bulletinPostSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  authorName: z.string(),
  routeId: idSchema,
  kmAlong: sharedKmSchema,
  lon: longitudeSchema,
  lat: latitudeSchema,
  text: z.string(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type BulletinPost = z.infer<typeof bulletinPostSchema>;

export const POST_REFUSAL_REASONS = [
  'rateLimited',
  'abusiveText',
  'notOnRoute',
  'outdated',
] as const;

export const postRequestSchema = z.object({
  id: idSchema,
  walkId: idSchema,
  kmAlong: sharedKmSchema,
  text: postTextSchema,
});
export type PostRequest = z.infer<typeof postRequestSchema>;

export const createPostCallable = defineCallable(
  'createPost',
  postRequestSchema.extend({ hasAcceptedRules: z.literal(true) }),
  bulletinPostSchema,
);

export const deletePostCallable = defineCallable(
  'deletePost',
  z.object({ id: idSchema }),
  z.null(),
);

/** The coordinates are the route point at the rounded km, never the author's own position. */
export function buildPost(
  route: Route,
  fields: Omit<BulletinPost, 'routeId' | 'lon' | 'lat' | 'expiresAt'>,
): BulletinPost {
  const [lon, lat] = getPointAtKm(route.line, fields.kmAlong);
  return { ...fields, routeId: route.id, lon, lat, expiresAt: fields.createdAt + POST_LIFETIME_MS };
}

export function isPostVisible(
  post: Pick<BulletinPost, 'routeId' | 'kmAlong' | 'expiresAt'>,
  viewer: { routeId: string; kmAlong: number },
  now: number,
): boolean {
  return (
    post.routeId === viewer.routeId &&
    isInKmRange(post.kmAlong, getTrailRange(viewer.kmAlong)) &&
    now < post.expiresAt
  );
}
