import { skipToken, useQuery } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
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
export function useQuote(request: QuoteRequest | null): QuoteState {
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

  return {
    quote: query.data,
    isLoading: request !== null && (query.isPending || query.isFetching),
    isExpired: useHasPassed(query.data?.deadlineMs),
    error: query.error,
    refresh: query.refetch,
  };
}
