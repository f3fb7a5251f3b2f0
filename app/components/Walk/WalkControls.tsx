import { isStageOverdue, type WalkDay } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import { pauseWalk, startRecording } from '../../controllers/walk/walkLifecycle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow } from '../../hooks/useNow';
import { Button } from '../Common';
import { EndStageSheet } from './EndStageSheet';
import { StartRecordingButton } from './StartRecordingButton';

/** The buttons at the bottom of the Active walk screen. */
export function WalkControls({ session, day }: { session: Session; day: WalkDay }) {
  const { walk, stage, phase } = day;
  const { t } = useTranslation('walk');
  const now = useNow();
  const [isEnding, setIsEnding] = useState(false);
  const pause = useAsyncAction(() => pauseWalk(session));
  const startProps = { walkId: walk.id, onStart: () => startRecording(session, walk.id) };

  if (!stage) {
    const label = phase === 'planned' ? t('start.now') : t('active.startStage');
    return <StartRecordingButton {...startProps} icon="walk" label={label} />;
  }
  const isEndingPrimary = phase === 'recording' || isStageOverdue(stage, now);
  return (
    <>
      {phase === 'recording' ? (
        <Button variant="tonal" icon="pause" label={t('active.pause')} onPress={pause.run} />
      ) : (
        <StartRecordingButton
          {...startProps}
          variant={isEndingPrimary ? 'tonal' : 'primary'}
          icon="play"
          label={t('active.resume')}
        />
      )}
      <Button
        grow
        variant={isEndingPrimary ? 'primary' : 'tonal'}
        icon="flag"
        label={t('endStage.action')}
        onPress={() => setIsEnding(true)}
      />
      <EndStageSheet
        session={session}
        day={day}
        stage={stage}
        isOpen={isEnding}
        onClose={() => setIsEnding(false)}
      />
    </>
  );
}
