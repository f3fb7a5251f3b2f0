import type { Route } from '@vieira/core';
import { useState, type ReactNode } from 'react';
import { useIsRouteLocked } from '../../hooks/routes/useIsRouteLocked';
import { useRouteById } from '../../hooks/useRecords';
import { MissingContentScreen } from '../Common';
import { UnlockSheet } from '../Purchases/UnlockSheet';
import { LockedRouteDetail } from './LockedRouteDetail';

interface RouteAccessGuardProps {
  routeId: string;
  /** Called only if the route exists and is not locked. */
  renderContent: (route: Route) => ReactNode;
}

export function RouteAccessGuard({ routeId, renderContent }: RouteAccessGuardProps) {
  const route = useRouteById(routeId);
  const isLocked = useIsRouteLocked(route);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  if (!route) return <MissingContentScreen />;
  return (
    <>
      {isLocked ? (
        <LockedRouteDetail route={route} onUnlock={() => setIsSheetOpen(true)} />
      ) : (
        renderContent(route)
      )}
      {route.productId !== null && (
        <UnlockSheet
          routeId={routeId}
          isOpen={isSheetOpen}
          onClose={closeSheet}
          onUnlocked={closeSheet}
        />
      )}
    </>
  );
}
