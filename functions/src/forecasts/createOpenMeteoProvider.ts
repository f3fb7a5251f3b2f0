// SKELETON(guide)
import type { ForecastProvider } from './ForecastProvider';
import type { GetSetting } from '../common/settings';
export function createOpenMeteoProvider(_dependencies: {
  getSetting: GetSetting;
}): ForecastProvider {
  return {};
}
