// SKELETON(profile)
import { Screen, ScreenHeader, SignInPrompt } from '../components/Common';
export function ProfileScreen() {
  return (
    <Screen header={<ScreenHeader title="Profile" icon="book" />}>
      <SignInPrompt icon="book" title="Title" message="Message" />
    </Screen>
  );
}
