from django.db.models import QuerySet

from curlew.users.models import KycState, User


def list_open_users() -> QuerySet[User]:
    """Return the users who can use the app: not closed, and not operators."""
    return User.objects.filter(closed_at=None, is_staff=False)


def find_user_by_email(email: str) -> User | None:
    return list_open_users().filter(email=email.lower()).first()


def is_email_taken(email: str) -> bool:
    """Return whether an open account, of a user or an operator, has `email`."""
    return User.objects.filter(email=email.lower(), closed_at=None).exists()


def find_recipient_by_mobile(mobile: str) -> User | None:
    """Return the verified, open account that confirmed the E.164 number `mobile`."""
    return (
        list_open_users()
        .filter(mobile=mobile, mobile_confirmed_at__isnull=False, kyc_state=KycState.VERIFIED)
        .first()
    )


def find_mobile_owner(mobile: str) -> User | None:
    """Return the account, in any state, that confirmed the E.164 number `mobile` last."""
    return User.objects.filter(mobile=mobile, mobile_confirmed_at__isnull=False).first()
