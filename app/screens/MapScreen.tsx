// SKELETON(map)
import { Screen, ScreenHeader, SignInPrompt } from '../components/Common';
export function MapScreen() {
  return (
    <Screen header={<ScreenHeader title="Map" icon="book" />}>
      <SignInPrompt icon="book" title="Title" message="Message" />
    </Screen>
  );
}
