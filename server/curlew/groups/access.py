"""Finds and locks a user's membership. Anyone but an active member gets 404.

Lock order: users, mobile numbers, then the group.
"""

from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from curlew.core.errors import NotFoundError
from curlew.groups.models import Group, GroupMember, MemberState
from curlew.users.models import User


def list_memberships(*, user: User) -> QuerySet[GroupMember]:
    return user.group_members.filter(state=MemberState.ACTIVE).select_related("group")


def get_membership(*, user: User, group_id: UUID) -> GroupMember:
    return get_object_or_404(list_memberships(user=user), group_id=group_id)


def get_member(group: Group, member_id: UUID) -> GroupMember:
    for member in group.all_members:
        if member.id == member_id:
            return member
    raise NotFoundError("That person isn't in this group.")


def find_user_member(group: Group, user_id: UUID) -> GroupMember | None:
    return next((member for member in group.all_members if member.user_id == user_id), None)


def lock_group(group_id: UUID) -> Group:
    return get_object_or_404(Group.objects.select_for_update(no_key=True), id=group_id)


def lock_membership(*, user: User, group_id: UUID) -> GroupMember:
    """Lock the group, and return the user's instance in its `all_members`."""
    member = find_user_member(lock_group(group_id), user.id)
    if member is None or not member.is_active:
        raise NotFoundError
    return member


def lock_actor_and_member(*, user: User, member_id: UUID) -> tuple[GroupMember, GroupMember]:
    """Lock the group of `member_id`, and return the user's membership and that member."""
    group_id = get_object_or_404(GroupMember, id=member_id).group_id
    actor = lock_membership(user=user, group_id=group_id)
    return actor, get_member(actor.group, member_id)
