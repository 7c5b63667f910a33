import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components';
import { useErrorAfterTyping } from '../../../../hooks';
import { ShareInput, useFitsAvatar } from '../../../splits';
import { getShareFormat, parseShare } from '../../expenseDraft';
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
  const fitsAvatar = useFitsAvatar(draft.amount);
  const { memberId } = share;
  const name = getMemberLabel(group, memberId);
  const isInvalid = parseShare(share.text, draft) === null;
  const error = useErrorAfterTyping(
    isInvalid ? t('form.errors.shareInvalid') : undefined,
    share.text
  );
  return (
    <ListRow
      title={name}
      maxTitleLines={2}
      subtitle={mode === 'weights' ? describeShare(share, draft) : undefined}
      leading={fitsAvatar && <MemberAvatar group={group} memberId={memberId} />}
      trailing={
        <ShareInput
          label={t(`shares.inputs.${mode}`, { name })}
          numberFormat={getShareFormat(draft)}
          value={share.text}
          totalText={draft.amount}
          error={error}
          onChangeText={(text) => onChange({ memberId, text })}
        />
      }
    />
  );
}
