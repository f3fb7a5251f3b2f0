// SKELETON(follow)
import { Screen, ScreenHeader } from '../components/Common';
export function FollowersScreen() {
  return <Screen header={<ScreenHeader title="Followers" dismissal="back" />}>{null}</Screen>;
}
