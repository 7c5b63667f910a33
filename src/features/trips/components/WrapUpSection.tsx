import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import {
  Footnote,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
} from '../../../components';

interface WrapUpSectionProps {
  title: string;
  rows: ReactElement[];
  /** Replaces the rows when nothing is left to do. */
  emptyMessage: string;
  /** Explains the rows. */
  hint?: string;
}

export function WrapUpSection({
  title,
  rows,
  emptyMessage,
  hint,
}: WrapUpSectionProps) {
  const isEmpty = rows.length === 0;
  return (
    <Section title={title}>
      <RowGroup>
        {isEmpty ? (
          <ListRow
            title={emptyMessage}
            leading={<IconBadge icon={Check} color="success" />}
          />
        ) : (
          rows
        )}
      </RowGroup>
      {!isEmpty && hint !== undefined && <Footnote text={hint} />}
    </Section>
  );
}
