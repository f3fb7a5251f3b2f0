import type { BulletinPost, KmRange, Presence } from '@vieira/core';
import type { WatchList } from '../firebase/createDocumentWatcher';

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

export interface TrailBackend {
  writePresence: (presence: Presence) => Promise<void>;
  deletePresence: (userId: string) => Promise<void>;
  /** Ordered by km, then most recently updated first. */
  watchPresence: WatchList<PresenceQuery, Presence>;
  /** Ordered newest first. */
  watchPosts: WatchList<PostQuery, BulletinPost>;
}
