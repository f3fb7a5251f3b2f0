import { getFormatter, languageSchema, localDateSchema } from '@vieira/core';
import * as z from 'zod';
import type { WebContext } from '../../web/createWebApp';
import { FOLLOWER_STRINGS } from '../strings';

/** The follower's choices. Every link keeps them. */
const querySchema = z.object({
  lang: languageSchema.optional().catch(undefined),
  before: localDateSchema.optional().catch(undefined),
  map: z.literal('detail').optional().catch(undefined),
});

type QueryChanges = Record<string, string | undefined>;

/** Returns the strings, formats and links for one request. */
export function createPageView(context: WebContext, token: string) {
  const { basePath, language } = context.var;
  const query = querySchema.parse(context.req.query());
  const linkPath = `${basePath}/${token}`;

  /** An undefined value in `changes` removes that parameter. */
  function mergeQuery(changes: QueryChanges = {}): Record<string, string> {
    const parameters: QueryChanges = { ...query, ...changes };
    return Object.fromEntries(
      Object.entries(parameters).flatMap(([name, value]) => (value ? [[name, value]] : [])),
    );
  }

  function createUrl(subpath: string, changes?: QueryChanges): string {
    const search = new URLSearchParams(mergeQuery(changes)).toString();
    return linkPath + subpath + (search ? `?${search}` : '');
  }

  return {
    ...getFormatter(language),
    strings: FOLLOWER_STRINGS[language],
    query,
    linkPath,
    mergeQuery,
    createUrl,
  };
}

export type PageView = ReturnType<typeof createPageView>;
