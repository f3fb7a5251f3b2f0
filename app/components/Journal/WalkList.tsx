import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { sortWalks } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useIsRestoring, useRecords } from '../../hooks/useRecords';
import { EmptyState, ScreenScroll, useScreenContentStyle } from '../Common';
import { RestoringJournal } from './RestoringJournal';
import { WalkCard } from './WalkCard';

export function WalkList() {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle();
  const walks = useRecords('walks');
  const isRestoring = useIsRestoring('walks');

  if (walks.length > 0) {
    return (
      <FlashList
        data={sortWalks(walks)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WalkCard walk={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
      />
    );
  }
  if (isRestoring) return <RestoringJournal />;
  return (
    <ScreenScroll>
      <EmptyState
        icon="book"
        accentIcons={['camera', 'ribbon']}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('common:chooseRoute'),
          icon: 'trail-sign',
          onPress: () => navigation.navigate('Tabs', { screen: 'Routes' }),
        }}
      />
    </ScreenScroll>
  );
}
