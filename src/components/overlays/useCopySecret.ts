import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks';
import { useServices } from '../../services';

const EXPIRY_SECONDS = 60;

/** Returns a function that copies a secret for a limited time, and says so in a toast. */
export function useCopySecret(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboardWriter } = useServices();
  const { showToast } = useToast();
  return (text) => {
    clipboardWriter.copySecret(text, EXPIRY_SECONDS);
    showToast(t('copiedSecret', { seconds: EXPIRY_SECONDS }));
  };
}
