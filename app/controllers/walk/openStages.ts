import { openStageSchema, type OpenStage } from '@vieira/core';
import { Mutex } from 'async-mutex';
import { range } from 'es-toolkit';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Session } from '../session/Session';

const STAGE_KEY_PREFIX = 'openStages/';
const CHUNK_KEY_PREFIX = 'trackChunks/';

const storedStageSchema = openStageSchema
  .omit({ trackChunks: true })
  .extend({ chunkCount: z.int().nonnegative() });

interface OpenStageState {
  /** By walk id. At most one is recording; the others belong to paused walks. */
  stages: ReadonlyMap<string, OpenStage>;
  /** Why fixes are not being recorded although location is allowed. */
  failure: 'storage' | 'task' | null;
}

export const getOpenStageStore = memoizePerOwner((_session: Session) =>
  createStore<OpenStageState>(() => ({ stages: new Map(), failure: null })),
);

const getStageMutex = memoizePerOwner((_session: Session) => new Mutex());

/** Serializes changes to open stages and their walks. It is not reentrant. */
export function runWithStageLock<Result>(
  session: Session,
  task: () => Promise<Result>,
): Promise<Result> {
  return getStageMutex(session).runExclusive(task);
}

export function listOpenStages(session: Session): OpenStage[] {
  return [...getOpenStageStore(session).getState().stages.values()];
}

export function findOpenStage(session: Session, walkId: string): OpenStage | null {
  return getOpenStageStore(session).getState().stages.get(walkId) ?? null;
}

export function findRecordingStage(session: Session): OpenStage | null {
  return listOpenStages(session).find((stage) => stage.pausedAt === null) ?? null;
}

function getChunkKeyPrefix(stageId: string): string {
  return `${CHUNK_KEY_PREFIX}${stageId}/`;
}

function setOpenStage(session: Session, walkId: string, stage: OpenStage | null): void {
  const store = getOpenStageStore(session);
  const stages = new Map(store.getState().stages);
  if (stage) stages.set(walkId, stage);
  else stages.delete(walkId);
  store.setState({ stages, failure: null });
}

export async function loadOpenStages(session: Session): Promise<void> {
  const { storage } = session;
  const storedStages = await storage.readValues(STAGE_KEY_PREFIX, storedStageSchema);
  for (const { chunkCount, ...fields } of storedStages) {
    const readChunk = async (index: number) =>
      (await storage.readValue(`${getChunkKeyPrefix(fields.id)}${index}`, z.string())) ?? '';
    const trackChunks = await Promise.all(range(chunkCount).map(readChunk));
    setOpenStage(session, fields.walkId, { ...fields, trackChunks });
  }
  // Completes an interrupted removal. An unreadable stage keeps its chunks.
  if (storedStages.length === 0 && (await storage.countUnreadableValues()) === 0) {
    await storage.removeValues(CHUNK_KEY_PREFIX);
  }
}

/** Writes the new chunks, then the state that counts them, so that a crash leaves a valid stage. */
export async function saveOpenStage(session: Session, stage: OpenStage): Promise<void> {
  const { storage } = session;
  const { trackChunks, ...fields } = stage;
  const chunkCount = trackChunks.length;
  const storedChunkCount = findOpenStage(session, stage.walkId)?.trackChunks.length ?? 0;
  for (const index of range(storedChunkCount, chunkCount)) {
    await storage.writeValue(`${getChunkKeyPrefix(stage.id)}${index}`, trackChunks[index]);
  }
  await storage.writeValue(STAGE_KEY_PREFIX + stage.walkId, { ...fields, chunkCount });
  setOpenStage(session, stage.walkId, stage);
}

/** Removes the state before its chunks, so that a crash never leaves a stage without its track. */
export async function removeOpenStage(session: Session, stage: OpenStage): Promise<void> {
  await session.storage.removeValue(STAGE_KEY_PREFIX + stage.walkId);
  await session.storage.removeValues(getChunkKeyPrefix(stage.id));
  setOpenStage(session, stage.walkId, null);
}
