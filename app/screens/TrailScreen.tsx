// SKELETON(trail)
import { Screen, ScreenHeader, SignInPrompt } from '../components/Common';
export function TrailScreen() {
  return (
    <Screen header={<ScreenHeader title="Trail" icon="book" />}>
      <SignInPrompt icon="book" title="Title" message="Message" />
    </Screen>
  );
}
