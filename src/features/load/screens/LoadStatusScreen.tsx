import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  QueryContent,
  Screen,
  Skeleton,
  WebPageScreen,
} from '../../../components';
import { useAnnouncement, useDisclosure, useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { closeSteps, usePreventBack } from '../../money-actions';
import { useLoadOutcome } from '../hooks/useLoadOutcome';
import { useCancelLoad, useLoadStatus } from '../hooks/useLoadStatus';

/** Shows a load's 3-D Secure page while it has one, and then opens its receipt or the form. */
export function LoadStatusScreen({
  navigation,
  route,
}: StackScreenProps<'LoadStatus'>) {
  const { t } = useTranslation(['load', 'common']);
  const { tw } = useTheme();
  const { showErrorToast } = useToast();
  // The bank's page ends at `returnUrl` whatever its outcome, which only the server can tell.
  const [hasReturned, setHasReturned] = useState(false);
  const loadQuery = useLoadStatus(route.params.loadId, hasReturned);
  const cancellation = useCancelLoad(route.params.loadId);
  const confirmation = useDisclosure();
  const load = loadQuery.data;
  const challenge =
    hasReturned || !cancellation.isIdle ? null : load?.challenge;
  useLoadOutcome(load, !cancellation.isIdle);
  usePreventBack(Boolean(challenge), confirmation.open);
  useAnnouncement(hasReturned ? t('challenge.checking.title') : undefined);

  function handleNavigate(url: string): void {
    if (challenge && url.startsWith(challenge.returnUrl)) {
      setHasReturned(true);
      loadQuery.refetch();
    }
  }

  function handleCancelError(): void {
    showErrorToast(t('challenge.cancellation.failed'));
    navigation.dispatch(closeSteps(['LoadStatus']));
  }

  if (challenge) {
    return (
      <WebPageScreen
        title={t('challenge.title')}
        url={challenge.url}
        failure={{
          title: t('challenge.failure.title'),
          message: t('challenge.failure.message'),
        }}
        onNavigate={handleNavigate}
      >
        <ConfirmSheet
          isVisible={confirmation.isOpen}
          title={t('challenge.cancellation.title')}
          message={t('challenge.cancellation.message')}
          confirmLabel={t('challenge.cancellation.confirm')}
          cancelLabel={t('challenge.cancellation.dismiss')}
          isDestructive
          requiresConnection={false}
          onConfirm={() =>
            cancellation.mutate(undefined, { onError: handleCancelError })
          }
          onClose={confirmation.close}
        />
      </WebPageScreen>
    );
  }

  const waitName = load?.status === 'in_review' ? 'review' : 'checking';
  const reopenAction = {
    label: t('challenge.checking.reopen'),
    variant: 'secondary',
    requiresConnection: true,
    onPress: () => setHasReturned(false),
  } as const;
  return (
    <Screen
      title={t('title')}
      headerVariant="close"
      footer={
        load?.status === 'in_review' && (
          <Button
            label={t('common:actions.done')}
            onPress={() =>
              navigation.dispatch(closeSteps(['Load', 'LoadStatus']))
            }
          />
        )
      }
    >
      <QueryContent query={loadQuery} skeleton={<Skeleton style={tw`h-48`} />}>
        {({ amount }) => (
          <EmptyState
            icon={Landmark}
            title={t(`challenge.${waitName}.title`)}
            message={t(`challenge.${waitName}.message`, {
              amount: formatMoney(amount, HOME_CURRENCY),
            })}
            action={hasReturned && load?.challenge ? reopenAction : undefined}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
