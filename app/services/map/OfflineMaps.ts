import { createRefusal, type AppError, type Bounds } from '@vieira/core';

export const OFFLINE_MIN_ZOOM = 0;
/** Zoom 15 starts a zoom band that takes about 28 times as many of Mapbox's 750 tile packs. */
export const OFFLINE_MAX_ZOOM = 14;

/** One pack holds the basemap of one bounding box. */
export interface PackRequest {
  id: string;
  bounds: Bounds;
}

export interface OfflinePack {
  id: string;
  /** An `incomplete` pack is downloading or was interrupted. Nothing resumes by itself. */
  status: 'ready' | 'incomplete';
  /** From 0 to 1. */
  progress: number;
  /** Packs that overlap share tiles, and each counts them. */
  sizeBytes: number;
}

export interface DownloadOptions {
  onProgress?: (pack: OfflinePack) => void;
  /** Aborting stops the download and keeps the incomplete pack. */
  signal?: AbortSignal;
}

export interface OfflineMaps {
  /**
   * Creates the pack, or resumes the one with `request.id`, and resolves when it is ready.
   * Downloads run one at a time, in call order, on any network.
   *
   * Rejects with an `AppError`: `refused` with the reason `cancelled` or `emptyPack`, `timeout`
   * when progress stalls, and `offline` or `unavailable` when the download fails.
   */
  downloadPack: (request: PackRequest, options?: DownloadOptions) => Promise<OfflinePack>;
  listPacks: () => Promise<OfflinePack[]>;
  /** Ignores an unknown `packId`. Abort the pack's download first. */
  removePack: (packId: string) => Promise<void>;
}

export function createCancelledError(packId: string): AppError {
  return createRefusal('cancelled', `The download of offline pack ${packId} was aborted.`);
}

export function createEmptyPackError(packId: string): AppError {
  return createRefusal('emptyPack', `Offline pack ${packId} completed with 0 resources.`);
}
