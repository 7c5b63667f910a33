import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import type { CodeType } from '../../utils/pickerSearch';
import { EmptyState } from './EmptyState';

interface NoCodeMatchProps {
  codeType: CodeType;
}

/** The result of a currency or country search that found nothing. */
export function NoCodeMatch({ codeType }: NoCodeMatchProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t(`codeSearch.${codeType}.noMatch`)}
      message={t(`codeSearch.${codeType}.hint`)}
    />
  );
}
