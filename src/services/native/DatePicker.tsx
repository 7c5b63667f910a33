import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { BottomSheet, Button } from '../../components';
import { useTheme } from '../../theme';
import { formatIsoDate } from '../../utils/dates';
import type { DatePickerProps } from '../viewTypes';

// Dates go in and out in the phone's time zone, so the calendar day never shifts. The value is
// noon, because the system and Hermes can disagree by an hour about a past year's daylight saving.
function buildDateProps({ initialDate, minDate, maxDate }: DatePickerProps) {
  return {
    value: parseISO(`${initialDate}T12:00`),
    minimumDate: minDate ? parseISO(minDate) : undefined,
    maximumDate: maxDate ? endOfDay(parseISO(maxDate)) : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildDateProps(props),
      onValueChange: (_, date) => props.onPick(formatIsoDate(date)),
      onDismiss: props.onClose,
      onError: props.onClose,
    })
  );
  useEffect(() => {
    if (props.isVisible) {
      openDialog();
    }
  }, [props.isVisible]);
  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const { colorScheme, tw } = useTheme();
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);
  const dateProps = buildDateProps(props);
  const value = selectedDate ?? dateProps.value;

  return (
    <BottomSheet
      isVisible={props.isVisible}
      title={props.title}
      onClose={props.onClose}
      onHidden={() => setSelectedDate(null)}
      footer={
        <Button
          label={t('actions.done')}
          onPress={() => props.onPick(formatIsoDate(value))}
        />
      }
    >
      <DateTimePicker
        {...dateProps}
        value={value}
        display="spinner"
        themeVariant={colorScheme}
        onValueChange={(_, date) => setSelectedDate(date)}
        style={tw`self-center`}
      />
    </BottomSheet>
  );
}

export const DatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
