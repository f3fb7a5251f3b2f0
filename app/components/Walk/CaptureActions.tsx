import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../constants/theme';
import { useCurrentWalk } from '../../hooks/useRecords';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Icon, Row, Touchable, type IconName } from '../Common';
import { AddPhotosSheet } from '../Photos/AddPhotosSheet';
import { PostComposerSheet } from '../Trail/PostComposerSheet';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().tile}>
      <Icon name={icon} size={22} color="primaryText" />
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function CaptureActions({ walkId }: { walkId: string }) {
  const { t } = useTranslation('walk');
  const navigation = useNavigation();
  // A post is placed at the current walk's position.
  const canPost = useCurrentWalk()?.id === walkId;
  const [openSheet, setOpenSheet] = useState<'photos' | 'post' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Row align="stretch">
      <ActionTile
        icon="camera"
        label={t('active.addPhoto')}
        onPress={() => setOpenSheet('photos')}
      />
      <ActionTile
        icon="ribbon"
        label={t('active.stamp')}
        onPress={() => navigation.navigate('StampEditor', { walkId })}
      />
      {canPost && (
        <ActionTile
          icon="megaphone"
          label={t('active.post')}
          onPress={() => setOpenSheet('post')}
        />
      )}
      <AddPhotosSheet walkId={walkId} isOpen={openSheet === 'photos'} onClose={closeSheet} />
      <PostComposerSheet isOpen={openSheet === 'post'} onClose={closeSheet} />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
