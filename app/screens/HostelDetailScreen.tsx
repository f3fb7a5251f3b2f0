import { getPhoneUrl, type Hostel, type Route } from '@vieira/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Column,
  HeroScreen,
  MissingContentScreen,
  Notice,
  Pill,
  Row,
  SectionHeader,
} from '../components/Common';
import { HostelContactCard } from '../components/Hostels/HostelContactCard';
import { HostelFactCards } from '../components/Hostels/HostelFactCards';
import { HostelMap } from '../components/Hostels/HostelMap';
import { HostelStatusPill } from '../components/Hostels/HostelStatusPill';
import { OpenPeriodCard } from '../components/Hostels/OpenPeriodCard';
import { RouteAccessGuard } from '../components/Routes/RouteAccessGuard';
import { useFormatter } from '../hooks/useFormatter';
import { useOpenUrl } from '../hooks/useOpenUrl';
import type { ScreenProps } from '../navigation/types';

function HostelDetail({ route, hostel }: { route: Route; hostel: Hostel }) {
  const { t } = useTranslation('routes');
  const { language, formatDate, formatNumber } = useFormatter();
  const openUrl = useOpenUrl();
  const { name, kind, phone, checkedOn } = hostel;
  const kmText = t('kmMark', { km: formatNumber(hostel.kmAlong, 1) });
  return (
    <HeroScreen
      heroKind="map"
      hero={<HostelMap route={route} hostel={hostel} />}
      title={name}
      footer={
        phone !== null && (
          <Button
            grow
            icon="call"
            label={t('hostel.call')}
            onPress={() => openUrl(getPhoneUrl(phone))}
          />
        )
      }
    >
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {compact([hostel.villageName, route.name[language], kmText]).join(' · ')}
        </AppText>
        <Row wrap>
          <HostelStatusPill hostel={hostel} />
          {kind && <Pill tone="neutral" label={t(`hostel.kinds.${kind}`)} />}
        </Row>
      </Column>
      <HostelFactCards hostel={hostel} />
      <SectionHeader icon="calendar" title={t('hostel.openPeriod')} />
      <OpenPeriodCard hostel={hostel} />
      <SectionHeader icon="chatbubble-ellipses" title={t('hostel.contact')} />
      <HostelContactCard hostel={hostel} />
      <Notice
        icon="time"
        message={
          checkedOn === null
            ? t('hostel.checkedOnUnknown')
            : t('hostel.checkedOn', { date: formatDate(checkedOn) })
        }
      />
    </HeroScreen>
  );
}

export function HostelDetailScreen({ route: { params } }: ScreenProps<'HostelDetail'>) {
  function renderHostel(route: Route) {
    const hostel = route.hostels.find(({ id }) => id === params.hostelId);
    return hostel ? <HostelDetail route={route} hostel={hostel} /> : <MissingContentScreen />;
  }
  return <RouteAccessGuard routeId={params.routeId} renderContent={renderHostel} />;
}
