import { useTranslation } from 'react-i18next';
import { AppTextInput, ListRow, inputPresets } from '../../../../components';
import { tw } from '../../../../theme';
import { parseShare } from '../../expenseDraft';
import type { DraftShare } from '../../expenseDraft';
import { useDraft } from '../../hooks/useExpenseForm';
import { getMemberLabel } from '../../memberLabels';
import type { MemberDirectory } from '../../types';
import { MemberAvatar } from '../MemberAvatar';
import { describeShare } from './describeShare';

interface ShareInputRowProps {
  group: MemberDirectory;
  share: DraftShare;
  mode: 'amounts' | 'weights';
  onChange: (share: DraftShare) => void;
}

export function ShareInputRow({
  group,
  share,
  mode,
  onChange,
}: ShareInputRowProps) {
  const { t } = useTranslation('expenses');
  const draft = useDraft();
  const { memberId } = share;
  const name = getMemberLabel(group, memberId);
  const isInvalid = parseShare(share.text, draft) === null;
  return (
    <ListRow
      title={name}
      maxTitleLines={2}
      subtitle={mode === 'weights' ? describeShare(share, draft) : undefined}
      leading={<MemberAvatar group={group} memberId={memberId} />}
      trailing={
        <AppTextInput
          {...inputPresets.amount}
          aria-label={t(`shares.inputs.${mode}`, { name })}
          value={share.text}
          placeholder="0"
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={(text) => onChange({ memberId, text })}
          style={tw.style(
            'min-h-11 rounded-control border border-border bg-background px-3 text-right',
            mode === 'weights' ? 'w-20' : 'w-26',
            isInvalid && 'border-danger text-danger'
          )}
        />
      }
    />
  );
}
