import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { formatList } from '../../../utils/text';
import { useSplitSummary } from '../hooks/useSplitQueries';
import { ShareRequestRow } from './ShareRequestRow';

/** One row for all the shares that the user is asked to pay. Renders nothing if there are none. */
export function OpenShareRequests() {
  const { t } = useTranslation('splits');
  const navigation = useNavigation();
  const summary = useSplitSummary().data;
  const newestRequest = summary?.openRequests[0];
  if (summary === undefined || newestRequest === undefined) {
    return null;
  }

  const totals = summary.owedByMe.map(({ amount, currency }) =>
    formatMoney(amount, currency)
  );
  return (
    <RowGroup>
      {summary.openRequestCount === 1 ? (
        <ShareRequestRow request={newestRequest} />
      ) : (
        <ListRow
          title={t('openRequests', { requestCount: summary.openRequestCount })}
          subtitle={formatList(totals)}
          leading={<IconBadge icon={Users} color="warning" />}
          onPress={() => navigation.navigate('Splits')}
        />
      )}
    </RowGroup>
  );
}
