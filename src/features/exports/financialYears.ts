import type { DateRangePreset } from '../../components';
import { i18n } from '../../i18n';
import type { DateRange } from '../../utils/dates';

/** Returns July to June around the ISO date `today`, `yearOffset` years later. */
export function getFinancialYear(today: string, yearOffset = 0): DateRange {
  const year = Number(today.slice(0, 4));
  const startYear = (today < `${year}-07-01` ? year - 1 : year) + yearOffset;
  return { startDate: `${startYear}-07-01`, endDate: `${startYear + 1}-06-30` };
}

export function listFinancialYears(today: string): DateRangePreset[] {
  return [
    {
      label: i18n.t('thisFinancialYear', { ns: 'fileExports' }),
      range: getFinancialYear(today),
    },
    {
      label: i18n.t('lastFinancialYear', { ns: 'fileExports' }),
      range: getFinancialYear(today, -1),
    },
  ];
}
