import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import { AppText, BrandPanel, BrandPanelHeader } from '../../../components';
import { useTheme } from '../../../theme';
import { formatLongDate } from '../../../utils/dates';

interface CurrentProgramPanelProps {
  status: Schemas['CardProgramStatus'];
}

export function CurrentProgramPanel({
  status: { program, studentUntil, youthUntil },
}: CurrentProgramPanelProps) {
  const { t } = useTranslation('cardProgram');
  const { tw } = useTheme();
  const endDate = program === 'youth' ? youthUntil : studentUntil;
  return (
    <BrandPanel style={tw`gap-4`}>
      <BrandPanelHeader label={t('yourCard')} />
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
