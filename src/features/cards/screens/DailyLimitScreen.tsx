import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Button, FormScreen, ScreenIntro, useToast } from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { parseAmount } from '../../../utils/parseAmount';
import { DailyLimitField } from '../components/DailyLimitField';
import { useCard } from '../hooks/useCards';
import { useUpdateCardControls } from '../hooks/useUpdateCardControls';

const dailyLimitSchema = z.object({
  dailyLimitAUD: z.pipe(
    z.string(),
    z.transform((input: string, context) => {
      const { amount, errorMessage } = parseAmount(input, HOME_CURRENCY);
      if (amount === undefined) {
        context.issues.push({ code: 'custom', input, message: errorMessage });
        return z.NEVER;
      }
      return amount;
    })
  ),
});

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
    await updateControls.mutateAsync(
      { dailyLimitAUD },
      { onSuccess: () => navigation.goBack() }
    );
    showToast(t(dailyLimitAUD === null ? 'removed' : 'saved'));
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
