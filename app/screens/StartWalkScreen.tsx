import { findUnfinishedWalk, getDefaultSection, type Route, type Walk } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Notice,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SignInPrompt,
} from '../components/Common';
import { RouteCover } from '../components/Covers/RouteCover';
import { RouteAccessGuard } from '../components/Routes/RouteAccessGuard';
import { EndpointFields } from '../components/Walk/EndpointFields';
import { ExistingWalkActions } from '../components/Walk/ExistingWalkActions';
import { SectionPreview } from '../components/Walk/SectionPreview';
import { StartRecordingButton } from '../components/Walk/StartRecordingButton';
import { RADIUS } from '../constants/theme';
import type { Session } from '../controllers/session/Session';
import { planWalk, startRecording } from '../controllers/walk/walkLifecycle';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFormatter } from '../hooks/useFormatter';
import { useRecords } from '../hooks/useRecords';
import { useSession } from '../hooks/useSession';
import { useToast } from '../hooks/useToast';
import type { ScreenProps } from '../navigation/types';

interface StartWalkFormProps extends Pick<ScreenProps<'StartWalk'>, 'navigation'> {
  route: Route;
  stageId: string | undefined;
}

function ExistingWalkPreview({ route, walk }: { route: Route; walk: Walk }) {
  const { t } = useTranslation(['walk', 'common']);
  const start = { name: walk.startName, kmAlong: walk.startKm };
  const end = { name: walk.endName, kmAlong: walk.endKm };
  return (
    <>
      <Notice
        icon="walk"
        title={t('existing.title')}
        message={t('common:fromTo', { from: start.name, to: end.name })}
      />
      <SectionPreview route={route} section={{ start, end }} />
    </>
  );
}

function StartWalkForm({ route, stageId, navigation }: StartWalkFormProps) {
  const { t } = useTranslation('walk');
  const { language } = useFormatter();
  const session = useSession();
  const showToast = useToast();
  const [section, setSection] = useState(() => getDefaultSection(route, stageId));
  const [isNewWalkConfirmed, setIsNewWalkConfirmed] = useState(false);
  const existingWalk = findUnfinishedWalk(useRecords('walks'), route.id);

  function createWalk(owner: Session): Promise<string> {
    // Otherwise the new walk would be shown as `existingWalk` until this screen closes.
    setIsNewWalkConfirmed(true);
    return planWalk(owner, route, section);
  }

  function openWalk(walkId: string): void {
    navigation.popToTop();
    navigation.navigate('ActiveWalk', { walkId });
  }

  const planning = useAsyncAction(async (owner: Session) => {
    await createWalk(owner);
    showToast(t('start.saved'));
    navigation.popTo('Tabs', { screen: 'Journal' });
  });

  async function startNow(owner: Session): Promise<void> {
    const walkId = await createWalk(owner);
    await startRecording(owner, walkId);
    openWalk(walkId);
  }

  const header = (
    <ScreenHeader dismissal="close" title={t('start.title')} subtitle={route.name[language]} />
  );
  const cover = (
    <View style={styles.cover}>
      <RouteCover routeId={route.id} />
    </View>
  );

  if (existingWalk && !isNewWalkConfirmed) {
    return (
      <Screen
        header={header}
        footer={
          <ExistingWalkActions
            onContinue={() => openWalk(existingWalk.id)}
            onConfirmNewWalk={() => setIsNewWalkConfirmed(true)}
          />
        }
      >
        <ScreenScroll>
          {cover}
          <ExistingWalkPreview route={route} walk={existingWalk} />
        </ScreenScroll>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        session && (
          <>
            <Button
              grow
              variant="tonal"
              label={t('start.later')}
              isBusy={planning.isRunning}
              onPress={() => planning.run(session)}
            />
            <StartRecordingButton
              icon="walk"
              label={t('start.now')}
              walkId={null}
              onStart={() => startNow(session)}
            />
          </>
        )
      }
    >
      <ScreenScroll>
        {session ? (
          <>
            {cover}
            <EndpointFields route={route} section={section} onChange={setSection} />
            <SectionPreview route={route} section={section} />
          </>
        ) : (
          <SignInPrompt
            icon="walk"
            title={t('start.signInTitle')}
            message={t('start.signInMessage')}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

export function StartWalkScreen({ route: { params }, navigation }: ScreenProps<'StartWalk'>) {
  return (
    <RouteAccessGuard
      routeId={params.routeId}
      renderContent={(route) => (
        <StartWalkForm route={route} stageId={params.stageId} navigation={navigation} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.6, borderRadius: RADIUS.cover, overflow: 'hidden' },
});
