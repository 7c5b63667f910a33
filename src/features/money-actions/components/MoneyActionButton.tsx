import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice } from '../../../components';
import type { ButtonProps } from '../../../components';
import { useAnnouncement } from '../../../hooks';
import type { MoneyAction } from '../hooks/useMoneyAction';

interface MoneyActionButtonProps extends ButtonProps {
  action: MoneyAction;
}

/** The footer of a money flow: its button, with the action's progress or error above it. */
export function MoneyActionButton({
  action,
  ...buttonProps
}: MoneyActionButtonProps) {
  const { t } = useTranslation('moneyActions');
  const { status } = action;
  const isUnresolved = status === 'checking' || status === 'notReceived';
  useAnnouncement(isUnresolved ? t(`${status}.title`) : undefined);

  if (isUnresolved) {
    return (
      <>
        <Notice
          color="warning"
          title={t(`${status}.title`)}
          message={t(`${status}.message`)}
        />
        <Button
          label={t(`${status}.button`)}
          isLoading={status === 'checking'}
          requiresConnection
          onPress={action.retry}
        />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={action.error} />
      <Button {...buttonProps} isLoading={action.isLocked} requiresConnection />
    </>
  );
}
