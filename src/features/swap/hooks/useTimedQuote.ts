import { useNavigation } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { hasErrorCode, queryKeys } from '../../../api';
import type { Schemas } from '../../../api';
import { useDebouncedValue, useHasPassed } from '../../../hooks';

/** A quote with a null lifetime has no rate, and does not expire. */
export interface ExpiringQuote {
  lifetimeSeconds: number | null;
}

export type TimedQuote<Quote extends ExpiringQuote = Schemas['Quote']> =
  Quote & { deadlineMs: number };

export interface QuoteState<Quote extends ExpiringQuote = Schemas['Quote']> {
  /** The quote for the current request. It is never one for an earlier amount. */
  quote: TimedQuote<Quote> | undefined;
  isLoading: boolean;
  isExpired: boolean;
  error: unknown;
  refresh: () => void;
}

/** The money action that redeems a quote. */
export interface QuoteRedemption {
  isLocked: boolean;
  error: unknown;
  clearError: () => void;
}

interface TimedQuoteOptions<Request, Quote> {
  request: Request | null;
  fetchQuote: (request: Request) => Promise<Quote>;
  redemption: QuoteRedemption;
  /** Further rejections of `redemption` after which the quote needs a refresh. */
  outdatedErrorCodes?: string[];
}

const UNUSABLE_QUOTE_CODES = ['quote_expired', 'quote_used'];

/** Quotes `request` once it stops changing. The rate never changes while the user looks at it. */
export function useTimedQuote<
  Request extends object,
  Quote extends ExpiringQuote,
>({
  request,
  fetchQuote,
  redemption,
  outdatedErrorCodes = [],
}: TimedQuoteOptions<Request, Quote>): QuoteState<Quote> {
  async function fetchTimedQuote(body: Request): Promise<TimedQuote<Quote>> {
    // Timed from the request, so that the countdown ends no later than the server's.
    const requestedAtMs = Date.now();
    const quote = await fetchQuote(body);
    const lifetimeMs = (quote.lifetimeSeconds ?? Infinity) * 1000;
    return { ...quote, deadlineMs: requestedAtMs + lifetimeMs };
  }

  const navigation = useNavigation();
  const serializedRequest = JSON.stringify(request);
  const isTyping = useDebouncedValue(serializedRequest) !== serializedRequest;
  const query = useQuery({
    queryKey: queryKeys.quote(request),
    queryFn: request === null ? skipToken : () => fetchTimedQuote(request),
    enabled: request !== null && !isTyping,
    staleTime: 'static',
    gcTime: 0,
  });

  // A swap on another phone expires the quote before its countdown ends.
  const isRejected = [...UNUSABLE_QUOTE_CODES, ...outdatedErrorCodes].some(
    (code) => hasErrorCode(redemption.error, code)
  );
  const quote =
    query.data && isRejected ? { ...query.data, deadlineMs: 0 } : query.data;

  async function refreshQuote(): Promise<void> {
    const { isSuccess } = await query.refetch();
    if (isSuccess) {
      redemption.clearError();
    }
  }

  // A step on another screen, such as loading the shortfall, usually outlasts the quote.
  const isExpired = useHasPassed(quote?.deadlineMs);
  const handleFocus = useEffectEvent(() => {
    if (isExpired && !redemption.isLocked) {
      refreshQuote();
    }
  });
  useEffect(
    () => navigation.addListener('focus', () => handleFocus()),
    [navigation]
  );

  return {
    quote,
    isLoading: request !== null && (query.isPending || query.isFetching),
    isExpired,
    error: query.error,
    refresh: refreshQuote,
  };
}
