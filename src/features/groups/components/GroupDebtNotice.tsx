import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { Notice } from '../../../components';
import { describeMyBalance } from '../balances';

interface GroupDebtNoticeProps {
  balance: Schemas['GroupBalance'];
}

/** Warns that closing the account leaves `balance` unsettled. */
export function GroupDebtNotice({ balance }: GroupDebtNoticeProps) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  return (
    <Notice
      color="warning"
      title={describeMyBalance(balance)}
      message={t('closure.message')}
      action={{
        label: t('settleUp.title'),
        onPress: () =>
          navigation.navigate('SettleUp', { groupId: balance.groupId }),
      }}
    />
  );
}
