import { createFcmSender } from './createFcmSender';

const MESSAGE = { title: 'Jonas', body: 'Hi', payload: { pairId: 'pair' } };

function sendPush(send: jest.Mock) {
  return createFcmSender({ send }).sendPush({ provider: 'fcm', value: 'token' }, MESSAGE);
}

it('sends the payload as JSON in data.body, on the messages channel', async () => {
  const send = jest.fn();
  await sendPush(send);
  expect(send).toHaveBeenCalledWith({
    token: 'token',
    notification: { title: 'Jonas', body: 'Hi' },
    data: { body: '{"pairId":"pair"}' },
    android: { priority: 'high', notification: { channelId: 'messages' } },
  });
});

it('reports an unregistered token as expired', async () => {
  const send = jest.fn().mockRejectedValue({ code: 'messaging/registration-token-not-registered' });
  expect(await sendPush(send)).toBe('tokenExpired');
});

it('rejects on any other error', async () => {
  const error = { code: 'messaging/server-unavailable' };
  await expect(sendPush(jest.fn().mockRejectedValue(error))).rejects.toBe(error);
});
