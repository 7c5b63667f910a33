import { useTranslation } from 'react-i18next';
import { Screen, Surface } from '../../../components';
import { useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { MoneyActionButton } from '../../money-actions';
import { AutomaticSwapFields } from '../components/AutomaticSwapFields';
import { RateChart } from '../components/RateChart';
import { TargetRateFields } from '../components/TargetRateFields';
import { useCreateRateTarget } from '../hooks/useRateTargets';
import { useRateTargetInput } from '../hooks/useRateTargetInput';

export function CreateRateTargetScreen({
  navigation,
  route,
}: StackScreenProps<'CreateRateTarget'>) {
  const { t } = useTranslation('rateTargets');
  const { showToast } = useToast();
  const createAction = useCreateRateTarget(() => {
    showToast(t('form.done'));
    navigation.popTo('RateTargets');
  });
  const input = useRateTargetInput(route.params, createAction.clearError);
  const { request } = input;

  return (
    <Screen
      title={t('form.title')}
      headerVariant="close"
      footer={
        <MoneyActionButton
          action={createAction}
          label={t('form.submit')}
          isDisabled={request === null}
          onPress={() => request && createAction.submit(request)}
        />
      }
    >
      <TargetRateFields input={input} isDisabled={createAction.isLocked} />
      <AutomaticSwapFields input={input} isDisabled={createAction.isLocked} />
      <Surface>
        <RateChart {...input.pair} targetRate={input.parsedRate?.rate} />
      </Surface>
    </Screen>
  );
}
