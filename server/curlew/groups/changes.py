"""The log of a group's changes."""

from collections.abc import Collection

from curlew.groups.models import ChangedField, ChangeKind, GroupChange, GroupMember
from curlew.groups.notifications import notify_of_change, publish_to_member

FieldTexts = dict[ChangedField, str]


def list_field_changes(before: FieldTexts, after: FieldTexts) -> list[dict[str, str]]:
    """Return the fields that are in both arguments with different texts."""
    return [
        {"field": field, "before": text, "after": after[field]}
        for field, text in before.items()
        if after.get(field, text) != text
    ]


def record_change(change: GroupChange, notified_members: Collection[GroupMember] = ()) -> None:
    """Save `change` and its locked group, and send each member one live event."""
    change.save()
    change.group.updated_at = change.created_at
    change.group.save()
    for member in change.group.current_members:
        if member in notified_members and member.is_active and member != change.actor:
            notify_of_change(member, change)
        else:
            publish_to_member(member)


def build_member_change(
    kind: ChangeKind, member: GroupMember, actor: GroupMember | None
) -> GroupChange:
    return GroupChange(group=member.group, kind=kind, actor=actor, subject_name=member.name)
