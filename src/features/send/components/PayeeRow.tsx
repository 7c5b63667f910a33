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

export function PayeeRow({ payee, ...rowProps }: PayeeRowProps) {
  return (
    <ListRow
      title={payee.name}
      subtitle={describePayeeAccount(payee)}
      leading={<PayeeAvatar payee={payee} />}
      {...rowProps}
    />
  );
}
