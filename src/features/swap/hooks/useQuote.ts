import { skipToken, useQuery } from '@tanstack/react-query';
import { hasErrorCode, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { ApiClient, Schemas } from '../../../api';
import { useDebouncedValue, useHasPassed } from '../../../hooks';

export type QuoteRequest = Schemas['CreateQuoteRequest'];

export type TimedQuote = Schemas['Quote'] & { deadlineMs: number };

export interface QuoteState {
  /** The quote for the current request. It is never one for an earlier amount. */
  quote: TimedQuote | undefined;
  isLoading: boolean;
  isExpired: boolean;
  error: unknown;
  refresh: () => void;
}

/** The money action that redeems a quote. */
interface QuoteRedemption {
  error: unknown;
  clearError: () => void;
}

const UNUSABLE_QUOTE_CODES = ['quote_expired', 'quote_used'];

async function fetchQuote(
  api: ApiClient,
  body: QuoteRequest
): Promise<TimedQuote> {
  // Timed from the request, so that the countdown ends no later than the server's.
  const requestedAtMs = Date.now();
  const quote = await unwrapResponse(api.POST('/quotes', { body }));
  return { ...quote, deadlineMs: requestedAtMs + quote.lifetimeSeconds * 1000 };
}

/** Quotes `request` once it stops changing. The rate changes only when the user refreshes it. */
export function useQuote(
  request: QuoteRequest | null,
  redemption: QuoteRedemption
): QuoteState {
  const api = useApi();
  const serializedRequest = JSON.stringify(request);
  const isTyping = useDebouncedValue(serializedRequest) !== serializedRequest;
  const query = useQuery({
    queryKey: queryKeys.quote(request),
    queryFn: request === null ? skipToken : () => fetchQuote(api, request),
    enabled: request !== null && !isTyping,
    staleTime: 'static',
    gcTime: 0,
  });

  // A swap on another phone expires the quote before its countdown ends.
  const isRejected = UNUSABLE_QUOTE_CODES.some((code) =>
    hasErrorCode(redemption.error, code)
  );
  const quote =
    query.data && isRejected ? { ...query.data, deadlineMs: 0 } : query.data;

  async function refreshQuote(): Promise<void> {
    const { isSuccess } = await query.refetch();
    if (isSuccess) {
      redemption.clearError();
    }
  }

  return {
    quote,
    isLoading: request !== null && (query.isPending || query.isFetching),
    isExpired: useHasPassed(quote?.deadlineMs),
    error: query.error,
    refresh: refreshQuote,
  };
}
