import { useTranslation } from 'react-i18next';
import { useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { CodeEntryScreen } from '../../auth';
import { useConfirmContact } from '../hooks/useContactDetails';

// This screen and the one that requested the code.
const FLOW_SCREEN_COUNT = 2;

export function ContactCodeScreen({
  navigation,
  route,
}: StackScreenProps<'ContactCode'>) {
  const { t } = useTranslation('personalDetails');
  const { contactKind, recipient, oneTimeCode } = route.params;
  const { showToast } = useToast();
  const confirmContact = useConfirmContact(contactKind);

  function handleConfirmed(): void {
    showToast(t(`${contactKind}.confirmed`));
    navigation.pop(FLOW_SCREEN_COUNT);
  }

  return (
    <CodeEntryScreen
      title={t(`${contactKind}.codeTitle`)}
      message={t(`${contactKind}.codeMessage`, { recipient })}
      oneTimeCode={oneTimeCode}
      onSubmit={(body) =>
        confirmContact.mutateAsync(body, { onSuccess: handleConfirmed })
      }
    />
  );
}
