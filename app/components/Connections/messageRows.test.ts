import { buildMessageRows } from './messageRows';

const getTime = (day: number, hour: number, minute: number) =>
  new Date(2027, 4, day, hour, minute).getTime();
const fields = { pairId: 'pair', text: 'Hola' };
const createMessage = (id: string, sentAt: number) => ({ ...fields, id, senderId: 'anna', sentAt });
const createQueuedMessage = (id: string) => ({ ...fields, id, queueKey: id, hasFailed: false });

it('starts each local day with a separator', () => {
  const messages = [createMessage('a', getTime(10, 23, 59)), createMessage('b', getTime(11, 0, 1))];
  const rows = buildMessageRows(messages, [createQueuedMessage('c')], getTime(11, 9, 0));
  expect(rows.map(({ separatorDate }) => separatorDate)).toEqual([
    '2027-05-10',
    '2027-05-11',
    null,
  ]);
});

it('ends a group after a pause', () => {
  const messages = [0, 1, 30].map((minute) => createMessage(`m${minute}`, getTime(10, 9, minute)));
  expect(buildMessageRows(messages, [], 0).map(({ isGroupEnd }) => isGroupEnd)).toEqual([
    false,
    true,
    true,
  ]);
});

it('shows a message once when it is stored but still queued', () => {
  expect(buildMessageRows([createMessage('a', 0)], [createQueuedMessage('a')], 0)).toHaveLength(1);
});
