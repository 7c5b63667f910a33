import House from 'lucide-react-native/icons/house';
import Plane from 'lucide-react-native/icons/plane';
import { useRef } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import {
  Chip,
  ChipRow,
  EMPTY_ADDRESS,
  FormAddressFields,
  FormScreen,
  Screen,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import {
  ResetRestrictionNotice,
  SuspensionNotice,
  useCurrentUser,
} from '../../account';
import { deliverySchema } from '../deliverySchema';
import type { DeliveryValues } from '../deliverySchema';
import { useCardOrderOptions } from '../hooks/usePhysicalCard';
import { OrderCapMessage } from './OrderCapMessage';
import { OrderSummary } from './OrderSummary';
import { OverseasAddressFields } from './OverseasAddressFields';

const DESTINATIONS = [
  { name: 'domestic', icon: House },
  { name: 'overseas', icon: Plane },
] as const;

interface DeliveryFormProps extends PropsWithChildren {
  submitLabel: string;
  /** Also offered when the order cap allows no order. */
  secondaryAction?: ReactNode;
  confirmsDiscard?: boolean;
  onSubmit: (address: Schemas['DeliveryAddressRequest']) => Promise<unknown>;
}

/** The screen that asks where a physical card goes. `children` introduces it. */
export function DeliveryForm({
  submitLabel,
  secondaryAction,
  confirmsDiscard,
  onSubmit,
  children,
}: DeliveryFormProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'order' });
  const homeAddress = useCurrentUser().address ?? EMPTY_ADDRESS;
  const options = useCardOrderOptions().data;
  const schemaForm = useSchemaForm<DeliveryValues, DeliveryValues>({
    schema: deliverySchema,
    defaultValues: { destination: 'domestic', address: homeAddress },
    onSubmit: ({ address }) => onSubmit(address),
  });
  const { control, formState, getValues, reset } = schemaForm.form;
  const destination = useWatch({ control, name: 'destination' });
  // What was typed for the destination that is not selected.
  const otherValues = useRef<DeliveryValues>({
    destination: 'overseas',
    address: { ...EMPTY_ADDRESS, country: '', hotel: '' },
  });

  function switchDestination(): void {
    const currentValues = getValues();
    reset(otherValues.current);
    otherValues.current = currentValues;
  }

  // After a submission, it can be this form's own order that reached the cap.
  if (
    options?.nextOrderAt &&
    !formState.isSubmitting &&
    !formState.isSubmitted
  ) {
    return (
      <Screen footer={secondaryAction}>
        <OrderCapMessage nextOrderAt={options.nextOrderAt} />
      </Screen>
    );
  }
  return (
    <FormScreen
      schemaForm={schemaForm}
      submitLabel={submitLabel}
      secondaryAction={secondaryAction}
      confirmsDiscard={confirmsDiscard}
    >
      {children}
      <SuspensionNotice />
      <ResetRestrictionNotice restrictedAction="delivery" />
      <ChipRow>
        {DESTINATIONS.map(({ name, icon }) => (
          <Chip
            key={name}
            label={t(`destinations.${name}`)}
            icon={icon}
            isSelected={name === destination}
            isDisabled={formState.isSubmitting}
            onPress={() => name !== destination && switchDestination()}
          />
        ))}
      </ChipRow>
      <OrderSummary expectedOn={options?.[`${destination}ExpectedOn`]} />
      {destination === 'domestic' ? (
        <FormAddressFields />
      ) : (
        <OverseasAddressFields />
      )}
    </FormScreen>
  );
}
