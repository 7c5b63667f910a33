import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { listShareActions } from '../shareActions';
import { describePeople } from '../splitStatus';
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

  function hasActions(share: Share): boolean {
    return split.isMine && listShareActions(share).length > 0;
  }

  function buildPressHandler(share: Share) {
    const transactionId = share.paidTxnId;
    if (hasActions(share)) {
      return () => {
        setSelectedShareId(share.id);
        actionsSheet.open();
      };
    }
    if (transactionId !== null) {
      return () => navigation.navigate('TransactionDetail', { transactionId });
    }
    return undefined;
  }

  return (
    <Section
      title={t(`detail.people.${split.mode}`, {
        people: describePeople(split),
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
          isVisible={actionsSheet.isOpen && hasActions(selectedShare)}
          split={split}
          share={selectedShare}
          onClose={actionsSheet.close}
        />
      )}
    </Section>
  );
}
