import { useStore } from 'zustand';
import type { Session } from '../../controllers/session/Session';
import { chooseTrailVisibility } from '../../controllers/trail/trailVisibility';
import { useAsyncAction } from '../useAsyncAction';

export function useTrailVisibility(session: Session) {
  const isVisible = useStore(session.userStore, (user) => user.visibleOnTrail);
  const choice = useAsyncAction((value: boolean) => chooseTrailVisibility(session, value));
  return { isVisible, setIsVisible: choice.run };
}
