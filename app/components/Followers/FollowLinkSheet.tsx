import type { FollowLink } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Button, IconTile, Notice, Row, Sheet, type SheetControl } from '../Common';

export function FollowLinkSheet({ link, ...sheetControl }: SheetControl & { link: FollowLink }) {
  const { t } = useTranslation('followers');
  const { sharing } = useServices();
  const copyText = useCopyText();
  const styles = useStyles();
  const { url, invite } = link;
  const shareAction = useAsyncAction(() => sharing.shareText(t('link.shareText', { url })));

  return (
    <Sheet
      {...sheetControl}
      title={t('link.title', { label: invite.label })}
      subtitle={t('link.subtitle')}
    >
      <Row gap="md" style={styles.link}>
        <IconTile icon="lock-closed" tone="success" size={40} />
        <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {url}
        </AppText>
      </Row>
      <Notice message={t('link.shownOnce')} />
      <Button label={t('link.share')} icon="share-outline" onPress={shareAction.run} />
      <Button
        variant="tonal"
        label={t('link.copy')}
        icon="copy-outline"
        onPress={() => copyText(url)}
      />
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  link: {
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
