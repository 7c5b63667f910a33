import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { listPageResults } from '../../../api';
import { IconBadge } from '../../../components';
import type { Option } from '../../../components';
import { buildTripOption } from '../components/buildTripOption';
import type { PeriodKind } from '../types';
import { useStatementMonths } from './useStatements';
import { useTrips } from './useTrips';

export type StatementPeriod = ReturnType<typeof useStatementPeriod>;

function buildMonthOption(month: string): Option<string> {
  return {
    value: month,
    label: format(parseISO(month), 'MMMM yyyy'),
    leading: <IconBadge icon={Calendar} />,
  };
}

/** The choice of a month or a trip that has started. Each defaults to the latest. */
export function useStatementPeriod(initialTripId: string | undefined) {
  const [kind, setKind] = useState<PeriodKind>(
    initialTripId ? 'tripId' : 'month'
  );
  const [selectedValue, setSelectedValue] = useState(initialTripId);
  const monthsQuery = useStatementMonths();
  const tripsQuery = useTrips();

  const options =
    kind === 'month'
      ? (monthsQuery.data ?? []).map(buildMonthOption)
      : listPageResults(tripsQuery.data)
          .filter(({ state }) => state !== 'upcoming')
          .map(buildTripOption);

  return {
    kind,
    query: kind === 'month' ? monthsQuery : tripsQuery,
    options,
    selectedOption:
      options.find(({ value }) => value === selectedValue) ?? options[0],
    setKind,
    setSelectedValue,
  };
}
