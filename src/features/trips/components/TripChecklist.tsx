import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  ProgressBar,
  QueryContent,
  RowGroup,
} from '../../../components';
import { useTheme } from '../../../theme';
import { useTripChecklist } from '../hooks/useTrip';
import { listChecklistItems } from '../tripChecklist';
import type { ChecklistItem } from '../tripChecklist';
import type { Trip } from '../types';
import { ChecklistRow } from './ChecklistRow';
import { TripTitleRow } from './TripTitleRow';

interface ChecklistProgressProps {
  items: ChecklistItem[];
}

function ChecklistProgress({ items }: ChecklistProgressProps) {
  const { t } = useTranslation('tripProgress', { keyPrefix: 'checklist' });
  const { tw } = useTheme();
  const itemCount = items.length;
  const doneCount = items.filter(({ isDone }) => isDone).length;
  return (
    <View accessible style={tw`gap-2 pb-3 pt-1`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <AppText>
          {t(doneCount === itemCount ? 'complete' : 'incomplete')}
        </AppText>
        <AppText variant="caption" color="text-muted">
          {t('progress', { doneCount, itemCount })}
        </AppText>
      </View>
      <ProgressBar fraction={doneCount / itemCount} color="success" />
    </View>
  );
}

interface TripChecklistProps {
  trip: Trip;
}

/** The top of a trip that has not started. */
export function TripChecklist({ trip }: TripChecklistProps) {
  const checklistQuery = useTripChecklist(trip.id);
  return (
    <>
      <RowGroup>
        <TripTitleRow trip={trip} />
        {checklistQuery.data && (
          <ChecklistProgress items={listChecklistItems(checklistQuery.data)} />
        )}
      </RowGroup>
      <QueryContent query={checklistQuery}>
        {(checklist) => (
          <RowGroup>
            {listChecklistItems(checklist).map((item) => (
              <ChecklistRow key={item.name} item={item} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </>
  );
}
