import { useTranslation } from 'react-i18next';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useRuntime';
import { useToast } from './useToast';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useToast();
  const copyAction = useAsyncAction(async (text: string) => {
    await device.copyText(text);
    showToast(t('copied'));
  });
  return copyAction.run;
}
