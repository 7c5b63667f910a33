import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { QuickAction } from '../../../components';
import { getDebtStatus } from '../../../utils/debts';
import { formatAbsoluteAUD } from '../balances';
import { useQueuedExpenses } from '../hooks/useExpenseQueue';
import type { Group } from '../types';
import { DebtPanel } from './DebtPanel';

interface GroupPanelProps {
  group: Group;
}

export function GroupPanel({ group }: GroupPanelProps) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { id: groupId, myBalanceAUD } = group;
  const isOffline = useIsOffline();
  const queuedCount = useQueuedExpenses(groupId).length;
  return (
    <DebtPanel
      label={t(`debtStatuses.${getDebtStatus(myBalanceAUD)}`)}
      balanceAUD={myBalanceAUD}
      caption={
        isOffline && queuedCount > 0
          ? t('group.unsent', { count: queuedCount })
          : t('group.summary', {
              count: group.expenseCount,
              total: formatAbsoluteAUD(group.totalAUD),
            })
      }
    >
      <QuickAction
        icon={Plus}
        label={t('group.add')}
        isPrimary
        requiresConnection={false}
        onPress={() => navigation.navigate('AddExpense', { groupId })}
      />
      <QuickAction
        icon={Handshake}
        label={t('settleUp.title')}
        requiresConnection={false}
        onPress={() => navigation.navigate('SettleUp', { groupId })}
      />
      <QuickAction
        icon={Users}
        label={t('members.title')}
        requiresConnection={false}
        onPress={() => navigation.navigate('Members', { groupId })}
      />
    </DebtPanel>
  );
}
