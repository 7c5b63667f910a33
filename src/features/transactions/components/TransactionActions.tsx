import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuickAction } from '../../../components';
import { useTheme } from '../../../theme';
import { buildSplitDraft } from '../splitDraft';
import type { TransactionDetail } from '../types';
import { AnnotationActions } from './annotations/AnnotationActions';

interface TransactionActionsProps {
  transaction: TransactionDetail;
}

/** Opens the dispute form, else the case of the purchase's dispute, else Help. */
function ReportAction({ transaction }: TransactionActionsProps) {
  const { t } = useTranslation(['transactionDetail', 'disputes']);
  const navigation = useNavigation();
  const { purchase } = transaction;
  const caseId = purchase?.canDispute ? undefined : purchase?.dispute?.caseId;

  function handlePress(): void {
    if (purchase?.canDispute) {
      navigation.navigate('CreateDispute', {
        transaction,
        maxAmount: purchase.reportableAmount,
      });
    } else if (caseId) {
      navigation.navigate('SupportCase', { caseId });
    } else {
      navigation.navigate('Help');
    }
  }

  return (
    <QuickAction
      icon={caseId ? MessagesSquare : Flag}
      label={t(caseId ? 'actions.messages' : 'actions.report')}
      accessibleName={t(caseId ? 'disputes:openMessages' : 'disputes:title')}
      requiresConnection={false}
      onPress={handlePress}
    />
  );
}

export function TransactionActions({ transaction }: TransactionActionsProps) {
  const { t } = useTranslation('transactionDetail');
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { annotation, expenseId, id, splitId } = transaction;
  const isShared = expenseId !== null || splitId !== null;
  const splitDraft = isShared ? undefined : buildSplitDraft(transaction);

  return (
    <View style={tw`flex-row justify-center gap-2 pb-1`}>
      {splitDraft && (
        <QuickAction
          icon={Users}
          label={t('actions.split')}
          accessibleName={t('actions.splitName')}
          isPrimary
          onPress={() => navigation.navigate('CreateSplit', splitDraft)}
        />
      )}
      <AnnotationActions
        subject={{ type: 'transaction', id }}
        acceptsReceipts={annotation.isSpending}
      />
      <ReportAction transaction={transaction} />
    </View>
  );
}
