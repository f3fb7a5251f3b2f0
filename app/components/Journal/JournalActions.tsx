import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row } from '../Common';
import { AddPhotosSheet } from '../Photos/AddPhotosSheet';

export function JournalActions({ walkId }: { walkId: string }) {
  const { t } = useTranslation(['journal', 'stamps']);
  const navigation = useNavigation();
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  return (
    <Row fill>
      <IconButton icon="camera" label={t('addPhoto')} onPress={() => setIsAddingPhotos(true)} />
      <IconButton
        icon="ribbon"
        label={t('stamps:add')}
        onPress={() => navigation.navigate('StampEditor', { walkId })}
      />
      <Button
        grow
        icon="create"
        label={t('writeEntry')}
        onPress={() => navigation.navigate('EntryEditor', { walkId })}
      />
      <AddPhotosSheet
        walkId={walkId}
        isOpen={isAddingPhotos}
        onClose={() => setIsAddingPhotos(false)}
      />
    </Row>
  );
}
