import { countCharacters, MAX_MESSAGE_LENGTH } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { messageDrafts } from '../../controllers/connections/connectionStores';
import { sendMessage } from '../../controllers/connections/messages';
import type { Session } from '../../controllers/session/Session';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Column, IconButton, Row, TextField } from '../Common';

/** The unsent text is kept as a draft when the user leaves. */
export function MessageComposer({ session, pairId }: { session: Session; pairId: string }) {
  const { t } = useTranslation(['connections', 'common']);
  const draftStore = messageDrafts.getStore(session);
  const text = useStore(draftStore, (drafts) => drafts[pairId] ?? '');
  const setText = (nextText: string) => draftStore.setState({ [pairId]: nextText });
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  const submission = useAsyncAction(async () => {
    await sendMessage(session, pairId, text);
    setText('');
  });

  return (
    <Row fill align="flex-end">
      <Column fill>
        <TextField
          multiline
          isLabelHidden
          label={t('message.label')}
          placeholder={t('message.label')}
          value={text}
          onChangeText={setText}
          numberOfLines={text === '' ? 1 : undefined}
          characterLimit={MAX_MESSAGE_LENGTH}
          error={isTooLong ? t('common:validation.tooLong') : undefined}
          style={styles.input}
        />
      </Column>
      <IconButton
        icon="arrow-up"
        tone="solid"
        label={t('message.send')}
        isDisabled={characterCount === 0 || isTooLong}
        onPress={submission.run}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 132 } });
