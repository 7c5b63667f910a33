import type { ReactNode } from 'react';
import { ListRow } from '../../../components';
import { describePayeeAccount } from '../payeeSelectors';
import type { Payee } from '../payeeSelectors';
import { PayeeAvatar } from './PayeeAvatar';

interface PayeeRowProps {
  payee: Payee;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PayeeRow({ payee, trailing, onPress }: PayeeRowProps) {
  return (
    <ListRow
      title={payee.name}
      subtitle={describePayeeAccount(payee)}
      subtitleColor={payee.isClosed ? 'danger' : undefined}
      leading={<PayeeAvatar payee={payee} />}
      trailing={trailing}
      onPress={payee.isClosed ? undefined : onPress}
    />
  );
}
