import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../components';
import { tw } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { parseAmount } from '../../../utils/parseAmount';
import { computeRemainder } from '../splitDraft';
import type { SplitDraft } from '../splitDraft';

interface RemainderPillProps {
  draft: SplitDraft;
}

/** Shows the total minus the sum of the custom shares. */
export function RemainderPill({ draft }: RemainderPillProps) {
  const { t } = useTranslation('splits');
  const remainder = computeRemainder(draft);
  if (remainder === undefined) {
    return null;
  }

  const amount = formatMoney(remainder.abs(), draft.currency);
  const hasInvalidShare = draft.participants.some(
    ({ amountText }) => parseAmount(amountText, draft.currency).errorCode
  );
  return (
    <View aria-live="polite" style={tw`items-center`}>
      {remainder.gt(0) && (
        <Pill color="warning" label={t('create.unallocated', { amount })} />
      )}
      {remainder.lt(0) && (
        <Pill color="danger" label={t('create.overallocated', { amount })} />
      )}
      {remainder.eq(0) && hasInvalidShare && (
        <Pill color="warning" label={t('create.missingShare')} />
      )}
      {remainder.eq(0) && !hasInvalidShare && (
        <Pill color="success" label={t('create.fullyAllocated')} />
      )}
    </View>
  );
}
