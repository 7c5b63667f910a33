import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Footnote,
  QueryContent,
  RowGroup,
  Section,
} from '../../../components';
import type { useCardTokens } from '../hooks/useCardTokens';
import { TokenRow } from './TokenRow';

interface TokenListProps {
  query: ReturnType<typeof useCardTokens>;
}

export function TokenList({ query }: TokenListProps) {
  const { t } = useTranslation('phoneWallets', { keyPrefix: 'devices' });
  return (
    <Section title={t('title')}>
      <QueryContent query={query}>
        {(tokens) =>
          tokens.length === 0 ? (
            <EmptyState
              icon={SmartphoneNfc}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          ) : (
            <>
              <RowGroup>
                {tokens.map((token) => (
                  <TokenRow key={token.id} token={token} />
                ))}
              </RowGroup>
              <Footnote text={t('note')} />
            </>
          )
        }
      </QueryContent>
    </Section>
  );
}
