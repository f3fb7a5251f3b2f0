import {
  bulletinPostSchema,
  PEOPLE_LIST_NAMES,
  POST_REFUSAL_REASONS,
  presenceSchema,
  timestampSchema,
} from '@vieira/core';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { definePersistedStore } from '../../stores/definePersistedStore';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Session } from '../session/Session';

/** The last time at which a list is known to have been current. Null if it was never loaded. */
const currentAtSchema = timestampSchema.nullable();

export const peopleCache = definePersistedStore(
  'trail/people',
  z.object({
    people: z.array(presenceSchema),
    incompleteLists: z.array(z.enum(PEOPLE_LIST_NAMES)),
    currentAt: currentAtSchema,
  }),
  { people: [], incompleteLists: [], currentAt: null },
);

export const postCache = definePersistedStore(
  'trail/posts',
  z.object({
    posts: z.array(bulletinPostSchema),
    isComplete: z.boolean(),
    currentAt: currentAtSchema,
    /** Why the server refused a queued post, by post id. */
    refusalReasons: z.record(z.string(), z.enum(POST_REFUSAL_REASONS)),
  }),
  { posts: [], isComplete: true, currentAt: null, refusalReasons: {} },
);

export const trailFlags = definePersistedStore(
  'trail/flags',
  z.object({ hasSeenIntro: z.boolean(), hasAcceptedRules: z.boolean() }),
  { hasSeenIntro: false, hasAcceptedRules: false },
);

const INITIAL_ROW_COUNTS = { ahead: 4, behind: 4, village: 4, posts: 25 };
const ROW_COUNT_INCREMENT = 20;

export type TrailListName = keyof typeof INITIAL_ROW_COUNTS;

/** How many rows each list shows. The listeners load pages until they can fill that many. */
export const getRowCountStore = memoizePerOwner((_session: Session) =>
  createStore(() => INITIAL_ROW_COUNTS),
);

export function showMoreRows(session: Session, listName: TrailListName): void {
  getRowCountStore(session).setState((rowCounts) => ({
    [listName]: rowCounts[listName] + ROW_COUNT_INCREMENT,
  }));
}

export function resetRowCounts(session: Session): void {
  getRowCountStore(session).setState(INITIAL_ROW_COUNTS);
}
