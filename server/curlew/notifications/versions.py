"""Versions tell a client which resources changed while it received no live events."""

from collections.abc import Iterable
from uuid import UUID

from curlew.notifications.models import ResourceVersion


def set_version(*, user_id: UUID, resources: Iterable[str], version: UUID) -> None:
    ResourceVersion.objects.bulk_create(
        # Sorted, so that concurrent calls lock the rows in one order.
        [
            ResourceVersion(user_id=user_id, resource=name, version=version)
            for name in sorted(set(resources))
        ],
        update_conflicts=True,
        unique_fields=["user", "resource"],
        update_fields=["version"],
    )


def get_resource_versions(*, user_id: UUID) -> dict[str, str]:
    rows = ResourceVersion.objects.filter(user_id=user_id).values_list("resource", "version")
    return {resource: str(version) for resource, version in rows}
