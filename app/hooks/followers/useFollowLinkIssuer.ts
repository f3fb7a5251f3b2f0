import {
  FOLLOW_LINK_REFUSAL_REASONS,
  getRefusalReason,
  type FollowLink,
  type FollowLinkRequest,
} from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { issueFollowLink } from '../../controllers/followers/invites';
import { requestPushPermission } from '../../controllers/push/pushRegistration';
import { runInBackground } from '../../controllers/runtime/toasts';
import type { Session } from '../../controllers/session/Session';
import { useFormAction } from '../useFormAction';

/** Creates an invite and, if this phone has not answered yet, asks for notification permission. */
export function useFollowLinkIssuer(session: Session, onIssued: (link: FollowLink) => void) {
  const { t } = useTranslation('followers');
  return useFormAction(
    async (request: FollowLinkRequest) => {
      onIssued(await issueFollowLink(session, request));
      runInBackground(session.runtime, requestPushPermission(session));
    },
    (error) => {
      const reason = getRefusalReason(error, FOLLOW_LINK_REFUSAL_REASONS);
      return reason && t(`refusal.${reason}`);
    },
  );
}
