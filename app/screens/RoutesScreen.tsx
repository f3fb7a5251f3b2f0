// SKELETON(guide)
import { Screen, ScreenHeader, SignInPrompt } from '../components/Common';
export function RoutesScreen() {
  return (
    <Screen header={<ScreenHeader title="Routes" icon="book" />}>
      <SignInPrompt icon="book" title="Title" message="Message" />
    </Screen>
  );
}
