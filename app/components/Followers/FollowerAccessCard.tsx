import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, IconTile, Row } from '../Common';

const SECTIONS = [
  {
    titleKey: 'shared',
    tone: 'success',
    items: [
      { key: 'position', icon: 'location' },
      { key: 'stages', icon: 'moon' },
      { key: 'photos', icon: 'images' },
    ],
  },
  {
    titleKey: 'private',
    tone: 'neutral',
    items: [
      { key: 'track', icon: 'eye-off' },
      { key: 'journal', icon: 'book' },
      { key: 'others', icon: 'chatbubbles' },
    ],
  },
] as const;

/** States what a follow link shows and what it does not. */
export function FollowerAccessCard() {
  const { t } = useTranslation('followers');
  return (
    <Card>
      <Column gap="lg">
        {SECTIONS.map(({ titleKey, tone, items }) => (
          <Column key={titleKey} gap="sm">
            <AppText role="heading" variant="bodyStrong">
              {t(`visibility.${titleKey}`)}
            </AppText>
            {items.map(({ key, icon }) => (
              <Row key={key} gap="md">
                <IconTile icon={icon} tone={tone} size={34} />
                <AppText variant="caption">{t(`visibility.${key}`)}</AppText>
              </Row>
            ))}
          </Column>
        ))}
      </Column>
    </Card>
  );
}
