import { isStageOverdue, type OpenStage, type WalkDay } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import { openLocationSettings } from '../../controllers/walk/locationAccess';
import { restartLocationTask } from '../../controllers/walk/locationTask';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useRecordingProblem } from '../../hooks/walk/useRecordingProblem';
import { Notice } from '../Common';

function RecordingNotice({ session, stage }: { session: Session; stage: OpenStage | null }) {
  const { t } = useTranslation(['walk', 'common']);
  const problem = useRecordingProblem(stage);
  const restart = useAsyncAction(() => restartLocationTask(session));
  const settings = useAsyncAction(openLocationSettings);
  if (problem === null) return null;

  if (problem === 'noSignal' || problem === 'storage' || problem === 'task') {
    return (
      <Notice
        tone={problem === 'noSignal' ? 'warning' : 'danger'}
        title={t('phase.notRecording')}
        message={t(`notice.${problem}`)}
        action={problem === 'task' ? { label: t('common:retry'), onPress: restart.run } : undefined}
      />
    );
  }

  const action =
    problem === 'undetermined'
      ? { label: t('access.continue'), onPress: restart.run }
      : { label: t('common:openSettings'), onPress: () => settings.run(session.runtime, problem) };
  return (
    <Notice
      tone="danger"
      icon="location"
      title={t(`access.${problem}.title`)}
      message={t(`access.${problem}.message`)}
      action={action}
    />
  );
}

/** The problems that the walker should act on now. */
export function WalkNotices({ session, day }: { session: Session; day: WalkDay }) {
  const { stage, phase, otherPhoneKm } = day;
  const { t } = useTranslation('walk');
  const { formatDate, formatKm, formatMeters } = useFormatter();
  const now = useNow();
  const offsetM = stage?.position?.offsetM ?? 0;
  const offsetText =
    offsetM < 1000 ? formatMeters(Math.round(offsetM / 10) * 10) : formatKm(offsetM / 1000);
  return (
    <>
      {stage && isStageOverdue(stage, now) && (
        <Notice
          tone="warning"
          icon="moon"
          title={t('notice.overdueTitle', { date: formatDate(stage.date) })}
          message={t('notice.overdue')}
        />
      )}
      <RecordingNotice session={session} stage={stage} />
      {phase === 'recording' && stage?.isOffRoute && (
        <Notice
          tone="warning"
          icon="trail-sign"
          title={t('notice.offRouteTitle')}
          message={t('notice.offRoute', { distance: offsetText })}
        />
      )}
      {!stage && otherPhoneKm !== null && (
        <Notice
          icon="phone-portrait"
          title={t('notice.otherPhoneTitle')}
          message={t('notice.otherPhone', { distance: formatKm(otherPhoneKm) })}
        />
      )}
    </>
  );
}
