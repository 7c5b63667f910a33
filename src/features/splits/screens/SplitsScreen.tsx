import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { tw } from '../../../theme';
import { DebtOverview } from '../components/DebtOverview';
import { useSplitSummary } from '../hooks/useSplitQueries';

export function SplitsScreen({ navigation }: StackScreenProps<'Splits'>) {
  const { t } = useTranslation('splits');
  const summaryQuery = useSplitSummary();

  return (
    <Screen
      title={t('title')}
      query={summaryQuery}
      isScrollable={false}
      footer={
        <Button
          label={t('newSplit')}
          icon={Plus}
          requiresConnection
          onPress={() => navigation.navigate('CreateSplit')}
        />
      }
    >
      <QueryContent
        query={summaryQuery}
        skeleton={
          <>
            <View style={tw`flex-row gap-3`}>
              <Skeleton style={tw`h-20 flex-1`} />
              <Skeleton style={tw`h-20 flex-1`} />
            </View>
            <SkeletonRows />
          </>
        }
      >
        {(summary) => <DebtOverview summary={summary} />}
      </QueryContent>
    </Screen>
  );
}
