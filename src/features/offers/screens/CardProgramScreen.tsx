import { useTranslation } from 'react-i18next';
import {
  Button,
  Footnote,
  QueryContent,
  Screen,
  Skeleton,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { CurrentProgramPanel } from '../components/CurrentProgramPanel';
import { StudentOption } from '../components/StudentOption';
import { YouthOption } from '../components/YouthOption';
import { useCardProgram } from '../hooks/useCardProgram';

export function CardProgramScreen({
  navigation,
}: StackScreenProps<'CardProgram'>) {
  const { t } = useTranslation('cardProgram');
  const { tw } = useTheme();
  const programQuery = useCardProgram();
  const program = programQuery.data?.program;

  return (
    <Screen
      title={t('title')}
      query={programQuery}
      footer={
        (program === 'student' || program === 'youth') && (
          <Button
            label={t('browseOffers')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Offers' })}
          />
        )
      }
    >
      <QueryContent
        query={programQuery}
        skeleton={
          <>
            <Skeleton style={tw`h-35`} />
            <Skeleton style={tw`h-58`} />
            <Skeleton style={tw`h-58`} />
          </>
        }
      >
        {(status) => (
          <>
            <CurrentProgramPanel status={status} />
            <StudentOption isPrimary={program === 'standard'} />
            {status.isYouthEligible && <YouthOption status={status} />}
            <Footnote text={t('footnote')} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
