import { useTranslation } from 'react-i18next';
import { useAvailableRouteIds, useRouteSummaries } from '../../hooks/routes/useRouteSummaries';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentWalk } from '../../hooks/useRecords';
import { useSheetItem } from '../../hooks/useSheetItem';
import { Column, ListRow, Pill, Sheet, type SheetControl } from '../Common';
import { RouteThumbnail } from '../Covers/RouteThumbnail';
import { UnlockSheet } from '../Purchases/UnlockSheet';

interface RoutePickerSheetProps extends SheetControl {
  /** Makes the rows radio buttons. */
  selectedRouteId?: string;
  /** Called after `onClose`. For a locked route, it is called once the route is unlocked. */
  onSelect: (routeId: string) => void;
}

export function RoutePickerSheet({
  selectedRouteId,
  onSelect,
  isOpen,
  onClose,
}: RoutePickerSheetProps) {
  const { t } = useTranslation('map');
  const { language, formatKm } = useFormatter();
  const routes = useRouteSummaries();
  const availableRouteIds = useAvailableRouteIds();
  const walkRouteId = useCurrentWalk()?.routeId;
  const { item: lockedRouteId, openSheet, sheetControl } = useSheetItem<string>();

  function selectRoute(routeId: string): void {
    onClose();
    if (availableRouteIds.includes(routeId)) onSelect(routeId);
    else openSheet(routeId);
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('picker.title')}>
        <Column gap="none">
          {routes.map(({ id, name, totalKm, startName }) => (
            <ListRow
              key={id}
              leading={<RouteThumbnail routeId={id} />}
              title={name[language]}
              subtitle={
                id === walkRouteId
                  ? t('picker.currentWalk')
                  : t('picker.summary', { distance: formatKm(totalKm, 0), startName })
              }
              isSelected={selectedRouteId === undefined ? undefined : id === selectedRouteId}
              trailing={
                availableRouteIds.includes(id) ? undefined : (
                  <Pill tone="neutral" icon="lock-closed" label={t('picker.locked')} />
                )
              }
              onPress={() => selectRoute(id)}
            />
          ))}
        </Column>
      </Sheet>
      {lockedRouteId !== null && (
        <UnlockSheet
          {...sheetControl}
          routeId={lockedRouteId}
          onUnlocked={() => onSelect(lockedRouteId)}
        />
      )}
    </>
  );
}
