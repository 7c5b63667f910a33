import { Avatar } from '../../../components';
import type { ColorName } from '../../../theme';
import { getMemberName } from '../memberLabels';
import type { MemberDirectory } from '../types';

const OTHER_MEMBER_COLORS: ColorName[] = [
  'accommodation',
  'transport',
  'drinks',
  'food',
];

interface MemberAvatarProps {
  group: MemberDirectory;
  memberId: string;
  size?: number;
}

/** Colours members by their index, so that the people in a small group all differ. */
export function MemberAvatar({ group, memberId, size }: MemberAvatarProps) {
  const index = group.members
    .filter(({ id }) => id !== group.myMemberId)
    .findIndex(({ id }) => id === memberId);
  const color =
    memberId === group.myMemberId
      ? 'accent'
      : OTHER_MEMBER_COLORS[index % OTHER_MEMBER_COLORS.length];
  return (
    <Avatar name={getMemberName(group, memberId)} color={color} size={size} />
  );
}
