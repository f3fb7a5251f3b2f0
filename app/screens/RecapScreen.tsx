import { useNavigation } from '@react-navigation/native';
import type { Walk } from '@vieira/core';
import { compact, sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  HeroScreen,
  MissingContentScreen,
  SectionHeader,
} from '../components/Common';
import { CoverCaption } from '../components/Covers/CoverCaption';
import { PhotoStrip } from '../components/Journal/PhotoStrip';
import { WalkCover } from '../components/Photos/WalkCover';
import { RecapHighlights } from '../components/Recap/RecapHighlights';
import { RecapMap } from '../components/Recap/RecapMap';
import { RecapStats } from '../components/Recap/RecapStats';
import { ShareRecapSheet } from '../components/Recap/ShareRecapSheet';
import { RADIUS, SPACING } from '../constants/theme';
import { useWalkJournal } from '../hooks/journal/useWalkJournal';
import { useWalkSummary } from '../hooks/journal/useWalkSummary';
import { useRecord } from '../hooks/useRecords';
import type { ScreenProps } from '../navigation/types';

function Recap({ walk }: { walk: Walk }) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const journal = useWalkJournal(walk);
  const summary = useWalkSummary(walk);
  const stageLogs = useMemo(() => sortBy(journal.stageLogs, ['startedAt']), [journal.stageLogs]);
  const photos = useMemo(() => sortBy(journal.photos, ['takenAt']), [journal.photos]);
  const [isSharing, setIsSharing] = useState(false);

  const hero = (
    <>
      <WalkCover walk={walk} variant="hero" />
      <CoverCaption style={styles.caption}>
        <AppText variant="label" color="onPrimary" numberOfLines={2}>
          {compact([summary.title, summary.dateRange]).join(' · ')}
        </AppText>
        <AppText role="heading" variant="title" color="onPrimary" numberOfLines={3}>
          {t(`recap.title.${summary.outcome}`, { place: summary.reachedName })}
        </AppText>
      </CoverCaption>
    </>
  );

  return (
    <HeroScreen
      hero={hero}
      heroKind="image"
      heroHeight={310}
      title={summary.title}
      action={{
        icon: 'book',
        label: t('recap.openJournal'),
        onPress: () => navigation.navigate('WalkJournal', { walkId: walk.id }, { pop: true }),
      }}
      footer={
        <Button
          grow
          icon="share-outline"
          label={t('recap.share')}
          onPress={() => setIsSharing(true)}
        />
      }
    >
      <RecapStats journal={journal} summary={summary} />
      <SectionHeader icon="images" title={t('count.photos', { count: photos.length })} />
      {photos.length > 0 ? (
        <PhotoStrip photos={photos} maxTileCount={4} />
      ) : (
        <AppText variant="caption" color="textMuted">
          {t('recap.noPhotos')}
        </AppText>
      )}
      <RecapMap stageLogs={stageLogs} startName={walk.startName} endName={summary.reachedName} />
      <RecapHighlights stageLogs={stageLogs} />
      <ShareRecapSheet
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
        walk={walk}
        stageLogs={stageLogs}
        summary={summary}
      />
    </HeroScreen>
  );
}

export function RecapScreen({ route }: ScreenProps<'Recap'>) {
  const walk = useRecord('walks', route.params.walkId);
  return walk ? <Recap walk={walk} /> : <MissingContentScreen />;
}

const styles = StyleSheet.create({
  caption: { paddingTop: 2 * SPACING.xxl, paddingBottom: RADIUS.cover + SPACING.lg },
});
