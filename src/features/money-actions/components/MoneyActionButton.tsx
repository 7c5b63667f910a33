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
  action: { status, error, isLocked },
  label,
  ...buttonProps
}: MoneyActionButtonProps) {
  const { t } = useTranslation('moneyActions');
  const hasNotice = status === 'checking' || status === 'cancelled';
  useAnnouncement(hasNotice ? t(`${status}.title`) : undefined);

  return (
    <>
      {hasNotice && (
        <Notice
          color="warning"
          title={t(`${status}.title`)}
          message={t(`${status}.message`)}
        />
      )}
      <ErrorNotice error={error} />
      <Button
        {...buttonProps}
        label={hasNotice ? t(`${status}.button`) : label}
        isLoading={isLocked}
        requiresConnection
      />
    </>
  );
}
