import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../overlays/ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
}

/** Asks for confirmation before the screen closes while `hasUnsavedInput` is true. */
export function DiscardGuard({ hasUnsavedInput }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    setBlockedAction(data.action)
  );

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      requiresConnection={false}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
