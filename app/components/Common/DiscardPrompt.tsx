import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Notice } from './Notice';

interface DiscardPromptProps {
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Notice tone="warning" message={t('discardQuestion')} />
      <Row>
        <Button grow isCompact variant="tonal" label={t('keepEditing')} onPress={onKeep} />
        <Button grow isCompact variant="danger" label={t('discard')} onPress={onDiscard} />
      </Row>
    </Column>
  );
}
