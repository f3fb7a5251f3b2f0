// SKELETON(profile)
import { Screen, ScreenHeader } from '../components/Common';
export function PurchasesScreen() {
  return <Screen header={<ScreenHeader title="Purchases" dismissal="back" />}>{null}</Screen>;
}
