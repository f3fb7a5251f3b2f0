import {
  FOLLOW_LINK_REFUSAL_REASONS,
  getFailureKind,
  getRefusalReason,
  type FollowLink,
  type FollowLinkRequest,
} from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { issueFollowLink } from '../../controllers/followers/invites';
import { requestPushPermission } from '../../controllers/followers/pushRegistration';
import { runInBackground } from '../../controllers/runtime/toasts';
import type { Session } from '../../controllers/session/Session';
import { useAsyncAction } from '../useAsyncAction';

/** Creates an invite and, if this phone has not answered yet, asks for notification permission. */
export function useFollowLinkIssuer(session: Session, onIssued: (link: FollowLink) => void) {
  const { t } = useTranslation(['followers', 'common']);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const action = useAsyncAction(
    async (request: FollowLinkRequest) => {
      setErrorMessage(null);
      onIssued(await issueFollowLink(session, request));
      runInBackground(session.runtime, requestPushPermission(session));
    },
    (error) => {
      const reason = getRefusalReason(error, FOLLOW_LINK_REFUSAL_REASONS);
      setErrorMessage(t(reason ? `refusal.${reason}` : `common:failure.${getFailureKind(error)}`));
    },
  );
  return { ...action, errorMessage, clearError: () => setErrorMessage(null) };
}
