import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import {
  ErrorNotice,
  Notice,
  QueryContent,
  Section,
  Skeleton,
} from '../../../components';
import { useTheme } from '../../../theme';
import { isRejectedFileError } from '../hooks/useExports';

interface FileContentsProps<File> {
  fileQuery: UseQueryResult<File>;
  children: (file: File) => ReactElement;
}

/** Says what the file contains, or why it cannot be downloaded. */
export function FileContents<File>({
  fileQuery,
  children,
}: FileContentsProps<File>) {
  const { t } = useTranslation('fileExports');
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  if (isOffline) {
    return <Notice message={t('offline')} />;
  }
  if (isRejectedFileError(fileQuery.error)) {
    return <ErrorNotice error={fileQuery.error} />;
  }
  return (
    <Section title={t('contentsTitle')}>
      <QueryContent query={fileQuery} skeleton={<Skeleton style={tw`h-30`} />}>
        {children}
      </QueryContent>
    </Section>
  );
}
