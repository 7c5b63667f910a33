import { useNavigation } from '@react-navigation/native';
import Luggage from 'lucide-react-native/icons/luggage';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  EmptyState,
  ListRow,
  OptionSheet,
  QueryContent,
  RowAction,
  RowGroup,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useTheme } from '../../../theme';
import { OlderTripsButton } from '../../trips';
import type { Period } from '../hooks/usePeriod';
import { DatesRow } from './DatesRow';

const PERIOD_KINDS = ['month', 'tripId', 'dates'] as const;

interface PeriodPickerProps {
  period: Period;
  noTripsMessage: string;
  isDisabled: boolean;
}

export function PeriodPicker({
  period,
  noTripsMessage,
  isDisabled,
}: PeriodPickerProps) {
  const { t } = useTranslation(['fileExports', 'common']);
  const { tw } = useTheme();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const { selectedOption } = period;

  function renderSelection() {
    // There is always a month, so only the trips can be empty.
    if (selectedOption === undefined) {
      return (
        <EmptyState
          icon={Luggage}
          title={t('noTrips.title')}
          message={noTripsMessage}
          action={{
            label: t('noTrips.action'),
            variant: 'secondary',
            onPress: () => navigation.navigate('Trips'),
          }}
        />
      );
    }
    return (
      <RowGroup>
        <ListRow
          title={selectedOption.label}
          subtitle={selectedOption.description}
          leading={selectedOption.leading}
          trailing={<RowAction label={t('common:actions.change')} />}
          isDisabled={isDisabled}
          onPress={sheet.open}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <ChipRow>
        {PERIOD_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`periods.${kind}.label`)}
            isSelected={kind === period.kind}
            isDisabled={isDisabled}
            onPress={() => period.setKind(kind)}
          />
        ))}
      </ChipRow>
      {period.kind === 'dates' ? (
        <DatesRow
          dates={period.dates}
          isDisabled={isDisabled}
          onChange={period.setDates}
        />
      ) : (
        <QueryContent<unknown>
          query={period.optionsQuery}
          skeleton={
            <>
              <SkeletonRows rowCount={1} />
              <Skeleton style={tw`mt-3 h-5 w-20`} />
              <Skeleton style={tw`h-30`} />
            </>
          }
        >
          {renderSelection}
        </QueryContent>
      )}
      <OptionSheet
        isVisible={sheet.isOpen}
        title={t(`periods.${period.kind}.pickerTitle`)}
        options={period.options}
        selectedValue={selectedOption?.value}
        footer={period.kind === 'tripId' && <OlderTripsButton />}
        onSelect={period.setSelectedValue}
        onClose={sheet.close}
      />
    </>
  );
}
