import type { FollowLink } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { AppText, Button, IconTile, Notice, Row, Sheet, type SheetControl } from '../Common';

export function FollowLinkSheet({ link, ...sheetControl }: SheetControl & { link: FollowLink }) {
  const { t } = useTranslation(['followers', 'common']);
  const { device, sharing } = useServices();
  const showToast = useToast();
  const styles = useStyles();
  const { url, invite } = link;
  const shareAction = useAsyncAction(() => sharing.shareText(t('link.shareText', { url })));
  const copyAction = useAsyncAction(async () => {
    await device.copyText(url);
    showToast(t('common:copied'));
  });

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
      <Button variant="tonal" label={t('link.copy')} icon="copy-outline" onPress={copyAction.run} />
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
