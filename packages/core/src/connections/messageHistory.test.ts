import { range } from 'es-toolkit';
import {
  addMessages,
  addNewestPage,
  addOlderPage,
  EMPTY_MESSAGE_HISTORY,
  truncateHistory,
  type MessageHistory,
} from './messageHistory';

function createPage(firstSentAt: number, lastSentAt: number) {
  return range(firstSentAt, lastSentAt + 1)
    .map((sentAt) => ({ id: `m${sentAt}`, pairId: 'pair', senderId: 'anna', text: 'Hola', sentAt }))
    .reverse();
}

const listTimes = ({ messages }: MessageHistory) => messages.map(({ sentAt }) => sentAt);
const firstTenMessages = addNewestPage(EMPTY_MESSAGE_HISTORY, createPage(1, 10));

it('has no older messages after a partial first page', () => {
  expect(firstTenMessages.hasOlderMessages).toBe(false);
});

it('joins a page that overlaps the history without duplicates', () => {
  expect(listTimes(addNewestPage(firstTenMessages, createPage(6, 35)))).toEqual(range(1, 36));
});

it('drops the messages before a gap, so that paging refetches them', () => {
  const history = addNewestPage(firstTenMessages, createPage(21, 50));
  expect(listTimes(history)).toEqual(range(21, 51));
  expect(history.hasOlderMessages).toBe(true);
});

it('detects a gap although a sent message overlaps the page', () => {
  const history = addMessages(firstTenMessages, createPage(50, 50));
  expect(listTimes(addNewestPage(history, createPage(21, 50)))).toEqual(range(21, 51));
});

it('ends paging at a partial older page', () => {
  const history = addNewestPage(EMPTY_MESSAGE_HISTORY, createPage(21, 50));
  expect(addOlderPage(history, createPage(1, 20)).hasOlderMessages).toBe(false);
});

it('marks a truncated history as having older messages', () => {
  expect(truncateHistory(firstTenMessages, 5).hasOlderMessages).toBe(true);
});
