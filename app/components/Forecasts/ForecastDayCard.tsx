import { getWeatherCondition, type ForecastDay, type WeatherCondition } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Card, Icon, Row, type IconName } from '../Common';

const MISSING_VALUE = '–';

const CONDITION_ICONS: Record<WeatherCondition, { name: IconName; color: ColorName }> = {
  clear: { name: 'sunny', color: 'sun' },
  partlyCloudy: { name: 'partly-sunny', color: 'sun' },
  overcast: { name: 'cloudy', color: 'textMuted' },
  fog: { name: 'reorder-four', color: 'textMuted' },
  drizzle: { name: 'rainy-outline', color: 'info' },
  rain: { name: 'rainy', color: 'info' },
  showers: { name: 'rainy', color: 'info' },
  freezingRain: { name: 'rainy', color: 'danger' },
  snow: { name: 'snow', color: 'info' },
  thunderstorm: { name: 'thunderstorm', color: 'danger' },
  unknown: { name: 'thermometer-outline', color: 'textMuted' },
};

export function ForecastDayCard({ day, isToday }: { day: ForecastDay; isToday: boolean }) {
  const { t } = useTranslation(['routes', 'common']);
  const { formatDate, formatQuantity } = useFormatter();
  const formatTemperature = (degreesC: number | null) =>
    degreesC === null ? MISSING_VALUE : `${Math.round(degreesC)}°`;
  const formatPrecipitation = (depthMm: number | null) =>
    depthMm === null
      ? MISSING_VALUE
      : formatQuantity(depthMm, 'mm', depthMm > 0 && depthMm < 1 ? 1 : 0);
  const condition = getWeatherCondition(day.code);
  const texts = {
    day: isToday ? t('common:today') : formatDate(day.date, 'weekday'),
    condition: t(`forecast.conditions.${condition}`),
    high: formatTemperature(day.maxC),
    low: formatTemperature(day.minC),
    precipitation: formatPrecipitation(day.precipMm),
  };
  return (
    <View accessible role="img" aria-label={t('forecast.summary', texts)} style={styles.column}>
      <Card style={styles.card}>
        <AppText variant="label" color={isToday ? 'primaryText' : 'text'}>
          {texts.day}
        </AppText>
        <Icon {...CONDITION_ICONS[condition]} size={32} />
        <AppText variant="section">
          {texts.high} <AppText color="textMuted">{texts.low}</AppText>
        </AppText>
        <AppText variant="small" color="textMuted" align="center">
          {texts.condition}
        </AppText>
        <Row gap="xs">
          <Icon name="water" size={11} color={day.precipMm ? 'info' : 'textMuted'} />
          <AppText variant="smallStrong" color={day.precipMm ? 'info' : 'textMuted'}>
            {texts.precipitation}
          </AppText>
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
