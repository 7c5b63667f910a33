import Snowflake from 'lucide-react-native/icons/snowflake';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { BrandPanel } from './BrandPanel';
import { Wordmark } from './Wordmark';

// The proportions of an ISO/IEC 7810 ID-1 card.
const CARD_STYLE = { aspectRatio: 85.6 / 53.98 };
const NETWORK_MARK_STYLE = { transform: [{ skewX: '-10deg' }] };

interface PaymentCardProps extends PropsWithChildren {
  type: 'virtual' | 'physical';
  last4: string | null;
  cardholderName?: string;
  isFrozen?: boolean;
}

/** The card image. `children` replace the masked number. */
export function PaymentCard({
  type,
  last4,
  cardholderName,
  isFrozen = false,
  children,
}: PaymentCardProps) {
  const { t } = useTranslation();
  const { colors, tw } = useTheme();
  return (
    <BrandPanel
      gradient={isFrozen ? 'frozenCard' : `${type}Card`}
      style={[tw`w-full justify-between`, CARD_STYLE]}
    >
      <View style={tw`flex-row items-center justify-between`}>
        <Wordmark />
        <AppText variant="badge" allowFontScaling={false}>
          {t(`card.${type}`)}
        </AppText>
      </View>
      {isFrozen && !children && (
        <View
          style={tw`flex-row items-center gap-2 self-center rounded-full bg-black/40 px-4 py-2`}
        >
          <Snowflake size={20} color={colors.white} />
          <AppText variant="button" allowFontScaling={false}>
            {t('card.frozen')}
          </AppText>
        </View>
      )}
      {children || (
        <View style={tw`flex-row items-end justify-between gap-3`}>
          <View style={tw`shrink`}>
            <AppText
              aria-label={last4 ? t('card.endingIn', { last4 }) : undefined}
              allowFontScaling={false}
              style={tw`text-lg tracking-widest`}
            >
              {t('card.maskedNumber', { last4: last4 ?? '••••' })}
            </AppText>
            {cardholderName !== undefined && (
              <AppText
                variant="label"
                allowFontScaling={false}
                numberOfLines={1}
              >
                {cardholderName}
              </AppText>
            )}
          </View>
          <AppText
            variant="title"
            allowFontScaling={false}
            style={[tw`text-2xl`, NETWORK_MARK_STYLE]}
          >
            {t('card.network')}
          </AppText>
        </View>
      )}
    </BrandPanel>
  );
}
