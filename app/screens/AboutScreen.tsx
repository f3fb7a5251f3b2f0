import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Column,
  GradientCard,
  Icon,
  ListCard,
  ListRow,
  Pill,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SectionHeader,
} from '../components/Common';
import { ScallopMark } from '../components/Covers/ScallopMark';
import { useOpenLegalPage } from '../hooks/profile/useOpenLegalPage';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { useServices } from '../hooks/useRuntime';
import { useTheme } from '../hooks/useTheme';

const LEGAL_LINKS = [
  { page: 'privacy', icon: 'shield-checkmark' },
  { page: 'terms', icon: 'document-text' },
] as const;

const CREDITS = [
  {
    key: 'maps',
    icon: 'map',
    attribution: '© Mapbox, © OpenStreetMap',
    url: 'https://www.mapbox.com/about/maps',
  },
  {
    key: 'weather',
    icon: 'partly-sunny',
    attribution: 'Open-Meteo.com · CC BY 4.0',
    url: 'https://open-meteo.com/',
  },
  {
    key: 'font',
    icon: 'text',
    attribution: 'Figtree · SIL Open Font License 1.1',
    url: 'https://fonts.google.com/specimen/Figtree',
  },
  { key: 'icons', icon: 'shapes', attribution: 'Ionicons · MIT', url: 'https://ionic.io/ionicons' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation(['profile', 'auth']);
  const { colors } = useTheme();
  const { catalog, device } = useServices();
  const openUrl = useOpenUrl();
  const openLegalPage = useOpenLegalPage();
  const version = device.getAppVersion();
  const externalLinkIcon = <Icon name="open-outline" size={18} color="textMuted" />;

  return (
    <Screen header={<ScreenHeader dismissal="back" title={t('about.title')} />}>
      <ScreenScroll>
        <GradientCard gradient="dusk">
          <Column gap="sm" align="center">
            <ScallopMark size={64} color={colors.onPrimary} />
            <AppText variant="title" color="onPrimary">
              Vieira
            </AppText>
            <AppText variant="label" color="onPrimary" align="center">
              {t('about.tagline')}
            </AppText>
            {version !== null && <Pill tone="overlay" label={t('about.version', { version })} />}
          </Column>
        </GradientCard>
        <ListCard>
          {LEGAL_LINKS.map(({ page, icon }) => (
            <ListRow
              key={page}
              icon={icon}
              title={t(`auth:legal.${page}`)}
              subtitle={t(`about.${page}Detail`)}
              trailing={externalLinkIcon}
              onPress={() => openLegalPage(page)}
            />
          ))}
        </ListCard>

        <SectionHeader icon="trail-sign" title={t('about.routeData')} />
        <Card>
          {catalog.listAttributions().map((attribution) => (
            <AppText key={attribution} selectable variant="caption" color="textMuted">
              {attribution}
            </AppText>
          ))}
        </Card>

        <SectionHeader icon="heart" title={t('about.credits')} />
        <ListCard>
          {CREDITS.map(({ key, icon, attribution, url }) => (
            <ListRow
              key={key}
              icon={icon}
              tone="info"
              title={t(`about.credit.${key}`)}
              subtitle={attribution}
              trailing={externalLinkIcon}
              onPress={() => openUrl(url)}
            />
          ))}
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}
