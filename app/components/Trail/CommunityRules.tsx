import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, ListRow } from '../Common';

const RULES = [
  { name: 'kind', icon: 'heart', tone: 'primary' },
  { name: 'privacy', icon: 'shield-checkmark', tone: 'success' },
  { name: 'useful', icon: 'trail-sign', tone: 'warning' },
] as const;

export function CommunityRules({ onAccept }: { onAccept: () => void }) {
  const { t } = useTranslation('trail');
  return (
    <>
      <Column gap="none">
        {RULES.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`rules.${name}.title`)}
            subtitle={t(`rules.${name}.message`)}
          />
        ))}
      </Column>
      <AppText variant="caption" color="textMuted">
        {t('rules.enforcement')}
      </AppText>
      <Button icon="checkmark" label={t('rules.accept')} onPress={onAccept} />
    </>
  );
}
