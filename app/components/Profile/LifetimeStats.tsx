import { sumWalkedKm } from '@vieira/core';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsRestoring, useRecords } from '../../hooks/useRecords';
import { AppText, Column, IconTile, Row, Skeleton, type IconName } from '../Common';

interface StatProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
}

function Stat({ icon, tone, value, label }: StatProps) {
  return (
    <Row accessible style={styles.stat}>
      <IconTile icon={icon} tone={tone} size={32} />
      <Column gap="none" fill>
        <AppText variant="section" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        <AppText variant="small" color="textMuted">
          {label}
        </AppText>
      </Column>
    </Row>
  );
}

export function LifetimeStats() {
  const { t } = useTranslation('profile');
  const { formatKm, formatMeters, formatNumber } = useFormatter();
  const walks = useRecords('walks');
  const stageLogs = useRecords('stageLogs');
  const stampCount = useRecords('stamps').length;
  const isRestoring = useIsRestoring('stageLogs');
  if (isRestoring) return <Skeleton height={88} />;

  const listWalkLogs = (walkId: string) => stageLogs.filter((log) => log.walkId === walkId);
  const totalKm = sumBy(walks, (walk) => sumWalkedKm(walk, listWalkLogs(walk.id)));
  const ascentM = sumBy(stageLogs, (log) => log.ascentM);
  const stageCount = stageLogs.length;
  return (
    <Row wrap>
      <Stat icon="walk" tone="primary" value={formatKm(totalKm, 0)} label={t('stats.distance')} />
      <Stat
        icon="flag"
        tone="success"
        value={formatNumber(stageCount)}
        label={t('stats.stages', { count: stageCount })}
      />
      <Stat
        icon="trending-up"
        tone="info"
        value={formatMeters(ascentM)}
        label={t('stats.ascent')}
      />
      <Stat
        icon="ribbon"
        tone="warning"
        value={formatNumber(stampCount)}
        label={t('stats.stamps', { count: stampCount })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexBasis: '45%' } });
