// SKELETON(journal)
import { Screen, ScreenHeader } from '../components/Common';
export function RecapScreen() {
  return <Screen header={<ScreenHeader title="Recap" dismissal="back" />}>{null}</Screen>;
}
