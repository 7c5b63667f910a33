import { useTranslation } from 'react-i18next';
import { Image, View, useWindowDimensions } from 'react-native';
import {
  AppText,
  BrandPanel,
  BrandPanelHeader,
  DetailRow,
  QrCode,
} from '../../../components';
import { useTheme } from '../../../theme';
import { formatLongDate } from '../../../utils/dates';
import type { StudentId } from '../types';
import { StudentIdStatePill } from './StudentIdStatePill';

const LONG_NAME_LENGTH = 20;
const LONG_NAME_WIDTH = 184;
const SHORT_NAME_WIDTH = 128;

interface StudentIdCardProps {
  studentId: StudentId;
}

export function StudentIdCard({ studentId }: StudentIdCardProps) {
  const { t } = useTranslation('studentId');
  const { tw } = useTheme();
  const { legalName, qrCodeValue, state } = studentId;
  const { fontScale } = useWindowDimensions();
  const nameWidth =
    legalName.length > LONG_NAME_LENGTH ? LONG_NAME_WIDTH : SHORT_NAME_WIDTH;

  return (
    <View style={tw`rounded-card bg-surface`}>
      <BrandPanel
        gradient={state === 'approved' ? 'virtualCard' : 'frozenCard'}
        style={tw`gap-8 rounded-b-none`}
      >
        <BrandPanelHeader label={t('card.type')} />
        <View style={tw`flex-row flex-wrap items-center gap-4`}>
          <Image
            accessible
            aria-label={t('card.portrait', { legalName })}
            source={{ uri: studentId.portraitDataUri }}
            style={tw`size-22 rounded-full border-2 border-white`}
          />
          {/* The name wraps below the portrait if it would be narrower than its flex basis. */}
          <View
            style={[
              tw`shrink grow gap-0.5`,
              { flexBasis: nameWidth * fontScale },
            ]}
          >
            <AppText variant="title" style={tw`text-xl`}>
              {legalName}
            </AppText>
            <AppText variant="label">{studentId.institution}</AppText>
          </View>
        </View>
      </BrandPanel>
      <View style={tw`px-5 py-2.5`}>
        <DetailRow label={t('fields.idNumber')} value={studentId.idNumber} />
        <DetailRow
          label={t('fields.validUntil')}
          value={formatLongDate(studentId.validUntil)}
        />
        <DetailRow
          label={t('card.status')}
          value={<StudentIdStatePill state={state} />}
        />
      </View>
      {qrCodeValue !== null && (
        <View style={tw`gap-3 px-5 pb-5`}>
          <QrCode value={qrCodeValue} label={t('card.qrCode')} />
          <AppText variant="caption" color="text-muted" style={tw`text-center`}>
            {t('card.qrCodeHint')}
          </AppText>
        </View>
      )}
    </View>
  );
}
