import { DAY_MS, encouragementSchema, getRefusalReason, SECOND_MS } from '@vieira/core';
import { attempt } from 'es-toolkit';
import { getCookie, setCookie } from 'hono/cookie';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import type { FunctionServices } from '../FunctionServices';
import type { WebContext } from '../web/createWebApp';
import { fetchWalkContent } from './fetchWalkContent';
import { recordVisit, type FollowedWalk } from './followedWalk';
import type { FormState } from './page/messageSection';
import { createPageView } from './page/pageView';
import { respondWithWalkPage } from './page/walkPage';
import { ENCOURAGEMENT_REFUSAL_REASONS, sendEncouragement } from './sendEncouragement';

/** Holds the sender's name. Firebase Hosting forwards no cookie with any other name. */
const SENDER_COOKIE = '__session';
const SENDER_COOKIE_MAX_AGE_MS = 365 * DAY_MS;
const REFUSAL_STATUSES = { walkFinished: 409, rateLimited: 429 } as const;

const fieldSchema = z.string().catch('');
const submissionSchema = z.object({
  submissionId: fieldSchema,
  senderName: fieldSchema,
  text: fieldSchema,
});
const messageSchema = encouragementSchema.pick({ senderName: true, text: true });

async function respondWithForm(
  services: FunctionServices,
  context: WebContext,
  followedWalk: FollowedWalk,
  form: FormState,
  status: ContentfulStatusCode,
): Promise<Response> {
  const { query } = createPageView(context, followedWalk.token);
  const content = await fetchWalkContent(services, followedWalk, query.before);
  if (!content) return context.notFound();
  // The page is complete without tiles, so their setting is optional.
  const [, tileUrlTemplate] = attempt(() => services.getSetting('MAP_TILE_URL'));
  return respondWithWalkPage(context, { content, form, status, tileUrlTemplate });
}

export async function handleWalkPage(
  services: FunctionServices,
  context: WebContext,
  followedWalk: FollowedWalk,
): Promise<Response> {
  const form: FormState = {
    submissionId: randomUUID(),
    senderName: getCookie(context, SENDER_COOKIE) ?? '',
    text: '',
    outcome: context.req.query('sent') ? 'sent' : undefined,
  };
  const [response] = await Promise.all([
    respondWithForm(services, context, followedWalk, form, 200),
    recordVisit(services, followedWalk),
  ]);
  return response;
}

/** Redirects after a success. A refusal responds with the page and the text as it was typed. */
export async function handleEncouragement(
  services: FunctionServices,
  context: WebContext,
  followedWalk: FollowedWalk,
): Promise<Response> {
  const submission = submissionSchema.parse(await context.req.parseBody());
  const message = messageSchema.safeParse(submission);
  if (!message.success) {
    const { fieldErrors } = z.flattenError(message.error);
    return respondWithForm(services, context, followedWalk, { ...submission, fieldErrors }, 422);
  }

  try {
    await sendEncouragement(services, followedWalk, { ...submission, ...message.data });
  } catch (error) {
    const outcome = getRefusalReason(error, ENCOURAGEMENT_REFUSAL_REASONS);
    if (!outcome) throw error;
    const status = REFUSAL_STATUSES[outcome];
    return respondWithForm(services, context, followedWalk, { ...submission, outcome }, status);
  }

  setCookie(context, SENDER_COOKIE, message.data.senderName, {
    path: context.var.basePath,
    maxAge: SENDER_COOKIE_MAX_AGE_MS / SECOND_MS,
    httpOnly: true,
    sameSite: 'Lax',
    secure: services.getSetting('PUBLIC_URL').startsWith('https:'),
  });
  const { createUrl } = createPageView(context, followedWalk.token);
  return context.redirect(`${createUrl('', { sent: '1' })}#message`, 303);
}
