// SKELETON(journal)
import { Screen, ScreenHeader } from '../components/Common';
export function RouteBuilderScreen() {
  return <Screen header={<ScreenHeader title="RouteBuilder" dismissal="back" />}>{null}</Screen>;
}
