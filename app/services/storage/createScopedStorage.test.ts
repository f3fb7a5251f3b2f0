import * as z from 'zod';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createScopedStorage } from './createScopedStorage';

function createFixture() {
  const storage = createFakeStorage();
  const openScope = (scope: string) =>
    createScopedStorage({ storage, createId: () => 'id' }, scope);
  return { storage, openScope, scoped: openScope('users/anna') };
}

it('reads a value in format version 1', async () => {
  const { storage, scoped } = createFixture();
  await storage.setItem('users/anna/language', '{"version":1,"value":"it"}');
  expect(await scoped.readValue('language', z.string())).toBe('it');
});

it('hides values from a scope with the same prefix', async () => {
  const { openScope, scoped } = createFixture();
  await scoped.writeValue('note', 'private');
  expect(await openScope('users/ann').readValues('', z.string())).toEqual([]);
});

describe.each([
  ['truncated JSON', '{"version":1,"val'],
  ['a later format version', '{"version":2,"value":"text"}'],
  ['a value of the wrong type', '{"version":1,"value":7}'],
])('with %s', (_description, text) => {
  async function readUnreadableValue() {
    const fixture = createFixture();
    await fixture.storage.setItem('users/anna/note', text);
    await fixture.scoped.readValue('note', z.string());
    return fixture;
  }

  it('reports the value', async () => {
    const { scoped } = await readUnreadableValue();
    expect(await scoped.countUnreadableValues()).toBe(1);
  });

  it('keeps the value when its key is written again', async () => {
    const { storage, scoped } = await readUnreadableValue();
    await scoped.writeValue('note', 'replacement');
    expect([...storage.values.values()]).toContain(text);
  });
});

it('rejects with a storage failure when the disk is full', async () => {
  const { storage, scoped } = createFixture();
  storage.capacityBytes = 0;
  await expect(scoped.writeValue('note', 'text')).rejects.toMatchObject({ kind: 'storage' });
});
