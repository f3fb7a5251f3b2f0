import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { buildPassportPages } from '@vieira/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsRestoring, useRecord, useWalkRecords } from '../../hooks/useRecords';
import { AppText, Button, Column, Screen, Skeleton } from '../Common';
import { FailedUploadBanner } from '../Photos/UploadStatus';
import { CompostelaCard } from './CompostelaCard';
import { PassportCover } from './PassportCover';
import { PassportPage } from './PassportPage';

/** A walk's stamps as passport pages, with its own footer. Render it as the body of a `Screen`. */
export function StampPassport({ walkId }: { walkId: string }) {
  const { t } = useTranslation('stamps');
  const navigation = useNavigation();
  const walk = useRecord('walks', walkId);
  const stamps = useWalkRecords('stamps', walkId);
  const isLoading = useIsRestoring('stamps') && stamps.length === 0;
  const pages = useMemo(() => (isLoading ? [] : buildPassportPages(stamps)), [isLoading, stamps]);
  const openEditor = (stampId?: string) => navigation.navigate('StampEditor', { walkId, stampId });
  if (!walk) return null;

  return (
    <Screen
      header={<FailedUploadBanner collection="stamps" records={stamps} />}
      footer={<Button grow icon="ribbon" label={t('add')} onPress={() => openEditor()} />}
    >
      <FlashList
        data={pages}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column style={styles.item}>
            <PassportCover walk={walk} stampCount={stamps.length} />
            {!isLoading && <CompostelaCard walk={walk} />}
          </Column>
        }
        ListEmptyComponent={<Skeleton height={360} style={styles.skeleton} />}
        ListFooterComponent={
          <AppText variant="small" color="textMuted" align="center">
            {t('disclaimer')}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <PassportPage stamps={item} pageNumber={index + 1} onOpenStamp={openEditor} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  item: { paddingBottom: SPACING.md },
  skeleton: { marginBottom: SPACING.md },
});
