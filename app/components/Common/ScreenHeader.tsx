import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** `back` for a pushed screen, `close` for one that slides up, omitted for a tab. */
  dismissal?: 'back' | 'close';
  /** Icon buttons at the end of the title row. */
  actions?: ReactNode;
  /** Shown under the title, such as a `SegmentedControl`. */
  children?: ReactNode;
}

/** The surface at the top of a screen, clear of the status bar. */
export function HeaderBar({ children }: { children: ReactNode }) {
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  return <Column style={[useStyles().bar, { paddingTop }]}>{children}</Column>;
}

export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, subtitle, icon, dismissal, actions, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  return (
    <HeaderBar>
      <Row gap="md">
        {dismissal === 'back' && (
          <IconButton icon="arrow-back" label={t('back')} onPress={goBack} />
        )}
        <Column gap="none" fill>
          <Row>
            {icon && <Icon name={icon} size={24} color="primary" />}
            <AppText
              role="heading"
              variant={dismissal === 'back' ? 'heading' : 'title'}
              color={dismissal === 'back' ? 'primaryText' : 'primary'}
              numberOfLines={2}
            >
              {title}
            </AppText>
          </Row>
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {actions && <Row>{actions}</Row>}
        {dismissal === 'close' && <IconButton icon="close" label={t('close')} onPress={goBack} />}
      </Row>
      {children}
    </HeaderBar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
