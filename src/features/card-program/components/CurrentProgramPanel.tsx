import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import { AppText, BrandPanel, Wordmark } from '../../../components';
import { tw } from '../../../theme';
import { formatLongDate } from '../../../utils/dates';

interface CurrentProgramPanelProps {
  status: Schemas['CardProgramStatus'];
}

export function CurrentProgramPanel({
  status: { program, studentUntil, youthUntil },
}: CurrentProgramPanelProps) {
  const { t } = useTranslation('cardProgram');
  const endDate = program === 'youth' ? youthUntil : studentUntil;
  return (
    <BrandPanel style={tw`gap-4`}>
      <View style={tw`flex-row flex-wrap items-center justify-between`}>
        <Wordmark />
        <AppText variant="badge">{t('yourCard')}</AppText>
      </View>
      <View>
        <AppText variant="title">{t(`${program}.name`)}</AppText>
        <AppText variant="label">
          {endDate
            ? t('until', { date: formatLongDate(endDate) })
            : t('standard.summary')}
        </AppText>
      </View>
    </BrandPanel>
  );
}
