import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import {
  IconBadge,
  ListRow,
  MoneyText,
  RetryRow,
  RowGroup,
  Skeleton,
} from '../../../components';
import { useTheme } from '../../../theme';
import { useCaseDisputes } from '../hooks/useDisputes';

interface CaseDisputesProps {
  caseId: string;
}

/** The reported payments of a support case. Each opens its dispute. */
export function CaseDisputes({ caseId }: CaseDisputesProps) {
  const { t } = useTranslation(['disputes', 'transactions']);
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { data: disputes, isError, refetch } = useCaseDisputes(caseId);

  if (disputes === undefined) {
    return isError ? (
      <RowGroup>
        <RetryRow title={t('listUnavailable')} onRetry={refetch} />
      </RowGroup>
    ) : (
      <Skeleton style={tw`h-16`} />
    );
  }
  return (
    disputes.length > 0 && (
      <RowGroup>
        {disputes.map(
          ({ amount, currency, id, merchantDisplayName, state }) => (
            <ListRow
              key={id}
              title={merchantDisplayName}
              maxTitleLines={2}
              subtitle={t(`transactions:disputeStates.${state}`)}
              subtitleColor="accent"
              leading={<IconBadge icon={Flag} />}
              trailing={<MoneyText amount={amount} currency={currency} />}
              onPress={() =>
                navigation.navigate('Dispute', { disputeId: id }, { pop: true })
              }
            />
          )
        )}
      </RowGroup>
    )
  );
}
