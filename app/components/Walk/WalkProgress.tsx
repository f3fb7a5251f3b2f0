import { isAtDestination, type Walk } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Column, ProgressBar, Row } from '../Common';

interface WalkProgressProps {
  walk: Walk;
  kmAlong: number;
  walkedKm: number;
}

export function WalkProgress({ walk, kmAlong, walkedKm }: WalkProgressProps) {
  const { t } = useTranslation('walk');
  const { formatKm } = useFormatter();
  const { startKm, endKm, endName: place } = walk;
  return (
    <Column gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <AppText variant="label">{t('progress.walked', { distance: formatKm(walkedKm) })}</AppText>
        <AppText variant="caption" color="textMuted">
          {isAtDestination(walk, kmAlong)
            ? t('active.arrived', { place })
            : t('distanceTo', { distance: formatKm(endKm - kmAlong), place })}
        </AppText>
      </Row>
      <ProgressBar fraction={(kmAlong - startKm) / (endKm - startKm)} label={t('progress.label')} />
    </Column>
  );
}
