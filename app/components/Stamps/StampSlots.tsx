import type { Stamp } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useUploadState } from '../../hooks/photos/useUploadState';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText, IconTile, Touchable } from '../Common';
import { ScallopMark } from '../Covers/ScallopMark';
import { ThumbnailImage } from '../Photos/MediaImage';
import { UploadBadge } from '../Photos/UploadStatus';

interface FilledSlotProps {
  stamp: Stamp;
  rotationDegrees: number;
  onPress: () => void;
}

export function FilledSlot({ stamp, rotationDegrees, onPress }: FilledSlotProps) {
  const { t } = useTranslation(['stamps', 'photos']);
  const styles = useStyles();
  const uploadState = useUploadState(stamp);
  const date = useFormatter().formatDate(stamp.date);
  const description = t('stampLabel', { place: stamp.place, date });
  const label = uploadState ? `${description}. ${t(`photos:upload.${uploadState}`)}` : description;
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <View style={[styles.image, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}>
        <ThumbnailImage record={stamp} />
        {uploadState && <UploadBadge state={uploadState} />}
      </View>
      <AppText variant="label" align="center" numberOfLines={2}>
        {stamp.place}
      </AppText>
      <AppText variant="small" color="paperInk" align="center">
        {date}
      </AppText>
    </Touchable>
  );
}

export function AddStampSlot({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.outline, styles.addOutline]}>
      <IconTile icon="camera" tone="solid" />
      <AppText variant="label" color="primaryText" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function EmptySlot() {
  const { colors } = useTheme();
  return (
    <View style={useStyles().outline}>
      <ScallopMark size={44} color={colors.paperLine} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  image: {
    width: '100%',
    aspectRatio: 1,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.paperLine,
    overflow: 'hidden',
    boxShadow: SHADOWS.card,
  },
  outline: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.paperLine,
  },
  addOutline: { borderColor: colors.primary },
}));
