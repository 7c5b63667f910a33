"""Links from a user's page to their records, derived from the registered admins."""

from dataclasses import dataclass

from django.http import HttpRequest

from curlew.core.operator_admin import OperatorAdmin, build_list_url
from curlew.users.models import User


@dataclass(frozen=True)
class RecordLink:
    title: str
    row_count: int
    url: str


def list_record_links(
    request: HttpRequest, model_admin: OperatorAdmin, user: User
) -> list[RecordLink]:
    """Return a link for each foreign key by which records of `model_admin` reference `user`."""
    user_fields = [
        field
        for field in model_admin.opts.fields
        if field.related_model is User
        and model_admin.lookup_allowed(field.name, str(user.id), request)
    ]
    links = []
    for field in user_fields:
        filters = {field.name: user.id}
        if row_count := model_admin.get_queryset(request).filter(**filters).count():
            is_ambiguous = len(user_fields) > 1 and field.name != "user"
            suffix = f" as {field.verbose_name}" if is_ambiguous else ""
            url = build_list_url(model_admin.model, **filters)
            links.append(RecordLink(model_admin.get_list_title() + suffix, row_count, url))
    return links
