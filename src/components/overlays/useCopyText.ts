import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks';
import { useServices } from '../../services';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboardWriter } = useServices();
  const { showToast } = useToast();
  return (text) => {
    clipboardWriter.copyText(text);
    showToast(t('copied'));
  };
}
