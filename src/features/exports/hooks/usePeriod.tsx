import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { listPageResults } from '../../../api';
import type { Schemas } from '../../../api';
import { IconBadge } from '../../../components';
import type { Option } from '../../../components';
import { getSydneyDate } from '../../../utils/dates';
import { buildTripOption, useTrips } from '../../trips';
import { getFinancialYear } from '../financialYears';
import type { PeriodKind, PeriodQuery } from '../types';
import { useStatementMonths } from './useExports';

export type Period = ReturnType<typeof usePeriod>;

interface PeriodOptions {
  initialTrip: Schemas['Trip'] | undefined;
  /** The first choice if there is no `initialTrip`. */
  defaultKind: PeriodKind;
  includesUpcomingTrips?: boolean;
}

function buildMonthOption(month: string): Option<string> {
  return {
    value: month,
    label: format(parseISO(month), 'MMMM yyyy'),
    leading: <IconBadge icon={Calendar} />,
  };
}

/** The choice of a month, a trip or dates. They default to the latest, and this financial year. */
export function usePeriod({
  initialTrip,
  defaultKind,
  includesUpcomingTrips = false,
}: PeriodOptions) {
  const [kind, setKind] = useState(initialTrip ? 'tripId' : defaultKind);
  const [selectedValues, setSelectedValues] = useState<
    Partial<Record<PeriodKind, string>>
  >({ tripId: initialTrip?.id });
  const [dates, setDates] = useState(() => getFinancialYear(getSydneyDate()));
  const monthsQuery = useStatementMonths();
  const tripsQuery = useTrips();

  const trips = listPageResults(tripsQuery.data).filter(
    ({ state }) => includesUpcomingTrips || state !== 'upcoming'
  );
  // An older trip can be on a page that has not loaded.
  if (initialTrip && !trips.some(({ id }) => id === initialTrip.id)) {
    trips.push(initialTrip);
  }
  const options =
    kind === 'month'
      ? (monthsQuery.data ?? []).map(buildMonthOption)
      : trips.map(buildTripOption);
  const selectedOption =
    options.find(({ value }) => value === selectedValues[kind]) ?? options[0];
  const parameters: PeriodQuery | undefined =
    kind === 'dates'
      ? dates
      : selectedOption && { [kind]: selectedOption.value };

  return {
    kind,
    optionsQuery: kind === 'month' ? monthsQuery : tripsQuery,
    options,
    selectedOption,
    dates,
    parameters,
    setKind,
    setSelectedValue: (value: string) =>
      setSelectedValues({ ...selectedValues, [kind]: value }),
    setDates,
  };
}
