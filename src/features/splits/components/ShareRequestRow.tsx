import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { AppText, Avatar, ListRow, MoneyText } from '../../../components';
import { formatRelativeDay } from '../../../utils/dates';
import { SHARE_STATE_COLORS } from '../shareLabels';

interface ShareRequestRowProps {
  request: Schemas['ShareRequest'];
}

export function ShareRequestRow({ request }: ShareRequestRowProps) {
  const { t } = useTranslation('splits');
  const navigation = useNavigation();
  const { splitId, ownerName, state } = request;

  return (
    <ListRow
      title={request.title}
      maxTitleLines={2}
      subtitle={t('requestedBy', {
        name: ownerName,
        date: formatRelativeDay(request.createdAt),
      })}
      leading={<Avatar name={ownerName} />}
      trailing={
        <>
          <MoneyText amount={request.amount} currency={request.currency} />
          <AppText variant="caption" color={SHARE_STATE_COLORS[state]}>
            {t(state === 'requested' ? 'toPay' : `shareStates.${state}`)}
          </AppText>
        </>
      }
      onPress={() => navigation.navigate('SplitDetail', { splitId })}
    />
  );
}
