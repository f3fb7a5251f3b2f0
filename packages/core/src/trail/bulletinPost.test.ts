import { HOUR_MS } from '../common';
import { isPostVisible } from './bulletinPost';

const post = { routeId: 'frances', kmAlong: 100, expiresAt: 48 * HOUR_MS };

it.each([
  [74.5, false],
  [75, true],
  [125, true],
  [125.5, false],
])('a post at km 100 is visible from km %d: %s', (kmAlong, expected) => {
  expect(isPostVisible(post, { routeId: 'frances', kmAlong }, 0)).toBe(expected);
});

it.each([
  [post.expiresAt - 1, true],
  [post.expiresAt, false],
])('a post is visible at time %d: %s', (now, expected) => {
  expect(isPostVisible(post, post, now)).toBe(expected);
});

it('hides a post from another route', () => {
  expect(isPostVisible(post, { routeId: 'norte', kmAlong: 100 }, 0)).toBe(false);
});
