import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../../components';
import { useDisclosure } from '../../../hooks';
import type { Share, Split } from '../types';
import { ShareActionsSheet } from './ShareActionsSheet';
import { ShareRow } from './ShareRow';

interface ShareListProps {
  split: Split;
}

export function ShareList({ split }: ShareListProps) {
  const { t } = useTranslation('splits');
  const navigation = useNavigation();
  const actionsSheet = useDisclosure();
  const [selectedShareId, setSelectedShareId] = useState<string>();
  const selectedShare = split.shares.find(({ id }) => id === selectedShareId);

  function buildPressHandler({ id, state, paidTxnId }: Share) {
    if (paidTxnId !== null) {
      return () =>
        navigation.navigate('TransactionDetail', { transactionId: paidTxnId });
    }
    if (split.isMine && state === 'requested') {
      return () => {
        setSelectedShareId(id);
        actionsSheet.open();
      };
    }
    return undefined;
  }

  return (
    <Section
      title={t(`detail.people.${split.mode}`, {
        personCount: split.shares.length,
      })}
    >
      <RowGroup>
        {split.shares.map((share) => (
          <ShareRow
            key={share.id}
            share={share}
            currency={split.currency}
            onPress={buildPressHandler(share)}
          />
        ))}
      </RowGroup>
      {selectedShare && (
        <ShareActionsSheet
          isVisible={actionsSheet.isOpen && selectedShare.state === 'requested'}
          split={split}
          share={selectedShare}
          onClose={actionsSheet.close}
        />
      )}
    </Section>
  );
}
