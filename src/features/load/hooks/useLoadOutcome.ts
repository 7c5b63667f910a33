import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateResources } from '../../../api';
import { useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { closeSteps } from '../../money-actions';
import type { LoadStatus } from './useLoadStatus';

/** Leaves the LoadStatus screen once `load` has settled or been declined. */
export function useLoadOutcome(
  load: LoadStatus | undefined,
  isCancelledByUser: boolean
): void {
  const { t } = useTranslation('load');
  const navigation =
    useNavigation<StackScreenProps<'LoadStatus'>['navigation']>();
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  const showOutcome = useEffectEvent((finishedLoad: LoadStatus) => {
    const { amount, declineMessage, receipt } = finishedLoad;
    invalidateResources(queryClient, ['funding_cards', 'ledger']);
    if (receipt !== null) {
      navigation.dispatch(closeSteps(['Load']));
      navigation.replace('LoadReceipt', { load: receipt });
    } else if (isCancelledByUser) {
      showToast(t('challenge.cancellation.done'));
      navigation.dispatch(closeSteps(['LoadStatus']));
    } else {
      navigation.popTo('Load', { amount, declineMessage });
    }
  });

  const isFinished = load?.status === 'settled' || load?.status === 'declined';
  useEffect(() => {
    if (isFinished && isFocused) {
      showOutcome(load);
    }
  }, [isFinished, isFocused, load]);
}
