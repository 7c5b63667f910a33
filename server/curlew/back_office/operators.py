"""Operator accounts. They are managed from the command line, never in the back office."""

from io import StringIO

import segno
from django.apps import apps
from django.contrib import admin
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import Group, Permission
from django.contrib.contenttypes.models import ContentType
from django.db.transaction import atomic
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables

from curlew.back_office.models import Authenticator
from curlew.users.models import User

OPERATOR_GROUP_NAME = "Operators"


def sync_operator_group() -> Group:
    """Grant the group the permissions of every registered model. Each admin restricts them."""
    models = [model for model in apps.get_models() if admin.site.is_registered(model)]
    content_types = ContentType.objects.get_for_models(*models, for_concrete_models=False)
    group, _ = Group.objects.get_or_create(name=OPERATOR_GROUP_NAME)
    group.permissions.set(Permission.objects.filter(content_type__in=content_types.values()))
    return group


@atomic
def replace_authenticator(*, operator: User) -> Authenticator:
    """Return a new authenticator, and invalidate the sessions that the previous one verified."""
    Authenticator.objects.filter(user=operator).delete()
    authenticator = Authenticator(user=operator, name="Authenticator")
    authenticator.save()
    return authenticator


def format_enrolment_instructions(authenticator: Authenticator) -> str:
    """Return the authenticator's secret for a terminal, as a QR code and as a URL."""
    qr_code = StringIO()
    segno.make(authenticator.config_url).terminal(qr_code, compact=True)
    heading = "Scan this code now; it is not shown again."
    return f"{heading}\n{qr_code.getvalue()}{authenticator.config_url}"


@sensitive_variables()
@atomic
def create_operator(*, email: str, password: str) -> Authenticator:
    """Create a member of the Operators group, and return their authenticator."""
    operator = User.objects.create(
        email=email.lower(), password=make_password(password), is_staff=True
    )
    operator.groups.add(sync_operator_group())
    return replace_authenticator(operator=operator)


@atomic
def disable_operator(*, operator: User) -> None:
    """End the operator's access. The row stays, because the audit log refers to it."""
    operator.closed_at = timezone.now()
    operator.save(update_fields=["closed_at"])
    Authenticator.objects.filter(user=operator).delete()
