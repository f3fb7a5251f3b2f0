import {
  DAY_MS,
  getPointAtKm,
  MAX_POST_LENGTH,
  MAX_POSTS_PER_DAY,
  POST_LIFETIME_MS,
} from '@vieira/core';
import { range } from 'es-toolkit';
import { getCatalogRoute } from '../../dev/seed/getCatalogRoute';
import { seedConnection } from '../../dev/seed/seedConnections';
import { seedPost, seedPresence } from '../../dev/seed/seedTrail';
import { createTrailFunctions } from '../../functions/src/trail/createTrailFunctions';
import { propagateDisplayName } from '../../functions/src/trail/propagateDisplayName';
import { callFunction, createIsolatedServices } from '../utils/functionsHarness';
import { seedTrailWalker } from '../utils/trailFixtures';

const position = { routeId: 'frances', kmAlong: 100 };
const bruno = { userId: 'bruno', displayName: 'Bruno' };

async function setUpWalker() {
  const services = createIsolatedServices();
  const functions = createTrailFunctions(services);
  const anna = await seedTrailWalker(services, position);
  const createPost = (fields: object = {}, userId = anna.userId) =>
    callFunction(functions.createPost, userId, {
      id: crypto.randomUUID(),
      walkId: anna.walkId,
      kmAlong: 100,
      text: 'Mud ahead',
      hasAcceptedRules: true,
      ...fields,
    });
  async function listField(collection: string, field: string): Promise<unknown[]> {
    const { docs } = await services.firestore.collection(collection).get();
    return docs.map((snapshot): unknown => snapshot.get(field));
  }
  return { services, functions, anna, createPost, listField };
}

async function setUpPosts(postCount: number) {
  const context = await setUpWalker();
  for (const index of range(postCount)) await context.createPost({ id: `post-${index}` });
  return context;
}

describe('createPost', () => {
  it('sets the name, coordinates and times itself', async () => {
    const { createPost } = await setUpWalker();
    const post = await createPost({ authorName: 'Bruno', lon: 1, lat: 1, expiresAt: 1 });
    const [lon, lat] = getPointAtKm(getCatalogRoute('frances').line, 100);
    expect(post).toMatchObject({
      authorName: 'Anna',
      lon,
      lat,
      expiresAt: post.createdAt + POST_LIFETIME_MS,
    });
  });

  it.each([
    ['text over the limit', { text: 'x'.repeat(MAX_POST_LENGTH + 1) }, 'invalidRequest'],
    ['an unrounded km', { kmAlong: 100.2 }, 'invalidRequest'],
    ['unaccepted rules', { hasAcceptedRules: false }, 'invalidRequest'],
    ['an abusive word', { text: 'Gilipollas' }, 'abusiveText'],
    ['a km beyond the route', { kmAlong: 5000 }, 'notOnRoute'],
  ])('refuses %s', async (_name, fields, reason) => {
    const { createPost } = await setUpWalker();
    await expect(createPost(fields)).rejects.toMatchObject({ details: { reason } });
  });

  it("refuses another user's walk", async () => {
    const { createPost } = await setUpWalker();
    await expect(createPost({}, bruno.userId)).rejects.toMatchObject({
      details: { reason: 'notOnRoute' },
    });
  });

  it('accepts one of two simultaneous tenth posts', async () => {
    const { createPost, listField } = await setUpPosts(MAX_POSTS_PER_DAY - 1);
    await Promise.allSettled([createPost(), createPost()]);
    expect(await listField('bulletinPosts', 'id')).toHaveLength(MAX_POSTS_PER_DAY);
  });

  it('counts a repeated request once', async () => {
    const { createPost } = await setUpPosts(MAX_POSTS_PER_DAY - 1);
    await createPost({ id: 'post-0' });
    await expect(createPost()).resolves.toBeDefined();
  });

  it('does not refund a deleted post', async () => {
    const { services, createPost } = await setUpPosts(MAX_POSTS_PER_DAY);
    await services.firestore.doc('bulletinPosts/post-0').delete();
    await expect(createPost()).rejects.toMatchObject({ details: { reason: 'rateLimited' } });
  });

  it('accepts a post again after a day', async () => {
    const { services, createPost } = await setUpPosts(MAX_POSTS_PER_DAY);
    services.clock.advanceTime(DAY_MS);
    await expect(createPost()).resolves.toBeDefined();
  });
});

describe('deletePost', () => {
  it('erases the text', async () => {
    const { functions, anna, listField } = await setUpPosts(1);
    await callFunction(functions.deletePost, anna.userId, { id: 'post-0' });
    expect(await listField('bulletinPosts', 'text')).toEqual([undefined]);
  });

  it('stops a delayed request from publishing the post', async () => {
    const { functions, anna, createPost } = await setUpWalker();
    await callFunction(functions.deletePost, anna.userId, { id: 'delayed' });
    await expect(createPost({ id: 'delayed' })).rejects.toMatchObject({
      details: { reason: 'invalidRequest' },
    });
  });

  it("refuses another user's post", async () => {
    const { functions } = await setUpPosts(1);
    await expect(
      callFunction(functions.deletePost, bruno.userId, { id: 'post-0' }),
    ).rejects.toMatchObject({ details: { reason: 'invalidRequest' } });
  });
});

describe('deleteExpiredTrailData', () => {
  it('deletes posts at 48 hours', async () => {
    const { services, functions, anna, listField } = await setUpWalker();
    await seedPost(services, anna, { ...position, text: 'recent', ageMinutes: 47 * 60 });
    await seedPost(services, anna, { ...position, text: 'expired', ageMinutes: 48 * 60 });
    await functions.deleteExpiredTrailData.run({ scheduleTime: '' });
    expect(await listField('bulletinPosts', 'text')).toEqual(['recent']);
  });

  it('deletes presence at 12 hours', async () => {
    const { services, functions, anna, listField } = await setUpWalker();
    await seedPresence(services, anna, { ...position, ageMinutes: 11 * 60 });
    await seedPresence(services, bruno, { ...position, ageMinutes: 12 * 60 });
    await functions.deleteExpiredTrailData.run({ scheduleTime: '' });
    expect(await listField('presence', 'displayName')).toEqual(['Anna']);
  });
});

it('copies a new display name to presence, posts and connections', async () => {
  const { services, anna, listField } = await setUpPosts(1);
  await seedPresence(services, anna, position);
  await seedConnection(services, [anna, bruno]);
  await services.firestore.doc(`users/${anna.userId}`).update({ displayName: 'Anita' });
  await propagateDisplayName(services, anna.userId);
  expect(await listField('presence', 'displayName')).toEqual(['Anita']);
  expect(await listField('bulletinPosts', 'authorName')).toEqual(['Anita']);
  expect(await listField('connections', `displayNames.${anna.userId}`)).toEqual(['Anita']);
});
