import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  ActionSheet,
  CameraDeniedNotice,
  FILE_SOURCES,
  FILE_SOURCE_ICONS,
  FormTextField,
  IconBadge,
  IconButton,
  ListRow,
  Notice,
  RowGroup,
  usePickFile,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks';
import { useMessageLimits } from '../../../help';
import { getCategoryName } from '../../../transactions';
import type { ExpenseDraft } from '../../expenseDraft';
import { useDraft } from '../../hooks/useExpenseForm';
import { useGroupLimits } from '../../hooks/useGroupQueries';

interface TitleFieldProps {
  /** A saved expense takes its receipts on its own screen. */
  acceptsReceipt: boolean;
}

/** The title, with a button that adds a receipt. */
export function TitleField({ acceptsReceipt }: TitleFieldProps) {
  const { t } = useTranslation(['expenses', 'common']);
  const { category } = useDraft();
  const { data: limits } = useGroupLimits();
  const { field } = useController<ExpenseDraft, 'receipt'>({ name: 'receipt' });
  // Every upload has the same size limit, and this copy of it is stored for offline use.
  const picker = usePickFile(field.onChange, useMessageLimits()?.maxFileBytes);
  const sheet = useDisclosure();

  function handleOpen(): void {
    Keyboard.dismiss();
    sheet.open();
  }

  return (
    <>
      <FormTextField
        name="title"
        label={t('form.title')}
        placeholder={getCategoryName(category)}
        maxLength={limits?.maxTitleLength}
        trailing={
          acceptsReceipt &&
          field.value === null && (
            <IconButton
              variant="plain"
              icon={Camera}
              label={t('receipt.add')}
              onPress={handleOpen}
            />
          )
        }
      />
      {field.value !== null && (
        <RowGroup>
          <ListRow
            title={field.value.name}
            maxTitleLines={1}
            subtitle={t('receipt.privateHint')}
            leading={<IconBadge icon={Paperclip} />}
            trailing={
              <IconButton
                variant="plain"
                icon={X}
                label={t('receipt.remove')}
                onPress={() => field.onChange(null)}
              />
            }
          />
        </RowGroup>
      )}
      {picker.errorMessage !== undefined && (
        <Notice color="danger" message={picker.errorMessage} />
      )}
      {picker.isCameraDenied && <CameraDeniedNotice />}
      <ActionSheet
        isVisible={sheet.isOpen}
        title={t('receipt.add')}
        actions={FILE_SOURCES.map((source) => ({
          label: t(`common:files.sources.${source}`),
          icon: FILE_SOURCE_ICONS[source],
          onSelect: () => picker.pickFile(source),
        }))}
        isDisabled={false}
        onClose={sheet.close}
      />
    </>
  );
}
