import { AppError, reportAbuseCallable, setUserBlockedCallable } from '@vieira/core';
import { flushPromises } from '../../../test/utils/flushPromises';
import { GIULIA, startConnectedSession } from '../../../test/utils/startConnectedSession';
import { startSession } from '../../../test/utils/startRuntime';
import { loadHistory } from './messageHistories';
import { sendMessage } from './messages';
import { getHiddenUserIds, reportAbuse, setUserBlocked } from './moderation';

it('sends messages written offline in order after a restart', async () => {
  const { services, session, pairId } = await startConnectedSession();
  services.connectivity.setOnline(false);
  for (const text of ['one', 'two', 'three']) await sendMessage(session, pairId, text);
  session.runtime.stopRuntime();

  services.connectivity.setOnline(true);
  await (await startSession(services)).queue.flushOperations();
  expect(services.messageBackend.store.getState().messages.map(({ text }) => text)).toEqual([
    'one',
    'two',
    'three',
  ]);
});

it('holds back a message while an earlier one waits for a retry', async () => {
  const { services, session, pairId } = await startConnectedSession();
  jest
    .spyOn(services.messageBackend, 'createMessage')
    .mockRejectedValueOnce(new AppError('timeout', 'No response'));
  await sendMessage(session, pairId, 'one');
  await sendMessage(session, pairId, 'two');
  await session.queue.flushOperations();
  expect(services.messageBackend.store.getState().messages).toEqual([]);
});

it('keeps a message of an unopened conversation readable after an offline restart', async () => {
  const { services, session, pairId, receiveMessage } = await startConnectedSession();
  await receiveMessage('Buen Camino');
  session.runtime.stopRuntime();

  services.connectivity.setOnline(false);
  const history = await loadHistory(await startSession(services), pairId);
  expect(history.messages).toMatchObject([{ text: 'Buen Camino' }]);
});

it('erases the stored messages when the connection ends', async () => {
  const { services, pairId, receiveMessage } = await startConnectedSession();
  await receiveMessage('Buen Camino');
  services.messageBackend.store.setState({ connections: [] });
  await flushPromises();
  expect((await services.storage.getAllKeys()).filter((key) => key.includes(pairId))).toEqual([]);
});

it('hides a user who is blocked offline', async () => {
  const { services, session } = await startConnectedSession();
  services.connectivity.setOnline(false);
  await setUserBlocked(session, GIULIA, true);
  expect(getHiddenUserIds(session)).toContain(GIULIA.userId);
});

it('holds back a block until the report before it has been sent', async () => {
  const { services, session } = await startConnectedSession();
  const handleBlock = jest.fn(() => null);
  services.functionClient.setHandler(setUserBlockedCallable, handleBlock);
  services.functionClient.setHandler(reportAbuseCallable, () =>
    Promise.reject(new AppError('timeout', 'No response')),
  );
  await reportAbuse(session, {
    reportedUserId: GIULIA.userId,
    postId: null,
    reason: 'spam',
    details: '',
  });
  await setUserBlocked(session, GIULIA, true);
  await session.queue.flushOperations();
  expect(handleBlock).not.toHaveBeenCalled();
});
