// SKELETON(trail)
import type { Session } from '../session/Session';
/** Publishes, or removes, presence from `session.positionStore`. Never rejects. */
export async function publishPresence(_session: Session): Promise<void> {}
