import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  Button,
  FormScreen,
  ScreenIntro,
  homeAmountSchema,
} from '../../../components';
import { useSchemaForm, useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { DailyLimitField } from '../components/DailyLimitField';
import { useCard } from '../hooks/useCards';
import { useUpdateCardControls } from '../hooks/useCardControls';

const dailyLimitSchema = z.object({ dailyLimitAUD: homeAmountSchema });

export function DailyLimitScreen({
  navigation,
  route,
}: StackScreenProps<'DailyLimit'>) {
  const { t } = useTranslation('cards', { keyPrefix: 'dailyLimit' });
  const { showToast, showErrorToast } = useToast();
  const { cardId } = route.params;
  const currentLimit = useCard(cardId)?.controls.dailyLimitAUD ?? null;
  const updateControls = useUpdateCardControls(cardId);

  async function saveLimit(dailyLimitAUD: string | null): Promise<void> {
    await updateControls.mutateAsync({ dailyLimitAUD });
    showToast(t(dailyLimitAUD === null ? 'removed' : 'saved'));
    navigation.goBack();
  }

  const schemaForm = useSchemaForm({
    schema: dailyLimitSchema,
    defaultValues: { dailyLimitAUD: currentLimit ?? '' },
    onSubmit: ({ dailyLimitAUD }) => saveLimit(dailyLimitAUD),
  });
  const { isSubmitting } = schemaForm;

  return (
    <FormScreen
      schemaForm={schemaForm}
      submitLabel={t('save')}
      confirmsDiscard={false}
      secondaryAction={
        currentLimit !== null && (
          <Button
            label={t('remove')}
            variant="secondary"
            isDisabled={isSubmitting}
            isLoading={updateControls.isPending && !isSubmitting}
            requiresConnection
            onPress={() => saveLimit(null).catch(showErrorToast)}
          />
        )
      }
    >
      <ScreenIntro title={t('introTitle')} message={t('introMessage')} />
      <DailyLimitField />
    </FormScreen>
  );
}
