"""Creates groups, and adds and edits their members. Any active member can."""

from collections.abc import Sequence
from datetime import timedelta
from typing import NotRequired, TypedDict, Unpack
from uuid import UUID

from django.db.transaction import atomic

from curlew.core.errors import InvalidFieldError, InvalidStateError
from curlew.core.rate_limits import RateLimit
from curlew.groups.access import (
    find_user_member,
    lock_actor_and_member,
    lock_membership,
)
from curlew.groups.changes import FieldTexts, build_member_change, list_field_changes, record_change
from curlew.groups.errors import TooManyMembersError
from curlew.groups.invitations import (
    convert_to_guest,
    generate_link_token,
    invite_mobile,
    require_group_capacity,
)
from curlew.groups.models import (
    MAX_MEMBER_COUNT,
    MIN_MEMBER_COUNT,
    ChangedField,
    ChangeKind,
    Group,
    GroupChange,
    GroupMember,
    MemberState,
)
from curlew.groups.notifications import (
    publish_to_group,
    publish_to_member,
)
from curlew.users.guards import lock_verified_user
from curlew.users.models import User
from curlew.users.selectors import find_recipient_by_mobile
from curlew.users.sms_invites import lock_mobiles

# Limits spam: an invitation sends the group's name to another user in a push message.
MEMBER_CHANGE_LIMIT = RateLimit("group_member_change", 200, timedelta(days=1))


class MemberInput(TypedDict):
    name: str
    mobile: NotRequired[str | None]


class MemberFields(TypedDict, total=False):
    name: str
    mobile: str | None


def _require_distinct_name(member: GroupMember, field_name: str) -> None:
    """Reject a repeated name on a member whom no number identifies."""
    other_members = [other for other in member.group.current_members if other != member]
    is_repeated = any(other.name.casefold() == member.name.casefold() for other in other_members)
    if is_repeated and not member.mobile:
        message = f"There's already a {member.name} in this group. Add a surname or an initial."
        raise InvalidFieldError(field_name, message)


def _append_member(group: Group) -> GroupMember:
    member = GroupMember(group=group, sort_index=len(group.all_members))
    group.all_members.append(member)
    return member


def _find_removed_member(group: Group, mobile: str | None) -> GroupMember | None:
    owner = find_recipient_by_mobile(mobile) if mobile else None
    member = find_user_member(group, owner.id) if owner else None
    return member if member in group.removed_members else None


def _save_added_member(
    member: GroupMember, inviter: User, name: str, mobile: str | None = None
) -> None:
    MEMBER_CHANGE_LIMIT.record_attempt(inviter.id)
    member.is_rejoining = member.user_id is not None
    member.name, member.state, member.user = name, MemberState.GUEST, None
    if mobile:
        invite_mobile(member, inviter=inviter, mobile=mobile)
    else:
        member.link_token = generate_link_token()
        member.save()


def _merge_repeated_mobiles(user: User, members: Sequence[MemberInput]) -> list[MemberInput]:
    seen_mobiles, unique_members = {user.mobile}, []
    for member in members:
        mobile = member.get("mobile")
        if mobile not in seen_mobiles:
            unique_members.append(member)
        if mobile:
            seen_mobiles.add(mobile)
    return unique_members


@atomic
def create_group(*, user: User, name: str, members: Sequence[MemberInput]) -> GroupMember:
    """Create a group of `user` and `members`, and return the user's membership."""
    user = lock_verified_user(user.id)
    require_group_capacity(user)
    members = _merge_repeated_mobiles(user, members)
    if not MIN_MEMBER_COUNT <= len(members) + 1 <= MAX_MEMBER_COUNT:
        message = f"A group needs {MIN_MEMBER_COUNT} to {MAX_MEMBER_COUNT} people, including you."
        raise InvalidFieldError("members", message)
    lock_mobiles(mobile for member in members if (mobile := member.get("mobile")))

    group = Group.objects.create(name=name)
    creator = _append_member(group)
    creator.name, creator.state, creator.user = user.public_name, MemberState.ACTIVE, user
    creator.save()
    inputs = {_append_member(group): member_input for member_input in members}
    # `try_send_invite_sms` must be called in order of number.
    for added_member in sorted(inputs, key=lambda member: inputs[member].get("mobile") or ""):
        _save_added_member(added_member, user, **inputs[added_member])
        _require_distinct_name(added_member, "members")
    publish_to_member(creator)
    return creator


@atomic
def rename_group(*, user: User, group_id: UUID, name: str) -> GroupMember:
    actor = lock_membership(user=user, group_id=group_id)
    group = actor.group
    change = GroupChange(
        group=group,
        kind=ChangeKind.GROUP_RENAMED,
        actor=actor,
        subject_name=name,
        field_changes=list_field_changes(
            {ChangedField.NAME: group.name}, {ChangedField.NAME: name}
        ),
    )
    if change.field_changes:
        group.name = name
        record_change(change)
    return actor


@atomic
def add_member(*, user: User, group_id: UUID, name: str, mobile: str | None = None) -> GroupMember:
    """Add a guest, or invite `mobile`. Return the user's membership."""
    user = lock_verified_user(user.id)
    lock_mobiles([mobile] if mobile else [])
    actor = lock_membership(user=user, group_id=group_id)
    if len(actor.group.current_members) >= MAX_MEMBER_COUNT:
        raise TooManyMembersError
    member = _find_removed_member(actor.group, mobile) or _append_member(actor.group)
    _save_added_member(member, user, name, mobile)
    _require_distinct_name(member, "name")
    record_change(build_member_change(ChangeKind.MEMBER_ADDED, member, actor))
    return actor


def _require_not_joined(member: GroupMember) -> None:
    if member.state not in (MemberState.GUEST, MemberState.INVITED):
        raise InvalidStateError(f"{member.name} is no longer a guest.")


def _describe_member(member: GroupMember) -> FieldTexts:
    return {ChangedField.NAME: member.name, ChangedField.MOBILE: member.mobile_last_digits}


@atomic
def update_member(*, user: User, member_id: UUID, **fields: Unpack[MemberFields]) -> GroupMember:
    """Edit a guest or an invitee. The previous number loses its invitation and its link."""
    user = lock_verified_user(user.id)
    MEMBER_CHANGE_LIMIT.record_attempt(user.id)
    mobile = fields.get("mobile") or ""
    lock_mobiles([mobile] if mobile else [])
    actor, member = lock_actor_and_member(user=user, member_id=member_id)
    _require_not_joined(member)

    previous_texts = _describe_member(member)
    member.name = fields.get("name", member.name)
    if "mobile" in fields and mobile != member.mobile:
        if member.mobile or member.user_id:
            convert_to_guest(member)
        if mobile:
            invite_mobile(member, inviter=user, mobile=mobile)
    if "name" in fields:
        _require_distinct_name(member, "name")
    member.save()
    change = build_member_change(ChangeKind.MEMBER_EDITED, member, actor)
    change.field_changes = list_field_changes(previous_texts, _describe_member(member))
    record_change(change)
    return actor


@atomic
def replace_guest_link(*, user: User, member_id: UUID, is_enabled: bool) -> GroupMember:
    """Revoke the member's web link, and issue a new one if `is_enabled`."""
    actor, member = lock_actor_and_member(user=user, member_id=member_id)
    _require_not_joined(member)
    member.link_token = generate_link_token() if is_enabled else ""
    member.save(update_fields=["link_token"])
    publish_to_group(actor.group)
    return actor
