import { useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import { Chip, ChipRow, Section } from '../../../components';
import { useTheme } from '../../../theme';
import type { DebtDirection } from '../types';
import { DebtList } from './DebtList';
import { DebtTab } from './DebtTab';

const DIRECTIONS: DebtDirection[] = ['owedByMe', 'owedToMe'];

interface DebtOverviewProps extends PropsWithChildren {
  summary: Schemas['SplitSummary'];
}

/** The list of one-off splits, below `children`. Its Screen sets `isScrollable={false}`. */
export function DebtOverview({ summary, children }: DebtOverviewProps) {
  const { t } = useTranslation('splits');
  const { tw } = useTheme();
  const [selectedDirection, setSelectedDirection] = useState<DebtDirection>(
    summary.openRequestCount > 0 ? 'owedByMe' : 'owedToMe'
  );
  const [isOpenOnly, setIsOpenOnly] = useState(false);

  const header = (
    <View style={tw`gap-3 pb-3`}>
      {children}
      <Section title={t('oneOffTitle')}>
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
      </Section>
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
