// SKELETON(guide)
import type { Clock } from '@vieira/core';
import type { ForecastProvider } from '../../functions/src/forecasts/ForecastProvider';
export function createFakeForecastProvider(_dependencies: { clock: Clock }): ForecastProvider {
  return {};
}
