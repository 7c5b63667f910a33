"""Links a member to an account. Only the account that confirmed the invited number can accept."""

import secrets
from datetime import timedelta
from uuid import UUID

from django.db.transaction import atomic

from curlew.core.errors import InvalidFieldError, NotFoundError
from curlew.core.rate_limits import RateLimit
from curlew.groups.access import find_user_member, list_memberships, lock_group
from curlew.groups.changes import build_member_change, list_field_changes, record_change
from curlew.groups.errors import TooManyGroupsError
from curlew.groups.models import ChangedField, ChangeKind, Group, GroupMember, MemberState
from curlew.groups.notifications import (
    notify_member,
    publish_to_group,
    publish_to_member,
    redact_invitation,
)
from curlew.notifications.models import NotificationKind
from curlew.sends.payees import resolve_mobile
from curlew.users.guards import lock_verified_user
from curlew.users.models import User
from curlew.users.selectors import find_recipient_by_mobile
from curlew.users.sms_invites import lock_mobiles, try_send_invite_sms

MAX_GROUP_COUNT = 100
LINK_TOKEN_BYTE_COUNT = 16
# Counted per pair of sender and invitee. Each notification has a group name that the sender chose.
INVITEE_NOTIFICATION_LIMIT = RateLimit("group_invitee_notification", 5, timedelta(days=1))


def generate_link_token() -> str:
    return secrets.token_hex(LINK_TOKEN_BYTE_COUNT)


def require_group_capacity(user: User) -> None:
    if list_memberships(user=user).count() >= MAX_GROUP_COUNT:
        raise TooManyGroupsError


def convert_to_guest(member: GroupMember) -> None:
    """End all access through the member's account, number and link. Their history stays."""
    redact_invitation(member)
    publish_to_member(member)
    member.state, member.user, member.is_rejoining = MemberState.GUEST, None, False
    member.mobile = member.link_token = ""
    member.save()


def _has_current_user(group: Group, user_id: UUID) -> bool:
    return any(member.user_id == user_id for member in group.current_members)


def _invite_user(member: GroupMember, user_id: UUID) -> None:
    if removed_member := find_user_member(member.group, user_id):
        removed_member.user = None
        removed_member.save(update_fields=["user"])
    member.state, member.user_id = MemberState.INVITED, user_id
    member.save()


def _notify_of_invitation(member: GroupMember) -> None:
    notify_member(
        member,
        kind=NotificationKind.GROUP,
        title=f"{member.inviter_name} invited you to {member.group.name}",
        body="Join to see the group's expenses and add your own.",
    )


def invite_mobile(guest: GroupMember, *, inviter: User, mobile: str) -> None:
    """Invite the account that owns the locked `mobile`, or else text it the guest's link."""
    group = guest.group
    owner = find_recipient_by_mobile(mobile)
    is_invited = any(member.mobile == mobile for member in group.current_members)
    if is_invited or (owner is not None and _has_current_user(group, owner.id)):
        raise InvalidFieldError("mobile", "This person is already in the group.")

    guest.mobile, guest.inviter_name = mobile, inviter.public_name
    payee = resolve_mobile(user=inviter, mobile=mobile)
    if payee is not None and payee.recipient_id is not None:
        _invite_user(guest, payee.recipient_id)
        if INVITEE_NOTIFICATION_LIMIT.try_attempt((inviter.id, guest.user_id)):
            _notify_of_invitation(guest)
        else:
            publish_to_member(guest)
        return
    guest.link_token = guest.link_token or generate_link_token()
    guest.save()
    # The group's name is left out: it would let a user send any text in Curlew's name.
    text = (
        f"{inviter.public_name} added you to a group on Curlew. "
        f"See your balance, no account needed: {guest.link_url}"
    )
    try_send_invite_sms(sender_id=inviter.id, mobile=mobile, text=text)


@atomic
def invite_to_guest_groups(*, user: User) -> None:
    """Invite `user` in place of each guest who was added with their confirmed number."""
    if find_recipient_by_mobile(user.mobile) != user:
        return
    lock_mobiles([user.mobile])
    guests = GroupMember.objects.filter(state=MemberState.GUEST, mobile=user.mobile)
    for group_id in guests.order_by("group_id").values_list("group_id", flat=True):
        group = lock_group(group_id)
        for member in group.current_members:
            is_match = member.state == MemberState.GUEST and member.mobile == user.mobile
            if is_match and not _has_current_user(group, user.id):
                _invite_user(member, user.id)
                _notify_of_invitation(member)
                publish_to_group(group)


@atomic
def accept_invitation(*, user: User, group_id: UUID) -> GroupMember:
    """Make the invited member's history and balance the user's. A repeat has no effect."""
    user = lock_verified_user(user.id)
    member = find_user_member(lock_group(group_id), user.id)
    if member is None or member.state == MemberState.REMOVED:
        raise NotFoundError
    if member.is_active:
        return member
    require_group_capacity(user)

    # Members pay this account from now on, so they must see its verified name.
    previous_name, member.name = member.name, user.public_name
    member.state = MemberState.ACTIVE
    member.mobile = member.link_token = ""
    member.save()
    change = build_member_change(ChangeKind.MEMBER_JOINED, member, actor=member)
    change.field_changes = list_field_changes(
        {ChangedField.NAME: previous_name}, {ChangedField.NAME: member.name}
    )
    record_change(change, notified_members=member.group.current_members)
    return member


@atomic
def decline_invitation(*, user: User, group_id: UUID) -> None:
    """The member stays as a guest, because expenses can already include them."""
    member = find_user_member(lock_group(group_id), user.id)
    if member is None or member.state != MemberState.INVITED:
        raise NotFoundError
    convert_to_guest(member)
    change = build_member_change(ChangeKind.MEMBER_DECLINED, member, actor=member)
    record_change(change, notified_members=member.group.current_members)
