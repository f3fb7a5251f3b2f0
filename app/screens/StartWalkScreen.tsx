import { getDefaultSection, type Route } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Screen, ScreenHeader, ScreenScroll, SignInPrompt } from '../components/Common';
import { RouteCover } from '../components/Covers/RouteCover';
import { RouteAccessGuard } from '../components/Routes/RouteAccessGuard';
import { EndpointFields } from '../components/Walk/EndpointFields';
import { SectionPreview } from '../components/Walk/SectionPreview';
import { StartRecordingButton } from '../components/Walk/StartRecordingButton';
import { RADIUS } from '../constants/theme';
import type { Session } from '../controllers/session/Session';
import { planWalk, startRecording } from '../controllers/walk/walkLifecycle';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFormatter } from '../hooks/useFormatter';
import { useSession } from '../hooks/useSession';
import { useToast } from '../hooks/useToast';
import type { ScreenProps } from '../navigation/types';

interface StartWalkFormProps extends Pick<ScreenProps<'StartWalk'>, 'navigation'> {
  route: Route;
  stageId: string | undefined;
}

function StartWalkForm({ route, stageId, navigation }: StartWalkFormProps) {
  const { t } = useTranslation('walk');
  const { language } = useFormatter();
  const session = useSession();
  const showToast = useToast();
  const [section, setSection] = useState(() => getDefaultSection(route, stageId));

  const planning = useAsyncAction(async (owner: Session) => {
    await planWalk(owner, route, section);
    showToast(t('start.saved'));
    navigation.popTo('Tabs', { screen: 'Journal' });
  });

  async function startNow(owner: Session): Promise<void> {
    const walkId = await planWalk(owner, route, section);
    await startRecording(owner, walkId);
    navigation.popToTop();
    navigation.navigate('ActiveWalk', { walkId });
  }

  return (
    <Screen
      header={
        <ScreenHeader dismissal="close" title={t('start.title')} subtitle={route.name[language]} />
      }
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
            <View style={styles.cover}>
              <RouteCover routeId={route.id} />
            </View>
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
