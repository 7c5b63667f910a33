import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import { Chip, ChipRow } from '../../../components';
import { tw } from '../../../theme';
import type { DebtDirection } from '../types';
import { DebtList } from './DebtList';
import { DebtTab } from './DebtTab';

const DIRECTIONS: DebtDirection[] = ['owedByMe', 'owedToMe'];

interface DebtOverviewProps {
  summary: Schemas['SplitSummary'];
}

export function DebtOverview({ summary }: DebtOverviewProps) {
  const { t } = useTranslation('splits');
  const [selectedDirection, setSelectedDirection] = useState<DebtDirection>(
    summary.openRequestCount > 0 ? 'owedByMe' : 'owedToMe'
  );
  const [isOpenOnly, setIsOpenOnly] = useState(false);

  const header = (
    <View style={tw`gap-3 pb-3`}>
      <View role="tablist" style={tw`flex-row flex-wrap gap-3`}>
        {DIRECTIONS.map((direction) => (
          <DebtTab
            key={direction}
            direction={direction}
            totals={summary[direction]}
            isSelected={direction === selectedDirection}
            onPress={() => setSelectedDirection(direction)}
          />
        ))}
      </View>
      <ChipRow>
        <Chip
          label={t('filters.all')}
          isSelected={!isOpenOnly}
          onPress={() => setIsOpenOnly(false)}
        />
        <Chip
          label={t('filters.open')}
          isSelected={isOpenOnly}
          onPress={() => setIsOpenOnly(true)}
        />
      </ChipRow>
    </View>
  );

  return (
    <DebtList
      direction={selectedDirection}
      isOpenOnly={isOpenOnly}
      header={header}
    />
  );
}
