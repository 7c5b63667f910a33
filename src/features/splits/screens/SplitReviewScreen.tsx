import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconBadge,
  ListRow,
  MoneyText,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatRecentTime } from '../../../utils/dates';
import { useCurrentUser } from '../../account';
import {
  MoneyActionButton,
  closeSteps,
  useCloseEarlierSteps,
} from '../../money-actions';
import { PaymentHeadline, PersonAvatar } from '../../send';
import { ReviewedPersonRow } from '../components/ReviewedPersonRow';
import { useCreateSplitAction } from '../hooks/useCreateSplitAction';
import { useMatchingPurchase } from '../hooks/useMatchingPurchase';
import { divideEqually } from '../splitDraft';

const EARLIER_STEPS = ['CreateSplit'] as const;

export function SplitReviewScreen({
  navigation,
  route,
}: StackScreenProps<'SplitReview'>) {
  const { t } = useTranslation('splits');
  const user = useCurrentUser();
  const [typedNames, setTypedNames] = useState<Record<string, string>>({});
  const [linkedId, setLinkedId] = useState<string>();
  const createAction = useCreateSplitAction((split) => {
    navigation.dispatch(closeSteps(EARLIER_STEPS));
    navigation.replace('SplitDetail', { splitId: split.id });
  });
  useCloseEarlierSteps(createAction, EARLIER_STEPS);

  const { request } = route.params;
  const { title, total, currency, participants } = request;
  const equalShares = divideEqually(total, currency, participants.length);
  const purchase = useMatchingPurchase(request);
  const isLinked = purchase !== undefined && purchase.id === linkedId;

  function handleSubmit(): void {
    createAction.submit({
      ...request,
      ...(isLinked && { sourceTransactionId: purchase.id }),
      participants: participants.map((participant) => ({
        ...participant,
        name: participant.name ?? typedNames[participant.mobile],
      })),
    });
  }

  return (
    <Screen
      title={t('review.title')}
      footer={
        <MoneyActionButton
          action={createAction}
          label={t('review.submit')}
          onPress={handleSubmit}
        />
      }
    >
      <PaymentHeadline
        avatar={<IconBadge icon={Users} size={64} />}
        headline={title}
        amount={total}
        currency={currency}
      />
      {purchase && (
        <Section title={t('review.purchase.title')}>
          <RowGroup>
            <SwitchRow
              title={purchase.merchantDisplayName ?? title}
              subtitle={t('review.purchase.subtitle', {
                time: formatRecentTime(purchase.createdAt),
              })}
              isOn={isLinked}
              isDisabled={createAction.isLocked}
              onChange={(isOn) => setLinkedId(isOn ? purchase.id : undefined)}
            />
          </RowGroup>
        </Section>
      )}
      <Section title={t('review.shares', { currency })}>
        <RowGroup>
          {participants.map(({ mobile, name = null, amount }, index) => {
            const share = (
              <MoneyText
                amount={amount ?? equalShares[index] ?? '0'}
                currency={currency}
              />
            );
            return mobile === user.mobile ? (
              <ListRow
                key={mobile}
                title={t('you')}
                leading={<PersonAvatar name={name} isCurrentUser />}
                trailing={share}
              />
            ) : (
              <ReviewedPersonRow
                key={mobile}
                person={{ mobile, name }}
                typedName={typedNames[mobile] ?? ''}
                trailing={share}
                isDisabled={createAction.isLocked}
                onNameChange={(text) =>
                  setTypedNames({ ...typedNames, [mobile]: text })
                }
              />
            );
          })}
        </RowGroup>
      </Section>
    </Screen>
  );
}
