import { useNavigation } from '@react-navigation/native';
import type { DayItem, Walk } from '@vieira/core';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { ListRow } from '../Common';
import { PlaceRow } from '../Places/PlaceRow';
import { EntryItem } from './EntryItem';
import { PhotoStrip } from './PhotoStrip';
import { StageLogItem } from './StageLogItem';

export interface DayItemContext {
  walk: Walk;
  latestStageLogId: string | undefined;
  onEditOvernightStop: (stageLogId: string) => void;
}

export function DayItemView({
  item,
  walk,
  latestStageLogId,
  onEditOvernightStop,
}: DayItemContext & { item: DayItem }) {
  const { t } = useTranslation(['journal', 'stamps']);
  const { formatKm } = useFormatter();
  const navigation = useNavigation();
  const isPaused = walk.status === 'paused';

  switch (item.type) {
    case 'stageLog':
      return (
        <StageLogItem
          stageLog={item.stageLog}
          isLatest={item.stageLog.id === latestStageLogId}
          onEditOvernightStop={onEditOvernightStop}
        />
      );
    case 'openStage':
      return (
        <ListRow
          icon={isPaused ? 'pause' : 'walk'}
          tone={isPaused ? 'warning' : 'solid'}
          title={t(isPaused ? 'days.pausedStage' : 'days.openStage')}
          subtitle={t('days.distanceSoFar', { distance: formatKm(item.km) })}
          onPress={() => navigation.navigate('ActiveWalk', { walkId: walk.id }, { pop: true })}
        />
      );
    case 'restDay':
      return (
        <ListRow icon="cafe" tone="info" title={t('days.rest')} subtitle={t('days.restDetail')} />
      );
    case 'photos':
      return (
        <View style={styles.photos}>
          <PhotoStrip photos={item.photos} />
        </View>
      );
    case 'entry':
      return <EntryItem entry={item.entry} photos={item.photos} />;
    case 'place':
      return <PlaceRow key={item.key} place={item.place} />;
    case 'stamps':
      return (
        <ListRow
          icon="ribbon"
          tone="warning"
          title={t('stamps:stampCount', { count: item.stamps.length })}
          subtitle={uniq(item.stamps.map(({ place }) => place)).join(' · ')}
          subtitleLineCount={2}
          onPress={() => navigation.navigate('WalkJournal', { walkId: walk.id, section: 'stamps' })}
        />
      );
  }
}

const styles = StyleSheet.create({ photos: { paddingVertical: SPACING.lg } });
