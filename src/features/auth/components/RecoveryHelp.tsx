import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText, BottomSheet, TextButton } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useTheme } from '../../../theme';
import { SupportContactRows } from '../../help';

interface RecoveryHelpProps {
  topic: 'noDocumentNumber' | 'noEmailAccess';
}

/** A link to a sheet with support's contact details, for a user who cannot finish a reset. */
export function RecoveryHelp({ topic }: RecoveryHelpProps) {
  const { t } = useTranslation('signIn');
  const { tw } = useTheme();
  const sheet = useDisclosure();
  const title = t(`help.${topic}.title`);

  function handleOpen(): void {
    Keyboard.dismiss();
    sheet.open();
  }

  return (
    <View style={tw`items-start`}>
      <TextButton label={title} onPress={handleOpen} />
      <BottomSheet isVisible={sheet.isOpen} title={title} onClose={sheet.close}>
        <AppText variant="paragraph" color="text-muted">
          {t(`help.${topic}.message`)}
        </AppText>
        <SupportContactRows />
      </BottomSheet>
    </View>
  );
}
