import { useTranslation } from 'react-i18next';
import { useRequireSession } from '../../hooks/useSession';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** What a guest sees in place of content that needs an account. */
export function SignInPrompt(props: Omit<EmptyStateProps, 'action'>) {
  const { t } = useTranslation('auth');
  const requireSession = useRequireSession();
  return (
    <EmptyState
      {...props}
      action={{ label: t('signIn.action'), icon: 'log-in-outline', onPress: requireSession }}
    />
  );
}
