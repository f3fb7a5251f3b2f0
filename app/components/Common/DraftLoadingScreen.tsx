import { Screen, ScreenScroll } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Skeleton } from './Skeleton';

/** Shown while an editor reads its draft from storage. */
export function DraftLoadingScreen({ title }: { title: string }) {
  return (
    <Screen header={<ScreenHeader dismissal="close" title={title} />}>
      <ScreenScroll>
        <Skeleton height={300} />
        <Skeleton height={100} />
      </ScreenScroll>
    </Screen>
  );
}
