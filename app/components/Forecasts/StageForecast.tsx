import { getLocalDate, type Route, type Stage } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useForecast, type ForecastState } from '../../hooks/forecasts/useForecast';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { AppText, Icon, Notice, Row, SectionHeader, Skeleton, Touchable } from '../Common';
import { ForecastDayCard } from './ForecastDayCard';

const ATTRIBUTION_URL = 'https://open-meteo.com/';
const DAY_CARD_HEIGHT = 140;

/** The data's CC BY 4.0 licence requires this link beside it. */
function AttributionLink() {
  const { t } = useTranslation('routes');
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(ATTRIBUTION_URL)} style={styles.attribution}>
      <Row gap="xs">
        <AppText variant="small" color="textMuted">
          {t('forecast.attribution')}
        </AppText>
        <Icon name="open-outline" size={12} color="textMuted" />
      </Row>
    </Touchable>
  );
}

function ForecastContent({ state, today }: { state: ForecastState; today: string }) {
  const { t } = useTranslation(['routes', 'common']);
  switch (state.status) {
    case 'loading':
      return <Skeleton height={DAY_CARD_HEIGHT} />;
    case 'offline':
      return (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('forecast.none')}
          message={t('forecast.offline')}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="warning"
          title={t('forecast.none')}
          message={t('forecast.failed')}
          action={{ label: t('common:retry'), onPress: state.retry }}
        />
      );
    case 'ready':
      return (
        <>
          <Row align="stretch">
            {state.days.map((day) => (
              <ForecastDayCard key={day.date} day={day} isToday={day.date === today} />
            ))}
          </Row>
          <AttributionLink />
        </>
      );
  }
}

export function StageForecast({ route, stage }: { route: Route; stage: Stage }) {
  const { t } = useTranslation('routes');
  const { formatAge } = useFormatter();
  const state = useForecast(route, stage);
  const now = useNow();
  const ageText =
    state.status === 'ready'
      ? t('forecast.updated', { age: formatAge(state.fetchedAt, now) })
      : undefined;
  return (
    <>
      <SectionHeader icon="partly-sunny" title={stage.endName} detail={ageText} />
      <ForecastContent state={state} today={getLocalDate(now)} />
    </>
  );
}

const styles = StyleSheet.create({
  attribution: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-end',
    justifyContent: 'center',
    marginVertical: -SPACING.lg,
  },
});
