import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MoneyText, RowGroup } from '../../../components';
import { useIsLargeText } from '../../../hooks';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { DEBT_COLORS, getDebtStatus } from '../../../utils/debts';
import { getMemberLabel } from '../memberLabels';
import type { Group } from '../types';
import { MemberAvatar } from './MemberAvatar';

interface BalanceBarProps {
  /** From -1 to 1. A debt extends to the left of the centre. */
  ratio: number;
}

interface BalanceChartProps {
  group: Group;
}

function BalanceBar({ ratio }: BalanceBarProps) {
  const { tw } = useTheme();

  return (
    <View aria-hidden style={tw`mt-1.5 h-1.5 rounded-full bg-surface-raised`}>
      {ratio !== 0 && (
        <View
          style={[
            tw`absolute h-1.5 min-w-1.5 rounded-full`,
            ratio > 0 ? tw`left-1/2 bg-success` : tw`right-1/2 bg-warning`,
            { width: `${Math.abs(ratio) * 50}%` },
          ]}
        />
      )}
    </View>
  );
}

export function BalanceChart({ group }: BalanceChartProps) {
  const { t } = useTranslation('groups');
  const { tw } = useTheme();
  const isRow = !useIsLargeText();
  const maxBalance = Math.max(
    1,
    ...group.members.map(({ balanceAUD }) => Math.abs(Number(balanceAUD)))
  );

  return (
    <RowGroup>
      {group.members.map(({ id, state, balanceAUD }) => (
        <View
          key={id}
          accessible
          style={tw`flex-row items-center gap-3 py-2.5`}
        >
          <MemberAvatar group={group} memberId={id} />
          <View
            style={tw.style('flex-1 gap-2', isRow && 'flex-row items-center')}
          >
            <View style={isRow && tw`flex-1`}>
              <AppText numberOfLines={2}>
                {getMemberLabel(group, id)}
                {state === 'guest' && (
                  <AppText variant="caption" color="text-muted">
                    {` ${t('guestTag')}`}
                  </AppText>
                )}
              </AppText>
              <BalanceBar ratio={Number(balanceAUD) / maxBalance} />
            </View>
            <MoneyText
              amount={balanceAUD}
              currency={HOME_CURRENCY}
              isSigned
              color={DEBT_COLORS[getDebtStatus(balanceAUD)]}
              style={isRow && tw`w-26 text-right`}
            />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
