import type { PropsWithChildren } from 'react';
import { useTheme } from '../../theme';
import { Surface } from '../layout/Surface';

interface RowGroupProps extends PropsWithChildren {
  /** In a virtualized list, each row has its own RowGroup; these flags round the outer corners. */
  isFirst?: boolean;
  isLast?: boolean;
}

/** The panel around ListRows or DetailRows. */
export function RowGroup({
  isFirst = true,
  isLast = true,
  children,
}: RowGroupProps) {
  const { tw } = useTheme();

  return (
    <Surface
      style={[
        isFirst ? tw`pt-1.5` : tw`rounded-t-none pt-0`,
        isLast ? tw`pb-1.5` : tw`rounded-b-none pb-0`,
      ]}
    >
      {children}
    </Surface>
  );
}
