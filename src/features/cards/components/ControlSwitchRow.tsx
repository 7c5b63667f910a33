import type { ReactNode } from 'react';
import { useIsOffline } from '../../../api';
import { SwitchRow } from '../../../components';
import { useToast } from '../../../hooks';
import type { Card } from '../hooks/useCards';
import { useUpdateCardControls } from '../hooks/useCardControls';

interface ControlSwitchRowProps {
  card: Card;
  controlName: Exclude<keyof Card['controls'], 'dailyLimitAUD'>;
  title: string;
  subtitle?: string;
  leading: ReactNode;
}

/** A switch that updates its control optimistically, and reverts if the request fails. */
export function ControlSwitchRow({
  card,
  controlName,
  ...rowProps
}: ControlSwitchRowProps) {
  const isOffline = useIsOffline();
  const { showErrorToast } = useToast();
  const { mutateAsync, isPending, variables } = useUpdateCardControls(card.id);
  const pendingValue = isPending ? variables[controlName] : undefined;

  return (
    <SwitchRow
      {...rowProps}
      isOn={pendingValue ?? card.controls[controlName]}
      isDisabled={isOffline}
      onChange={(isOn) =>
        mutateAsync({ [controlName]: isOn }).catch(showErrorToast)
      }
    />
  );
}
