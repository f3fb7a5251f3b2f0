import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { LocationAccessSheetProps } from '../../hooks/walk/useLocationGate';
import { AppText, Button, Column, IconTile, ListRow, Row, Sheet } from '../Common';

const DISCLOSURES = {
  position: [{ key: 'position', icon: 'navigate', tone: 'info' }],
  tracking: [
    { key: 'recording', icon: 'navigate', tone: 'info' },
    { key: 'followers', icon: 'heart', tone: 'primary' },
    { key: 'trail', icon: 'eye-off', tone: 'success' },
  ],
} as const;

/** Explains location use before the system prompt, or says how to repair a refused permission. */
export function LocationAccessSheet(props: LocationAccessSheetProps) {
  const { isOpen, purpose, problem, onContinue, onClose } = props;
  const { t } = useTranslation(['walk', 'common']);
  const continuation = useAsyncAction(onContinue);
  const isDisclosure = problem === 'undetermined';
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`access.${problem}.title`)}>
      {isDisclosure ? (
        <Column gap="none">
          {DISCLOSURES[purpose].map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={t(`disclosure.${key}.title`)}
              subtitle={t(`disclosure.${key}.message`)}
            />
          ))}
        </Column>
      ) : (
        <Row gap="md" align="flex-start">
          <IconTile icon="location" tone="warning" />
          <AppText color="textMuted">{t(`access.${problem}.message`)}</AppText>
        </Row>
      )}
      <Column gap="xs">
        <Button
          label={isDisclosure ? t('access.continue') : t('common:openSettings')}
          icon={isDisclosure ? undefined : 'settings-outline'}
          isBusy={continuation.isRunning}
          onPress={continuation.run}
        />
        <Button variant="text" label={t('access.notNow')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
