import { StackActions, useNavigation } from '@react-navigation/native';
import type { WalkDay } from '@vieira/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import { discardStage, finishWalk, pauseWalk } from '../../controllers/walk/walkLifecycle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from '../Common';

export function ActiveWalkMenu({ session, day }: { session: Session; day: WalkDay }) {
  const { walk, route, stage, phase, guideStage } = day;
  const { t } = useTranslation(['walk', 'common']);
  const { language, formatKm } = useFormatter();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'discard' | 'finish' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const pause = useAsyncAction(() => pauseWalk(session));

  async function confirmFinish(): Promise<void> {
    await finishWalk(session, walk.id);
    navigation.dispatch(StackActions.replace('Recap', { walkId: walk.id }));
  }

  const actions = compact<SheetAction | false | null>([
    {
      title: t('active.openJournal'),
      icon: 'book',
      onPress: () => navigation.navigate('WalkJournal', { walkId: walk.id }, { pop: true }),
    },
    guideStage && {
      title: t('active.stageGuide'),
      icon: 'partly-sunny',
      tone: 'info',
      onPress: () =>
        navigation.navigate('StageDetail', { routeId: route.id, stageId: guideStage.id }),
    },
    phase === 'betweenStages' && {
      title: t('active.pauseWalk'),
      subtitle: t('active.pauseWalkDetail'),
      icon: 'pause',
      tone: 'warning',
      onPress: pause.run,
    },
    phase !== 'planned' && {
      title: t('finish.action'),
      icon: 'trophy',
      tone: 'success',
      onPress: () => setOpenSheet('finish'),
    },
    stage && {
      title: t('discard.action'),
      icon: 'trash',
      tone: 'danger',
      onPress: () => setOpenSheet('discard'),
    },
  ]);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="surface"
        label={t('common:more')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={route.name[language]}
        subtitle={t('common:fromTo', { from: walk.startName, to: walk.endName })}
        actions={actions}
      />
      <ConfirmSheet
        isOpen={openSheet === 'finish'}
        onClose={closeSheet}
        title={t('finish.title')}
        message={t('finish.message')}
        confirmLabel={t('finish.action')}
        confirmIcon="trophy"
        onConfirm={confirmFinish}
      />
      <ConfirmSheet
        isDestructive
        isOpen={openSheet === 'discard'}
        onClose={closeSheet}
        title={t('discard.title')}
        message={t('discard.message', { distance: formatKm(stage?.distanceKm ?? 0) })}
        confirmLabel={t('common:discard')}
        confirmIcon="trash"
        onConfirm={() => discardStage(session, walk.id)}
      />
    </>
  );
}
