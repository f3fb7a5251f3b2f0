import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Row } from '../Common';

const TICK_STEPS_KM = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const MAX_INTERVAL_COUNT = 7;
/** A tick beyond this fraction of the axis would overlap the label of the total. */
const MAX_TICK_FRACTION = 0.74;
const TICK_WIDTH = 48;

export function DistanceAxis({ lengthKm }: { lengthKm: number }) {
  const { formatKm, formatNumber } = useFormatter();
  const stepKm = TICK_STEPS_KM.find((step) => lengthKm / step <= MAX_INTERVAL_COUNT) ?? lengthKm;
  const ticksKm = range(1, MAX_INTERVAL_COUNT)
    .map((index) => index * stepKm)
    .filter((km) => km <= lengthKm * MAX_TICK_FRACTION);
  return (
    <Row aria-hidden justify="space-between">
      <AppText variant="small" color="textMuted">
        {formatNumber(0)}
      </AppText>
      {ticksKm.map((km) => (
        <View key={km} style={[styles.tick, { left: `${(100 * km) / lengthKm}%` }]}>
          <AppText variant="small" color="textMuted" align="center">
            {formatNumber(km)}
          </AppText>
        </View>
      ))}
      <AppText variant="small" color="textMuted">
        {formatKm(lengthKm)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});
