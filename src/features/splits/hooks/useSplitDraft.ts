import { useState } from 'react';
import type { StackRoutes } from '../../../navigation/routes';
import { HOME_CURRENCY, isWalletCurrency } from '../../../utils/currencies';
import { useCurrentUser } from '../../account';
import type { Person } from '../../send';
import { useTripCurrency } from '../../trips';
import { computeEqualShares } from '../splitDraft';
import type { SplitDraft } from '../splitDraft';

export interface SplitDraftEditor {
  draft: SplitDraft;
  owner: Person;
  isDirty: boolean;
  hasParticipant: (person: Person) => boolean;
  updateDraft: (changes: Partial<SplitDraft>) => void;
  selectMode: (mode: SplitDraft['mode']) => void;
  toggleParticipant: (person: Person) => void;
  typeShare: (person: Person, amountText: string) => void;
}

export function useSplitDraft(
  params: StackRoutes['CreateSplit']
): SplitDraftEditor {
  const user = useCurrentUser();
  const owner = { mobile: user.mobile, name: user.legalName, amountText: '' };
  const tripCurrency = useTripCurrency();
  const defaultCurrency =
    tripCurrency && isWalletCurrency(tripCurrency)
      ? tripCurrency
      : HOME_CURRENCY;
  const [initialDraft] = useState<SplitDraft>({
    title: params?.title ?? '',
    totalText: params?.total ?? '',
    currency: params?.currency ?? defaultCurrency,
    mode: 'equal',
    participants: [owner],
    sourceTransactionId: params?.transactionId,
  });
  const [draft, setDraft] = useState(initialDraft);
  const { participants } = draft;

  function hasParticipant(person: Person): boolean {
    return participants.some(({ mobile }) => mobile === person.mobile);
  }

  function updateDraft(changes: Partial<SplitDraft>): void {
    setDraft({ ...draft, ...changes });
  }

  // Switching to a custom split fills each amount with the equal share.
  function selectMode(mode: SplitDraft['mode']): void {
    const hasTypedShares = participants.some(({ amountText }) => amountText);
    if (mode === 'equal' || hasTypedShares) {
      return updateDraft({ mode });
    }
    const equalShares = computeEqualShares(draft);
    updateDraft({
      mode,
      participants: participants.map((participant, index) => ({
        ...participant,
        amountText: equalShares[index] ?? '',
      })),
    });
  }

  function toggleParticipant(person: Person): void {
    const others = participants.filter(
      ({ mobile }) => mobile !== person.mobile
    );
    if (hasParticipant(person)) {
      updateDraft({ participants: others });
    } else if (person.mobile === owner.mobile) {
      updateDraft({ participants: [owner, ...others] });
    } else {
      updateDraft({ participants: [...others, { ...person, amountText: '' }] });
    }
  }

  function typeShare({ mobile }: Person, amountText: string): void {
    updateDraft({
      participants: participants.map((participant) =>
        participant.mobile === mobile
          ? { ...participant, amountText }
          : participant
      ),
    });
  }

  return {
    draft,
    owner,
    isDirty: draft !== initialDraft,
    hasParticipant,
    updateDraft,
    selectMode,
    toggleParticipant,
    typeShare,
  };
}
