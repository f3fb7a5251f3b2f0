// SKELETON(trail)
import type { Clock } from '@vieira/core';
import type { MessageBackend } from '../../app/services/messages/MessageBackend';
export function createFakeMessageBackend(_dependencies: { clock: Clock }): MessageBackend {
  return {};
}
