import type { AppError, BulletinPost, KmRange, Presence } from '@vieira/core';

interface PageQuery<Item> extends KmRange {
  routeId: string;
  /** Entries that have expired at this time are not read. */
  now: number;
  pageSize: number;
  /** The last item of the previous page. */
  after: Item | null;
}

export interface PresenceQuery extends PageQuery<Presence> {
  kmOrder: 'asc' | 'desc';
}

export type PostQuery = PageQuery<BulletinPost>;

/** Starts a listener and returns the function that stops it. */
export type WatchList<Query, Item> = (
  query: Query,
  onData: (items: Item[]) => void,
  onError: (error: AppError) => void,
) => () => void;

export interface TrailBackend {
  writePresence: (presence: Presence) => Promise<void>;
  deletePresence: (userId: string) => Promise<void>;
  /** Ordered by km, then most recently updated first. */
  watchPresence: WatchList<PresenceQuery, Presence>;
  /** Ordered newest first. */
  watchPosts: WatchList<PostQuery, BulletinPost>;
}
