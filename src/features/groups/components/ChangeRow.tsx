import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import { AppText, IconBadge, ListRow, MoneyText } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatRecentTime } from '../../../utils/dates';
import { getShortLabel } from '../memberLabels';
import type { MemberDirectory } from '../types';
import { MemberAvatar } from './MemberAvatar';

interface ChangeRowProps {
  group: MemberDirectory;
  change: Schemas['GroupChange'];
  onPress?: () => void;
}

export function ChangeRow({ group, change, onPress }: ChangeRowProps) {
  const { t } = useTranslation('groups');
  const { tw } = useTheme();
  const { actor, amountAUD, payment } = change;
  // The actor may have been removed since.
  const directory = { ...group, removedMembers: actor ? [actor] : [] };
  const kind = payment?.isFromWallet ? 'payment_sent' : change.kind;

  return (
    <>
      <ListRow
        title={t(`changes.kinds.${kind}`, {
          actor: getShortLabel(directory, actor?.id ?? null),
          subject: change.subjectName,
          recipient: payment?.toMember.name ?? '',
        })}
        subtitle={formatRecentTime(change.createdAt)}
        leading={
          actor ? (
            <MemberAvatar group={directory} memberId={actor.id} />
          ) : (
            <IconBadge icon={RefreshCw} color="text-muted" />
          )
        }
        trailing={
          amountAUD && (
            <MoneyText
              variant="label"
              color="text-muted"
              amount={amountAUD}
              currency={HOME_CURRENCY}
            />
          )
        }
        onPress={onPress}
      />
      {change.fieldChanges.length > 0 && (
        <View
          style={tw`mb-2.5 ml-13 gap-2.5 rounded-control bg-background p-3`}
        >
          {change.fieldChanges.map(({ field, before, after }) => (
            <View key={field}>
              <AppText variant="caption">
                {t('changes.newValue', {
                  field: t(`changes.fields.${field}`),
                  value: after || t('changes.blankValue'),
                })}
              </AppText>
              <AppText variant="caption" color="text-muted">
                {t('changes.oldValue', {
                  value: before || t('changes.blankValue'),
                })}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
