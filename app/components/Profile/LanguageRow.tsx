import { LANGUAGE_NAMES, LANGUAGES } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeLanguage } from '../../controllers/runtime/language';
import { runInBackground } from '../../controllers/runtime/toasts';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { Button, Column, ListRow, Sheet } from '../Common';

export function LanguageRow() {
  const { t } = useTranslation(['profile', 'common']);
  const runtime = useRuntime();
  const currentLanguage = useFormatter().language;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <ListRow
        icon="language"
        tone="info"
        title={t('language')}
        subtitle={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('language')}>
        <Column gap="none" role="radiogroup" aria-label={t('language')}>
          {LANGUAGES.map((language) => (
            <ListRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              isSelected={language === currentLanguage}
              onPress={() => runInBackground(runtime, changeLanguage(runtime, language))}
            />
          ))}
        </Column>
        <Button label={t('common:done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
