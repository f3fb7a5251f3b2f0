import {
  DAY_MS,
  MAX_ENCOURAGEMENT_LENGTH,
  MAX_ENCOURAGEMENTS_PER_DAY,
  MAX_SENDER_NAME_LENGTH,
} from '@vieira/core';
import { range } from 'es-toolkit';
import { createFollowHarness, type FollowHarness } from './followHarness';

const PUSH_TOKEN = { provider: 'fcm', value: 'phone' } as const;

async function listMessages({ services }: FollowHarness) {
  const { docs } = await services.firestore.collection('encouragements').get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

it.each(['planned', 'active', 'paused'] as const)(
  'stores a message under a %s walk',
  async (status) => {
    const harness = await createFollowHarness({ status });
    await harness.submitMessage({ text: 'Ultreia!' });
    expect(await listMessages(harness)).toMatchObject([
      { walkId: harness.walk.id, inviteId: harness.invite.id, text: 'Ultreia!', readAt: null },
    ]);
  },
);

it('stores a concurrent double submit once', async () => {
  const harness = await createFollowHarness();
  await Promise.all([harness.submitMessage(), harness.submitMessage()]);
  expect(await listMessages(harness)).toHaveLength(1);
});

it('stores a different text from the same form', async () => {
  const harness = await createFollowHarness();
  await harness.submitMessage({ text: 'First' });
  await harness.submitMessage({ text: 'Second' });
  expect(await listMessages(harness)).toHaveLength(2);
});

it('pushes once for each message, in the walker’s language', async () => {
  const harness = await createFollowHarness({ user: { language: 'es' } });
  const { firestore, pushSender } = harness.services;
  await firestore.collection('pushTokens').add({ ...PUSH_TOKEN, ownerId: harness.walk.ownerId });

  await harness.submitMessage();
  await harness.submitMessage();

  const [message] = await listMessages(harness);
  expect(await pushSender.listPushes(PUSH_TOKEN)).toMatchObject([
    {
      title: 'Ánimos de Mum',
      body: 'Hi',
      payload: { walkId: harness.walk.id, encouragementId: message?.id },
    },
  ]);
});

it('remembers the sender’s name', async () => {
  const harness = await createFollowHarness();
  const { headers } = await harness.submitMessage({ senderName: 'Mamá' });
  const [cookie = ''] = String(headers.get('Set-Cookie')).split(';');
  expect(await harness.fetchText('', { headers: { cookie } })).toContain('value="Mamá"');
});

it.each([
  ['emoji', '🥾'.repeat(MAX_ENCOURAGEMENT_LENGTH)],
  ['line break', `a${'\r\n'.repeat(MAX_ENCOURAGEMENT_LENGTH - 2)}b`],
])('counts each %s as one character', async (_name, text) => {
  const harness = await createFollowHarness();
  expect((await harness.submitMessage({ text })).status).toBe(303);
});

it.each([
  ['a blank text', 'text', ' \n '],
  ['a blank name', 'senderName', ''],
  ['a long text', 'text', 'x'.repeat(MAX_ENCOURAGEMENT_LENGTH + 1)],
  ['a long name', 'senderName', 'x'.repeat(MAX_SENDER_NAME_LENGTH + 1)],
])('refuses %s and keeps it in the form', async (_name, field, value) => {
  const harness = await createFollowHarness();
  const response = await harness.submitMessage({ [field]: value });
  expect(response.status).toBe(422);
  expect(await response.text()).toContain(
    field === 'text' ? `${value}</textarea` : `value="${value}"`,
  );
});

it('refuses a message to a finished walk and keeps its text', async () => {
  const harness = await createFollowHarness({ status: 'finished' });
  const page = await (await harness.submitMessage({ text: 'Well done' })).text();

  expect(page).toContain('Walk finished, so new messages');
  expect(page).toContain('Well done</textarea');
  expect(await listMessages(harness)).toEqual([]);
});

describe('at the daily limit', () => {
  let harness: FollowHarness;

  beforeEach(async () => {
    harness = await createFollowHarness();
    for (const index of range(MAX_ENCOURAGEMENTS_PER_DAY)) {
      await harness.submitMessage({ text: `Message ${index}` });
    }
  });

  it('refuses the next message', async () => {
    expect((await harness.submitMessage()).status).toBe(429);
    expect(await listMessages(harness)).toHaveLength(MAX_ENCOURAGEMENTS_PER_DAY);
  });

  it('accepts a message a day later', async () => {
    harness.services.clock.advanceTime(DAY_MS);
    expect((await harness.submitMessage()).status).toBe(303);
  });
});
