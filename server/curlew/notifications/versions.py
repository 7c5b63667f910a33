"""Versions tell a client which resources changed while it received no live events."""

import secrets
from collections.abc import Iterable
from uuid import UUID

from curlew.notifications.models import ResourceVersion


def create_version(*, user_id: UUID, resources: Iterable[str]) -> str:
    """Give `resources` a new version, and return it. Versions have no order."""
    version = secrets.token_urlsafe(6)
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
    return version


def get_resource_versions(*, user_id: UUID) -> dict[str, str]:
    return dict(ResourceVersion.objects.filter(user_id=user_id).values_list("resource", "version"))
