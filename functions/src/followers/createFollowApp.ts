import { idSchema, localDateSchema, MEDIA_VARIANTS } from '@vieira/core';
import * as logger from 'firebase-functions/logger';
import type { FunctionServices } from '../FunctionServices';
import { fetchMediaFile } from '../media/fetchMediaFile';
import { createWebApp, type WebApp, type WebContext } from '../web/createWebApp';
import { fetchActiveInvite } from './fetchActiveInvite';
import { fetchFollowedWalk, type FollowedWalk } from './followedWalk';
import { respondWithGalleryPage } from './page/galleryPage';
import { respondWithNoticePage } from './page/noticePage';
import { formatPositionAge } from './page/statusSection';
import { fetchPageVersion } from './pageVersion';
import { fetchGalleryPage } from './sharedRecords';
import { handleEncouragement, handleWalkPage } from './walkPageHandlers';

/** Messengers and crawlers. They get no walk data and do not count as a visit. */
const LINK_PREVIEW_AGENT_PATTERN =
  /^WhatsApp|facebookexternalhit|SkypeUriPreview|(Apple|Bing|Discord|Google|LinkedIn|Slack|Telegram|Twitter)bot/i;

type LinkHandler = (
  services: FunctionServices,
  context: WebContext,
  followedWalk: FollowedWalk,
) => Promise<Response>;

const handleVersion: LinkHandler = async ({ firestore }, context, followedWalk) =>
  context.json({
    version: await fetchPageVersion(firestore, followedWalk),
    ageText: formatPositionAge(context.var.language, followedWalk),
  });

const handleGallery: LinkHandler = async ({ firestore }, context, followedWalk) => {
  const date = localDateSchema.safeParse(context.req.param('date')).data;
  if (date === undefined) return context.notFound();
  const firstId = idSchema.safeParse(context.req.query('from')).data;
  const page = await fetchGalleryPage(firestore, followedWalk.walk.id, date, firstId);
  return respondWithGalleryPage(context, followedWalk, { date, ...page });
};

/** Checks the invite but not the walk, to stay within 3 reads. */
async function handlePhoto({ firestore }: FunctionServices, context: WebContext) {
  const { token = '', photoId = '', variant: variantName } = context.req.param();
  const variant = MEDIA_VARIANTS.find((name) => name === variantName);
  const invite = await fetchActiveInvite(firestore, token);
  if (!invite || !variant) return context.notFound();
  const reference = { collection: 'photos', recordId: photoId, variant } as const;
  const file = await fetchMediaFile(firestore, reference);
  if (file?.walkId !== invite.walkId || file.ownerId !== invite.ownerId) return context.notFound();
  return context.body(new Uint8Array(file.bytes), 200, { 'Content-Type': 'image/jpeg' });
}

export function createFollowApp(services: FunctionServices): WebApp {
  const app = createWebApp(services, 'follow');
  const requireValidLink = (handler: LinkHandler) => async (context: WebContext) => {
    const followedWalk = await fetchFollowedWalk(services, context.req.param('token') ?? '');
    return followedWalk ? handler(services, context, followedWalk) : context.notFound();
  };

  app.use(async (context, next) => {
    context.header('X-Robots-Tag', 'noindex');
    const isLinkPreview = LINK_PREVIEW_AGENT_PATTERN.test(context.req.header('User-Agent') ?? '');
    return isLinkPreview ? respondWithNoticePage(context, 'preview') : next();
  });
  app.get('/:token', requireValidLink(handleWalkPage));
  app.post('/:token', requireValidLink(handleEncouragement));
  app.get('/:token/version', requireValidLink(handleVersion));
  app.get('/:token/days/:date', requireValidLink(handleGallery));
  app.get('/:token/photos/:photoId/:variant', (context) => handlePhoto(services, context));

  app.notFound((context) => respondWithNoticePage(context, 'invalidLink'));
  app.onError((error, context) => {
    // The URL holds the token, so it is not logged.
    logger.error('Follower page request failed', error);
    return respondWithNoticePage(context, 'failure');
  });
  return app;
}
