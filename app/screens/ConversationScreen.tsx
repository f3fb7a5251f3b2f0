// SKELETON(trail)
import { Screen, ScreenHeader } from '../components/Common';
export function ConversationScreen() {
  return <Screen header={<ScreenHeader title="Conversation" dismissal="back" />}>{null}</Screen>;
}
