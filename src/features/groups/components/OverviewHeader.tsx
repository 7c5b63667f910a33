import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { QuickAction } from '../../../components';
import { getDebtStatus } from '../../../utils/debts';
import { ConfirmMobilePrompt } from '../../account';
import { formatAbsoluteAUD } from '../balances';
import { useExpenseQueue } from '../hooks/useExpenseQueue';
import { DebtPanel } from './DebtPanel';
import { GroupList } from './GroupList';
import { InvitationCard } from './InvitationCard';
import { QueuedExpenseList } from './QueuedExpenseList';

interface OverviewHeaderProps {
  overview: Schemas['GroupOverview'];
}

export function OverviewHeader({ overview }: OverviewHeaderProps) {
  const { t } = useTranslation(['groups', 'expenses', 'splits']);
  const navigation = useNavigation();
  const { queuedExpenses } = useExpenseQueue();
  return (
    <>
      <DebtPanel
        label={t(`overview.netStatuses.${getDebtStatus(overview.netAUD)}`)}
        balanceAUD={overview.netAUD}
        caption={t('overview.totals', {
          owedByMe: formatAbsoluteAUD(overview.owedByMeAUD),
          owedToMe: formatAbsoluteAUD(overview.owedToMeAUD),
        })}
      >
        <QuickAction
          icon={Plus}
          label={t('expenses:add')}
          isPrimary
          requiresConnection={false}
          onPress={() => navigation.navigate('AddExpense')}
        />
        <QuickAction
          icon={Users}
          label={t('overview.newGroup')}
          onPress={() => navigation.navigate('CreateGroup')}
        />
        <QuickAction
          icon={ReceiptText}
          label={t('splits:newSplit')}
          onPress={() => navigation.navigate('CreateSplit')}
        />
      </DebtPanel>
      <ConfirmMobilePrompt />
      {overview.invitations.map((invitation) => (
        <InvitationCard key={invitation.groupId} invitation={invitation} />
      ))}
      <QueuedExpenseList expenses={queuedExpenses} />
      <GroupList groups={overview.groups} />
    </>
  );
}
