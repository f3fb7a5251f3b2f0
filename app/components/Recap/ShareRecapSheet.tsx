import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useRuntime';
import { Button, Sheet, type SheetControl } from '../Common';
import { ShareCard, type ShareCardProps } from './ShareCard';

export function ShareRecapSheet({ isOpen, onClose, ...cardProps }: SheetControl & ShareCardProps) {
  const { t } = useTranslation('journal');
  const { sharing } = useServices();
  const cardRef = useRef<View>(null);
  const imageShare = useAsyncAction(async () => {
    await sharing.shareFile(await sharing.captureView(cardRef), 'image/png');
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('recap.share')}>
      {/* Only the preview is rounded: messaging apps fill transparent corners with black. */}
      <View style={styles.preview}>
        <View ref={cardRef} collapsable={false}>
          <ShareCard {...cardProps} />
        </View>
      </View>
      <Button
        icon="share-outline"
        label={t('recap.shareImage')}
        isBusy={imageShare.isRunning}
        onPress={imageShare.run}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: RADIUS.card, overflow: 'hidden' } });
