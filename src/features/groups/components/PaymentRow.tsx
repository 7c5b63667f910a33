import HandCoins from 'lucide-react-native/icons/hand-coins';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import type { Schemas } from '../../../api';
import {
  AppText,
  IconBadge,
  ListRow,
  MoneyText,
  RowAction,
} from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatRelativeDay } from '../../../utils/dates';
import { getPaymentRole } from '../balances';
import { getShortLabel } from '../memberLabels';
import type { Group } from '../types';

interface PaymentRowProps {
  group: Group;
  payment: Schemas['GroupPayment'];
  onReject: () => void;
}

export function PaymentRow({ group, payment, onReject }: PaymentRowProps) {
  const { t } = useTranslation('groups');
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const { fromMember, toMember, isFromWallet } = payment;
  // Either member may have been removed since.
  const directory = { ...group, removedMembers: [fromMember, toMember] };
  const role = getPaymentRole(group, fromMember.id, toMember.id);
  const isRejected = payment.rejectedAt !== null;
  const canReject = payment.canReject && !isOffline;

  return (
    <ListRow
      title={t(`payments.titles.${role}`, {
        sender: getShortLabel(directory, fromMember.id),
        recipient: getShortLabel(directory, toMember.id),
      })}
      subtitle={t(isFromWallet ? 'payments.fromWallet' : 'payments.recorded', {
        date: formatRelativeDay(payment.createdAt),
      })}
      leading={
        <IconBadge
          icon={isFromWallet ? Wallet : HandCoins}
          color={isRejected ? 'text-muted' : 'success'}
        />
      }
      trailing={
        <>
          <MoneyText
            amount={payment.amountAUD}
            currency={HOME_CURRENCY}
            style={isRejected && tw`text-text-muted line-through`}
          />
          {isRejected && (
            <AppText variant="caption" color="danger">
              {t('payments.rejected')}
            </AppText>
          )}
          {canReject && <RowAction label={t('payments.reject')} />}
        </>
      }
      onPress={canReject ? onReject : undefined}
    />
  );
}
