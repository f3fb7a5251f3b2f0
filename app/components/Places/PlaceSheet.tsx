import type { Place, Route } from '@vieira/core';
import { pick } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationText } from '../../hooks/map/useLocationText';
import { useRecord, useRouteById } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { Button, ConfirmSheet, Row, Sheet } from '../Common';
import type { MapSheetControl } from '../Map/MapSheetControl';
import { PlaceFormSheet } from './PlaceFormSheet';
import { PlaceSummary } from './PlaceSummary';

interface PlaceSheetProps extends MapSheetControl {
  place: Place;
  /** Describes the location of a place that belongs to no walk. */
  fallbackRoute?: Route;
  /** Further actions. */
  children?: ReactNode;
}

/** Shows a saved place, and leads to editing or deleting it. */
export function PlaceSheet({ place, fallbackRoute, children, ...sheetProps }: PlaceSheetProps) {
  const { t } = useTranslation(['map', 'common']);
  const session = useSession();
  const showToast = useToast();
  const walkRoute = useRouteById(useRecord('walks', place.walkId)?.routeId);
  const locationText = useLocationText(walkRoute ?? fallbackRoute ?? null, [place.lon, place.lat]);
  const [mode, setMode] = useState<'view' | 'edit' | 'delete'>('view');
  const [formKey, setFormKey] = useState(0);
  const isShared = place.walkId !== null;
  const returnToView = () => setMode('view');

  function startEditing(): void {
    setFormKey(formKey + 1);
    setMode('edit');
  }

  async function deletePlace(): Promise<void> {
    await session?.records.places.deleteRecords([place.id]);
    sheetProps.onClose();
    showToast(t('place.deleted'));
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        isOpen={sheetProps.isOpen && mode === 'view'}
        title={place.name}
        subtitle={locationText}
      >
        <PlaceSummary place={place} />
        <Row>
          <Button
            grow

            icon="create-outline"
            label={t('common:edit')}
            onPress={startEditing}
          />
          <Button
            grow
            variant="danger"
            icon="trash-outline"
            label={t('common:delete')}
            onPress={() => setMode('delete')}
          />
        </Row>
        {children}
      </Sheet>
      <PlaceFormSheet
        key={formKey}
        {...sheetProps}
        isOpen={sheetProps.isOpen && mode === 'edit'}
        onClose={returnToView}
        title={t('form.editTitle')}
        subtitle={locationText}
        defaultValues={pick(place, ['name', 'type', 'note'])}
        isShared={isShared}
        onSave={({ records }, details) => records.places.updateRecord(place.id, details)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={sheetProps.isOpen && mode === 'delete'}
        onClose={returnToView}
        title={t('place.deleteTitle', { name: place.name })}
        message={t(isShared ? 'place.deleteShared' : 'place.deletePrivate')}
        confirmLabel={t('place.delete')}
        confirmIcon="trash-outline"
        onConfirm={deletePlace}
      />
    </>
  );
}
