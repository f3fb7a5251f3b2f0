import type { Route } from '@vieira/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { CustomRouteMenu } from '../components/Builder/CustomRouteMenu';
import {
  Button,
  HeroScreen,
  SectionHeader,
  SegmentedControl,
  type HeroScreenHandle,
} from '../components/Common';
import { RouteCover } from '../components/Covers/RouteCover';
import { HostelDirectory } from '../components/Hostels/HostelDirectory';
import { DownloadMapsSheet } from '../components/OfflineMaps/DownloadMapsSheet';
import { GuideTopics } from '../components/Routes/GuideTopics';
import { RouteAccessGuard } from '../components/Routes/RouteAccessGuard';
import { RouteNotes } from '../components/Routes/RouteNotes';
import { RouteOverview } from '../components/Routes/RouteOverview';
import { StageList } from '../components/Routes/StageList';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteWalkAction } from '../hooks/walk/useRouteWalkAction';
import type { ScreenProps } from '../navigation/types';

const SECTIONS = ['stages', 'guide', 'hostels'] as const;
type Section = (typeof SECTIONS)[number];

/** Below this content width, button icons and sparklines would make the text wrap. */
const NARROW_CONTENT_WIDTH = 320;

function RouteDetail({ route }: { route: Route }) {
  const { t } = useTranslation(['routes', 'common']);
  const { language } = useFormatter();
  const walkAction = useRouteWalkAction(t('startWalk'), { routeId: route.id });
  const heroRef = useRef<HeroScreenHandle>(null);
  const [selectorLayout, setSelectorLayout] = useState({ y: 0, width: Infinity });
  const [section, setSection] = useState<Section>('stages');
  const [openSheet, setOpenSheet] = useState<'download' | 'menu' | null>(null);
  const isNarrow = selectorLayout.width < NARROW_CONTENT_WIDTH;
  const closeSheet = () => setOpenSheet(null);
  const menuAction = {
    icon: 'ellipsis-horizontal',
    label: t('common:more'),
    onPress: () => setOpenSheet('menu'),
  } as const;

  function measureSelector({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen reports a zero size.
    if (layout.width > 0) setSelectorLayout(layout);
  }

  // Search results are visible above the keyboard only if the field is near the top.
  useEffect(() => {
    if (section === 'hostels') heroRef.current?.scrollToContent(selectorLayout.y);
  }, [section, selectorLayout.y]);

  return (
    <HeroScreen
      ref={heroRef}
      heroKind="image"
      hero={<RouteCover routeId={route.id} variant="hero" />}
      title={route.name[language]}
      action={route.isCustom ? menuAction : undefined}
      footer={
        <>
          <Button
            grow
            variant="tonal"
            icon={isNarrow ? undefined : 'download-outline'}
            label={t('downloadMaps')}
            onPress={() => setOpenSheet('download')}
          />
          <Button grow icon={isNarrow ? undefined : 'walk'} {...walkAction} />
        </>
      }
    >
      <RouteOverview route={route} />
      <View onLayout={measureSelector}>
        {route.isCustom ? (
          <SectionHeader icon="flag" title={t('sections.stages')} />
        ) : (
          <SegmentedControl
            segments={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
            selectedValue={section}
            onChange={setSection}
          />
        )}
      </View>
      {section === 'stages' && <StageList route={route} isNarrow={isNarrow} />}
      {section === 'guide' && route.guide && (
        <>
          <GuideTopics guide={route.guide} />
          <RouteNotes route={route} />
        </>
      )}
      {section === 'hostels' && <HostelDirectory route={route} />}
      <DownloadMapsSheet route={route} isOpen={openSheet === 'download'} onClose={closeSheet} />
      {route.isCustom && (
        <CustomRouteMenu routeId={route.id} isOpen={openSheet === 'menu'} onClose={closeSheet} />
      )}
    </HeroScreen>
  );
}

export function RouteDetailScreen({ route: { params } }: ScreenProps<'RouteDetail'>) {
  return (
    <RouteAccessGuard
      routeId={params.routeId}
      renderContent={(route) => <RouteDetail key={route.id} route={route} />}
    />
  );
}
