from dataclasses import dataclass
from datetime import datetime

from django.db.models import Max, Q, QuerySet, TextChoices

from curlew.account_security.models import EmergencyCode
from curlew.core.public_urls import build_public_url
from curlew.users.models import Device, DeviceLogin, User


class EmergencyCodeState(TextChoices):
    NOT_ISSUED = "not_issued"
    UNCONFIRMED = "unconfirmed"
    ACTIVE = "active"
    USED = "used"


@dataclass(frozen=True)
class EmergencyCodeStatus:
    state: EmergencyCodeState
    page_url: str
    issued_at: datetime | None = None
    used_at: datetime | None = None


def list_devices(*, login: DeviceLogin) -> QuerySet[Device]:
    """Return the user's known devices: the device of `login`, then the newest first."""
    return (
        Device.objects.filter(user_id=login.user_id)
        .annotate(
            is_current=Q(id=login.device_id),
            has_biometric_key=~Q(biometric_public_key=""),
            last_active_at=Max("logins__last_refreshed_at"),
        )
        .order_by("-is_current", "-created_at")
    )


def get_freeze_page_url() -> str:
    return build_public_url("emergency_freeze")


def _get_code_state(emergency_code: EmergencyCode) -> EmergencyCodeState:
    if emergency_code.used_at is not None:
        return EmergencyCodeState.USED
    if not emergency_code.is_confirmed:
        return EmergencyCodeState.UNCONFIRMED
    return EmergencyCodeState.ACTIVE


def get_emergency_code_status(*, user: User) -> EmergencyCodeStatus:
    emergency_code = EmergencyCode.objects.filter(user=user).first()
    if emergency_code is None:
        return EmergencyCodeStatus(EmergencyCodeState.NOT_ISSUED, get_freeze_page_url())
    return EmergencyCodeStatus(
        state=_get_code_state(emergency_code),
        page_url=get_freeze_page_url(),
        issued_at=emergency_code.created_at,
        used_at=emergency_code.used_at,
    )
