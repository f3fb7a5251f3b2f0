import type { WalkDay } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import { pauseWalk, startRecording } from '../../controllers/walk/walkLifecycle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../Common';
import { EndStageSheet } from './EndStageSheet';
import { StartRecordingButton } from './StartRecordingButton';

/** The buttons at the bottom of the Active walk screen. */
export function WalkControls({ session, day }: { session: Session; day: WalkDay }) {
  const { walk, stage, phase } = day;
  const { t } = useTranslation('walk');
  const [isEnding, setIsEnding] = useState(false);
  const pause = useAsyncAction(() => pauseWalk(session));
  const startProps = { walkId: walk.id, onStart: () => startRecording(session, walk.id) };

  if (!stage) {
    const label = phase === 'planned' ? t('start.now') : t('active.startStage');
    return <StartRecordingButton {...startProps} icon="walk" label={label} />;
  }
  return (
    <>
      {phase === 'recording' ? (
        <Button variant="tonal" icon="pause" label={t('active.pause')} onPress={pause.run} />
      ) : (
        <StartRecordingButton {...startProps} icon="play" label={t('active.resume')} />
      )}
      <Button
        grow
        variant={phase === 'recording' ? 'primary' : 'tonal'}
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
