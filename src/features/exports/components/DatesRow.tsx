import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';
import {
  DateRangeSheet,
  IconBadge,
  ListRow,
  RowAction,
  RowGroup,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import {
  formatDateRange,
  getSydneyDate,
  isSameDateRange,
} from '../../../utils/dates';
import type { DateRange } from '../../../utils/dates';
import { listFinancialYears } from '../financialYears';

interface DatesRowProps {
  dates: DateRange;
  isDisabled: boolean;
  onChange: (dates: DateRange) => void;
}

export function DatesRow({ dates, isDisabled, onChange }: DatesRowProps) {
  const { t } = useTranslation(['fileExports', 'common']);
  const sheet = useDisclosure();
  const today = getSydneyDate();
  const presets = listFinancialYears(today);
  const preset = presets.find(({ range }) => isSameDateRange(range, dates));
  return (
    <>
      <RowGroup>
        <ListRow
          title={preset?.label ?? formatDateRange(dates)}
          subtitle={
            preset &&
            t('financialYearDates', {
              startYear: dates.startDate.slice(0, 4),
              endYear: dates.endDate.slice(0, 4),
            })
          }
          leading={<IconBadge icon={CalendarRange} />}
          trailing={<RowAction label={t('common:actions.change')} />}
          isDisabled={isDisabled}
          onPress={sheet.open}
        />
      </RowGroup>
      <DateRangeSheet
        isVisible={sheet.isOpen}
        title={t('periods.dates.pickerTitle')}
        presets={presets}
        value={dates}
        maxDate={today}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
