import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../../components';
import { useSplitSummary } from '../hooks/useSplitQueries';
import { ShareRequestRow } from './ShareRequestRow';

/** The newest shares that the user is asked to pay. Renders nothing if there are none. */
export function OpenShareRequests() {
  const { t } = useTranslation(['splits', 'common']);
  const navigation = useNavigation();
  const requests = useSplitSummary().data?.openRequests ?? [];
  if (requests.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('requests')}
      action={{
        label: t('common:actions.seeAll'),
        onPress: () => navigation.navigate('Splits'),
      }}
    >
      <RowGroup>
        {requests.map((request) => (
          <ShareRequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </Section>
  );
}
