import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthMode } from '../components/Auth/authMode';
import { CodeSignInForm } from '../components/Auth/CodeSignInForm';
import { PasswordResetForm } from '../components/Auth/PasswordResetForm';
import { PasswordSignInForm } from '../components/Auth/PasswordSignInForm';
import { SignUpForm } from '../components/Auth/SignUpForm';
import {
  AppText,
  GradientCard,
  OfflineBanner,
  Row,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../components/Common';
import { ScallopMark } from '../components/Covers/ScallopMark';
import { useRuntime } from '../hooks/useRuntime';
import { useSession } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import type { ScreenProps } from '../navigation/types';

const FORMS = {
  signIn: PasswordSignInForm,
  signUp: SignUpForm,
  reset: PasswordResetForm,
  code: CodeSignInForm,
};

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const { sessionStore } = useRuntime();
  const session = useSession();
  const [form, setForm] = useState<{ mode: AuthMode; email: string }>({
    mode: 'signIn',
    email: '',
  });
  const Form = FORMS[form.mode];

  useEffect(() => {
    if (!session) return;
    const { pendingAction } = sessionStore.getState();
    sessionStore.setState({ pendingAction: null });
    navigation.goBack();
    pendingAction?.(session);
  }, [navigation, session, sessionStore]);

  return (
    <Screen header={<ScreenHeader dismissal="close" title={t(`${form.mode}.title`)} />}>
      <OfflineBanner message={t('offline')} />
      <ScreenScroll>
        <GradientCard gradient="dusk">
          <Row gap="md">
            <ScallopMark size={44} color={colors.onPrimary} />
            <AppText variant="label" color="onPrimary" style={{ flex: 1 }}>
              {t(`${form.mode}.intro`)}
            </AppText>
          </Row>
        </GradientCard>
        <Form initialEmail={form.email} onModeChange={(mode, email) => setForm({ mode, email })} />
      </ScreenScroll>
    </Screen>
  );
}
