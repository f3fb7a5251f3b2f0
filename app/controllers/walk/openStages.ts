import { openStageSchema, type OpenStage } from '@vieira/core';
import { Mutex } from 'async-mutex';
import { range } from 'es-toolkit';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Session } from '../session/Session';

const STAGE_KEY_PREFIX = 'openStages/';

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
  return `trackChunks/${stageId}/`;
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

export async function removeOpenStage(session: Session, stage: OpenStage): Promise<void> {
  await session.storage.removeValues(getChunkKeyPrefix(stage.id));
  await session.storage.removeValue(STAGE_KEY_PREFIX + stage.walkId);
  setOpenStage(session, stage.walkId, null);
}
