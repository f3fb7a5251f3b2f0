import * as z from 'zod';
import {
  createTextSchema,
  defineCallable,
  idSchema,
  ownedRecordSchema,
  timestampSchema,
} from '../common';

export const MAX_INVITE_LABEL_LENGTH = 40;
export const MAX_ACTIVE_INVITES_PER_WALK = 50;

export const followInviteSchema = ownedRecordSchema.extend({
  walkId: idSchema,
  label: createTextSchema(1, MAX_INVITE_LABEL_LENGTH),
  status: z.enum(['active', 'revoked']),
  createdAt: timestampSchema,
  lastOpenedAt: timestampSchema.nullable(),
});
export type FollowInvite = z.infer<typeof followInviteSchema>;

const followLinkRequestSchema = followInviteSchema.pick({ id: true, walkId: true, label: true });
export type FollowLinkRequest = z.infer<typeof followLinkRequestSchema>;

const followLinkSchema = z.object({ invite: followInviteSchema, url: z.string() });
export type FollowLink = z.infer<typeof followLinkSchema>;

export const FOLLOW_LINK_REFUSAL_REASONS = [
  'walkNotFound',
  'inviteRevoked',
  'tooManyInvites',
] as const;

/** Creates invite `id` with a link. If the invite exists, its previous link stops working. */
export const issueFollowLinkCallable = defineCallable(
  'issueFollowLink',
  followLinkRequestSchema,
  followLinkSchema,
);
