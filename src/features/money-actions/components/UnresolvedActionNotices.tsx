import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api';
import { Notice } from '../../../components';
import { useKeyCancellation } from '../hooks/useKeyCancellation';
import { useIsSubmitting } from '../hooks/useMoneyAction';
import {
  useUnresolvedActionStore,
  useUnresolvedActions,
} from '../hooks/useUnresolvedActions';
import type { UnresolvedAction } from '../hooks/useUnresolvedActions';

const OUTCOME_COLORS = {
  checking: 'accent',
  succeeded: 'success',
  rejected: 'danger',
  cancelled: 'warning',
} as const;

function UnresolvedActionNotice({
  idempotencyKey,
  description,
}: UnresolvedAction) {
  const { t } = useTranslation(['moneyActions', 'common']);
  const { resolveAction } = useUnresolvedActionStore();
  // Home stays mounted below a money screen, and must not cancel the key that it is submitting.
  const isSubmitting = useIsSubmitting(idempotencyKey);
  const outcome = useKeyCancellation(isSubmitting ? undefined : idempotencyKey);
  const status = outcome?.status ?? 'checking';
  const reason =
    outcome?.status === 'rejected' ? describeError(outcome.error) : undefined;
  const dismissNotice = () => resolveAction(idempotencyKey);

  // The server lists an action that waits for the user, and its feature shows that on Home.
  const requiresUserAction =
    outcome?.status === 'succeeded' && outcome.requiresUserAction;
  const dismissFromEffect = useEffectEvent(dismissNotice);
  useEffect(() => {
    if (requiresUserAction) {
      dismissFromEffect();
    }
  }, [requiresUserAction]);
  if (requiresUserAction) {
    return null;
  }

  const dismissAction = {
    label: t('common:actions.dismiss'),
    onPress: dismissNotice,
  };

  return (
    <Notice
      color={OUTCOME_COLORS[status]}
      title={description}
      message={t(`unresolved.${status}`, { reason: reason ?? '' })}
      action={status === 'checking' ? undefined : dismissAction}
    />
  );
}

/** Reports the money actions whose screen closed, or whose app restarted, before they finished. */
export function UnresolvedActionNotices() {
  return useUnresolvedActions().map((action) => (
    <UnresolvedActionNotice key={action.idempotencyKey} {...action} />
  ));
}
