import { useTranslation } from 'react-i18next';
import { WebPageScreen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';

export function OfferWebsiteScreen({
  route,
}: StackScreenProps<'OfferWebsite'>) {
  const { t } = useTranslation('offers', { keyPrefix: 'website' });
  return (
    <WebPageScreen
      title={route.params.partner}
      url={route.params.url}
      failure={{ title: t('failedTitle'), message: t('failedMessage') }}
    />
  );
}
