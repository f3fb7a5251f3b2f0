import { HOUR_MS, type FollowLink, type Walk } from '@vieira/core';
import * as z from 'zod';
import { createRecordDocument } from '../../functions/src/common/documents';
import { createToken, hashText } from '../../functions/src/common/tokens';
import { getFunctionsUrl } from '../addresses';
import { buildEncouragement } from './buildEncouragement';
import { seedRecords, type AdminClients } from './seedRecords';

/** The first message of each follower is the newest. */
const DEMO_FOLLOWERS = [
  {
    label: 'Mum',
    senderName: 'Mum',
    texts: [
      'So proud of you. Look after those feet!',
      'Dad has the map on the kitchen table and moves a pin every evening.',
    ],
  },
  {
    label: 'Grandpa Joe',
    senderName: 'Grandpa',
    texts: ['I walked that very hill in 1987. The soup at the top is worth it. ¡Buen Camino!'],
  },
  { label: 'Priya from work', senderName: 'Priya', texts: [] },
];

/** Creates an active invite and returns its link on the dev functions. */
export async function seedInvite(
  { firestore }: AdminClients,
  walk: Walk,
  fields: Partial<FollowLink['invite']> = {},
): Promise<FollowLink & { token: string }> {
  const token = createToken();
  const invite: FollowLink['invite'] = {
    id: crypto.randomUUID(),
    ownerId: walk.ownerId,
    updatedAt: walk.createdAt,
    walkId: walk.id,
    label: 'Mum',
    status: 'active',
    createdAt: walk.createdAt,
    lastOpenedAt: null,
    ...fields,
  };
  const document = { ...createRecordDocument(invite), tokenHash: hashText(token) };
  await firestore.collection('followInvites').doc(invite.id).set(document);
  const host = z.string().optional().parse(process.env.DEV_PUBLIC_HOST);
  return { invite, token, url: `${getFunctionsUrl(host)}/follow/${token}` };
}

/** Seeds three followers and their messages, the newest unread. Returns a working link. */
export async function seedFollowers(clients: AdminClients, walk: Walk): Promise<string> {
  const latestAt = Math.min(walk.updatedAt, Date.now());
  let url = '';
  for (const [followerIndex, { label, senderName, texts }] of DEMO_FOLLOWERS.entries()) {
    const openedAt = latestAt - followerIndex * 3 * HOUR_MS;
    const link = await seedInvite(clients, walk, {
      label,
      createdAt: walk.createdAt - followerIndex,
      lastOpenedAt: texts.length > 0 ? openedAt : null,
    });
    const encouragements = texts.map((text, messageIndex) => {
      const sentAt = openedAt - messageIndex * 21 * HOUR_MS;
      const readAt = sentAt === latestAt && walk.status !== 'finished' ? null : sentAt;
      return buildEncouragement(walk, {
        inviteId: link.invite.id,
        senderName,
        text,
        sentAt,
        readAt,
      });
    });
    await seedRecords(clients, 'encouragements', encouragements);
    url ||= link.url;
  }
  return url;
}
