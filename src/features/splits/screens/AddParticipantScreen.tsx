import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountPanel,
  Button,
  ErrorNotice,
  Notice,
  Screen,
} from '../../../components';
import { i18n } from '../../../i18n';
import type { StackRoutes, StackScreenProps } from '../../../navigation/routes';
import { WALLET_CURRENCY_FORMATS } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { getTypingError, parseAmount } from '../../../utils/parseAmount';
import type { Person } from '../../send';
import { PersonField } from '../components/PersonField';
import { useAddParticipant } from '../hooks/useSplitMutations';
import { useSplitLimits } from '../hooks/useSplitQueries';
import { getParticipantLabel } from '../shareLabels';

function describeEffect({
  split,
  replacedShare,
}: StackRoutes['AddParticipant']): string {
  if (replacedShare) {
    return i18n.t('splits:add.effects.replacement', {
      name: getParticipantLabel(replacedShare),
    });
  }
  const source = Big(split.unassignedAmount).gt(0) ? 'unassigned' : 'assigned';
  return i18n.t(`splits:add.effects.${split.mode}.${source}`, {
    amount: formatMoney(split.unassignedAmount, split.currency),
  });
}

/** Adds a person to an existing split, or gives them the share of `replacedShare`. */
export function AddParticipantScreen({
  navigation,
  route,
}: StackScreenProps<'AddParticipant'>) {
  const { t } = useTranslation('splits');
  const { split, replacedShare } = route.params;
  const { data: limits } = useSplitLimits();
  const addParticipant = useAddParticipant(split.id, replacedShare?.id);
  const [person, setPerson] = useState<Person>();
  const [typedName, setTypedName] = useState('');
  const [amountText, setAmountText] = useState('');

  const { isPending } = addParticipant;
  const needsAmount = split.mode === 'custom' && !replacedShare;
  const parsedAmount = parseAmount(amountText, split.currency);

  function handleSelect(selectedPerson: Person): void {
    setPerson(selectedPerson);
    setTypedName('');
    addParticipant.reset();
  }

  function handleSubmit({ mobile, name }: Person): void {
    addParticipant.mutate(
      {
        mobile,
        name: name?.slice(0, limits?.maxNameLength) ?? typedName,
        amount: parsedAmount.amount,
      },
      { onSuccess: () => navigation.goBack() }
    );
  }

  return (
    <Screen
      title={t(replacedShare ? 'add.replacementTitle' : 'add.title')}
      headerVariant="close"
      footer={
        <>
          <ErrorNotice error={addParticipant.error} />
          <Button
            label={t('add.submit')}
            isDisabled={!person || (needsAmount && !parsedAmount.amount)}
            isLoading={isPending}
            requiresConnection
            onPress={() => person && handleSubmit(person)}
          />
        </>
      }
    >
      <PersonField
        label={t('add.choose')}
        person={person}
        typedName={typedName}
        isDisabled={isPending}
        onSelect={handleSelect}
        onNameChange={setTypedName}
      />
      {needsAmount && (
        <AmountPanel
          label={t('add.amount')}
          currency={split.currency}
          numberFormat={WALLET_CURRENCY_FORMATS[split.currency]}
          amountText={amountText}
          error={getTypingError(parsedAmount)}
          isDisabled={isPending}
          onAmountTextChange={setAmountText}
        />
      )}
      <Notice message={describeEffect(route.params)} />
    </Screen>
  );
}
