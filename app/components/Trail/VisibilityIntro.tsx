import { MINUTE_MS } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Session } from '../../controllers/session/Session';
import { useTrailVisibility } from '../../hooks/trail/useTrailVisibility';
import { useFormatter } from '../../hooks/useFormatter';
import { useOffsetFormatter } from '../../hooks/useOffsetFormatter';
import {
  AppText,
  Avatar,
  Button,
  Column,
  GradientCard,
  ListCard,
  ListRow,
  Row,
  ScreenScroll,
} from '../Common';

const EXAMPLE_OFFSET_KM = 2;
const EXAMPLE_AGE_MS = 4 * MINUTE_MS;

const TOPICS = [
  { name: 'position', icon: 'shield-checkmark', tone: 'success' },
  { name: 'audience', icon: 'people', tone: 'info' },
  { name: 'control', icon: 'eye-off', tone: 'warning' },
] as const;

export function VisibilityIntro({ session }: { session: Session }) {
  const { t } = useTranslation('trail');
  const { formatAge } = useFormatter();
  const { formatOffset } = useOffsetFormatter();
  const { displayName } = useStore(session.userStore);
  const { setIsVisible } = useTrailVisibility(session);

  return (
    <ScreenScroll>
      <GradientCard gradient="dusk">
        <AppText role="heading" variant="section" color="onPrimary">
          {t('intro.title')}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {t('intro.preview')}
        </AppText>
        <ListCard>
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={formatAge(0, EXAMPLE_AGE_MS)}
            trailing={<AppText variant="bodyStrong">{formatOffset(EXAMPLE_OFFSET_KM)}</AppText>}
          />
        </ListCard>
      </GradientCard>
      <Column gap="none" style={{ flexGrow: 1 }}>
        {TOPICS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`intro.${name}.title`)}
            subtitle={t(`intro.${name}.message`)}
          />
        ))}
      </Column>
      <Row wrap>
        <Button
          grow
          variant="tonal"
          label={t('intro.decline')}
          onPress={() => setIsVisible(false)}
        />
        <Button grow icon="eye" label={t('visibility.show')} onPress={() => setIsVisible(true)} />
      </Row>
    </ScreenScroll>
  );
}
