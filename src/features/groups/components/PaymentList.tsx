import { useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import {
  ConfirmSheet,
  PagedList,
  RowGroup,
  Section,
  SkeletonRows,
} from '../../../components';
import { useDisclosure, useToast } from '../../../hooks';
import { useTheme } from '../../../theme';
import { formatAbsoluteAUD } from '../balances';
import { useRejectPayment } from '../hooks/useGroupMutations';
import { useGroupPayments } from '../hooks/useGroupQueries';
import type { Group } from '../types';
import { PaymentRow } from './PaymentRow';

interface PaymentListProps extends PropsWithChildren {
  group: Group;
}

/** The payments made so far, below `children`. Its Screen sets `isScrollable={false}`. */
export function PaymentList({ group, children }: PaymentListProps) {
  const { t } = useTranslation('groups');
  const { tw } = useTheme();
  const { showErrorToast } = useToast();
  const paymentsQuery = useGroupPayments(group.id);
  const { mutateAsync: rejectPayment } = useRejectPayment();
  const confirmation = useDisclosure();
  const [selectedPayment, setSelectedPayment] =
    useState<Schemas['GroupPayment']>();

  function handleReject(payment: Schemas['GroupPayment']): void {
    setSelectedPayment(payment);
    confirmation.open();
  }

  return (
    <>
      <PagedList
        query={paymentsQuery}
        header={<View style={tw`gap-3 pb-3`}>{children}</View>}
        skeleton={<SkeletonRows rowCount={1} />}
        emptyState={<View />}
        renderItem={(payment, { previousItem, nextItem }) => (
          <View>
            {!previousItem && <Section title={t('payments.title')} />}
            <RowGroup isFirst={!previousItem} isLast={!nextItem}>
              <PaymentRow
                group={group}
                payment={payment}
                onReject={() => handleReject(payment)}
              />
            </RowGroup>
          </View>
        )}
      />
      {selectedPayment && (
        <ConfirmSheet
          isVisible={confirmation.isOpen}
          title={t('payments.rejectTitle')}
          message={t('payments.rejectMessage', {
            amount: formatAbsoluteAUD(selectedPayment.amountAUD),
          })}
          confirmLabel={t('payments.rejectConfirm')}
          isDestructive
          onConfirm={() =>
            rejectPayment(selectedPayment.id).catch(showErrorToast)
          }
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
