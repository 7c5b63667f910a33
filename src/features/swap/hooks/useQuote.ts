import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useTimedQuote } from './useTimedQuote';
import type { QuoteRedemption, QuoteState } from './useTimedQuote';

export type QuoteRequest = Schemas['CreateQuoteRequest'];

export function useQuote(
  request: QuoteRequest | null,
  redemption: QuoteRedemption
): QuoteState {
  const api = useApi();
  return useTimedQuote({
    request,
    fetchQuote: (body) => unwrapResponse(api.POST('/quotes', { body })),
    redemption,
  });
}
