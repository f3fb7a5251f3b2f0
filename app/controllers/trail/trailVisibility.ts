import type { Session } from '../session/Session';
import { updateUserSettings } from '../session/userSettings';
import { trailFlags } from './trailStores';

/** Stores the user's choice, which also answers the first-visit explanation. */
export async function chooseTrailVisibility(
  session: Session,
  visibleOnTrail: boolean,
): Promise<void> {
  if (session.userStore.getState().visibleOnTrail !== visibleOnTrail) {
    await updateUserSettings(session, { visibleOnTrail });
  }
  trailFlags.getStore(session).setState({ hasSeenIntro: true });
}
