import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  EMPTY_ADDRESS,
  FormAddressFields,
  FormScreen,
  ScreenIntro,
  addressSchema,
} from '../../../components';
import { useSchemaForm, useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useCurrentUser } from '../../account';
import { useChangeAddress } from '../hooks/useContactDetails';

const formSchema = z.object({ address: addressSchema });

export function ChangeAddressScreen({
  navigation,
}: StackScreenProps<'ChangeAddress'>) {
  const { t } = useTranslation(['personalDetails', 'common']);
  const { showToast } = useToast();
  const user = useCurrentUser();
  const changeAddress = useChangeAddress();
  const schemaForm = useSchemaForm({
    schema: formSchema,
    defaultValues: { address: user.address ?? EMPTY_ADDRESS },
    async onSubmit({ address }) {
      await changeAddress.mutateAsync(address);
      showToast(t('address.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen schemaForm={schemaForm} submitLabel={t('common:actions.save')}>
      <ScreenIntro
        title={t('address.changeTitle')}
        message={t('address.changeMessage')}
      />
      <FormAddressFields />
    </FormScreen>
  );
}
