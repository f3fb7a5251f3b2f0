// SKELETON(journal)
import { Screen, ScreenHeader, SignInPrompt } from '../components/Common';
export function JournalScreen() {
  return (
    <Screen header={<ScreenHeader title="Journal" icon="book" />}>
      <SignInPrompt icon="book" title="Title" message="Message" />
    </Screen>
  );
}
