import { MINUTE_MS } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Session } from '../../controllers/session/Session';
import { chooseTrailVisibility } from '../../controllers/trail/trailVisibility';
import { useOffsetFormatter } from '../../hooks/trail/useOffsetFormatter';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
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
  const choice = useAsyncAction((isVisible: boolean) => chooseTrailVisibility(session, isVisible));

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
        <Button grow variant="tonal" label={t('intro.decline')} onPress={() => choice.run(false)} />
        <Button grow icon="eye" label={t('visibility.show')} onPress={() => choice.run(true)} />
      </Row>
    </ScreenScroll>
  );
}
