import type { Encouragement, Walk } from '@vieira/core';

export function buildEncouragement(walk: Walk, fields: Partial<Encouragement> = {}): Encouragement {
  return {
    id: crypto.randomUUID(),
    ownerId: walk.ownerId,
    updatedAt: walk.createdAt,
    walkId: walk.id,
    inviteId: 'invite',
    senderName: 'Mum',
    text: 'So proud of you.',
    sentAt: walk.updatedAt,
    readAt: null,
    ...fields,
  };
}
