import BookUser from 'lucide-react-native/icons/book-user';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import { AppText, IconBadge, Touchable } from '../../../components';
import { tw } from '../../../theme';

type DocumentType = Schemas['SubmitIdentityDocumentRequest']['documentType'];

const OPTIONS = [
  { documentType: 'passport', icon: BookUser },
  { documentType: 'driver_licence', icon: IdCard },
] as const;

interface DocumentTypePickerProps {
  value: DocumentType;
  isDisabled: boolean;
  onChange: (documentType: DocumentType) => void;
}

export function DocumentTypePicker({
  value,
  isDisabled,
  onChange,
}: DocumentTypePickerProps) {
  const { t } = useTranslation('onboarding');
  return (
    <View
      role="radiogroup"
      aria-label={t('document.type')}
      style={tw`flex-row gap-3 pb-1`}
    >
      {OPTIONS.map(({ documentType, icon }) => {
        const isSelected = documentType === value;
        return (
          <Touchable
            key={documentType}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(documentType)}
            style={tw.style(
              'flex-1 items-center gap-2 rounded-card border-2 px-2 py-3.5',
              isSelected
                ? 'border-accent bg-accent-tint'
                : 'border-surface bg-surface'
            )}
          >
            <IconBadge
              icon={icon}
              color={isSelected ? 'accent' : 'text-muted'}
              size={44}
            />
            <AppText
              color={isSelected ? 'accent' : 'text'}
              style={tw`text-center`}
            >
              {t(`document.types.${documentType}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
