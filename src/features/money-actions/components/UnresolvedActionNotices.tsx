import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api';
import { Notice } from '../../../components';
import { useActionOutcome } from '../hooks/useActionOutcome';
import {
  useUnresolvedActionStore,
  useUnresolvedActions,
} from '../hooks/useUnresolvedActions';
import type { UnresolvedAction } from '../hooks/useUnresolvedActions';

const OUTCOME_COLORS = {
  checking: 'accent',
  succeeded: 'success',
  rejected: 'danger',
  notReceived: 'warning',
} as const;

function UnresolvedActionNotice({
  idempotencyKey,
  description,
}: UnresolvedAction) {
  const { t } = useTranslation(['moneyActions', 'common']);
  const { resolveAction } = useUnresolvedActionStore();
  const outcome = useActionOutcome(idempotencyKey);
  const reason =
    outcome.status === 'rejected' ? describeError(outcome.error) : undefined;
  const dismissAction = {
    label: t('common:actions.dismiss'),
    onPress: () => resolveAction(idempotencyKey),
  };

  return (
    <Notice
      color={OUTCOME_COLORS[outcome.status]}
      title={description}
      message={t(`unresolved.${outcome.status}`, { reason: reason ?? '' })}
      action={outcome.status === 'checking' ? undefined : dismissAction}
    />
  );
}

/** Reports the money actions whose screen closed, or whose app restarted, before they finished. */
export function UnresolvedActionNotices() {
  return useUnresolvedActions().map((action) => (
    <UnresolvedActionNotice key={action.idempotencyKey} {...action} />
  ));
}
