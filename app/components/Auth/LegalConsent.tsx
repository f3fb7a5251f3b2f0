import { useTranslation } from 'react-i18next';
import { useOpenLegalPage } from '../../hooks/profile/useOpenLegalPage';
import { AppText, Button, Column, Row } from '../Common';

export function LegalConsent() {
  const { t } = useTranslation('auth');
  const openLegalPage = useOpenLegalPage();
  return (
    <Column gap="none">
      <AppText variant="small" color="textMuted" align="center">
        {t('legal.consent')}
      </AppText>
      <Row justify="center" wrap>
        {(['terms', 'privacy'] as const).map((page) => (
          <Button
            key={page}
            isCompact
            variant="text"
            label={t(`legal.${page}`)}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </Row>
    </Column>
  );
}
