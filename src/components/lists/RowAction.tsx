import { AppText } from '../AppText';

interface RowActionProps {
  label: string;
}

/** The `trailing` text of a ListRow that names what a press of the row does. */
export function RowAction({ label }: RowActionProps) {
  return (
    <AppText variant="label" color="accent">
      {label}
    </AppText>
  );
}
