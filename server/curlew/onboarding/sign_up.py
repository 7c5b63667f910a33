"""The four steps of sign-up: credentials, code, personal details and identity document."""

from datetime import date

from django.contrib.auth.hashers import make_password
from django.db.transaction import atomic
from django.views.decorators.debug import sensitive_variables

from curlew.core.errors import InvalidStateError
from curlew.onboarding.models import SignUpAttempt
from curlew.onboarding.services import start_identity_check
from curlew.users.devices import IssuedLogin, start_new_device_login
from curlew.users.errors import CodeRequestEndedError
from curlew.users.guards import lock_user
from curlew.users.models import CodePurpose, OneTimeCode, SignUpStep, User
from curlew.users.one_time_codes import consume_code, issue_code
from curlew.users.passwords import reject_email_as_password
from curlew.users.selectors import is_email_taken


@sensitive_variables()
def start_sign_up(*, email: str, mobile: str, password: str) -> OneTimeCode:
    """Mail a code to `email`. Its timing does not reveal whether an account exists."""
    reject_email_as_password(field_name="password", password=password, email=email)
    password_hash = make_password(password)
    with atomic():
        one_time_code = issue_code(
            purpose=CodePurpose.SIGN_UP, email=email, is_decoy=is_email_taken(email)
        )
        SignUpAttempt.objects.create(
            one_time_code=one_time_code, mobile=mobile, password_hash=password_hash
        )
    return one_time_code


@atomic
def create_account(
    *, verified_code: OneTimeCode, hardware_id: str, device_name: str
) -> IssuedLogin:
    attempt = SignUpAttempt.objects.filter(one_time_code=verified_code).first()
    if attempt is None:
        raise CodeRequestEndedError
    consume_code(verified_code)
    user, is_created = User.objects.get_or_create(
        email=verified_code.email,
        closed_at=None,
        defaults={"mobile": attempt.mobile, "password": attempt.password_hash},
    )
    if not is_created:
        # Another account registered this e-mail address after the code was sent.
        raise CodeRequestEndedError
    return start_new_device_login(user=user, hardware_id=hardware_id, device_name=device_name)


def _require_editable_details(user: User) -> None:
    if user.sign_up_step == SignUpStep.COMPLETE and user.remaining_resubmission_count == 0:
        raise InvalidStateError("You've already sent us your details.")


@atomic
def save_personal_details(
    *, user: User, legal_name: str, dob: date, address: dict[str, str]
) -> User:
    user = lock_user(user.id)
    _require_editable_details(user)
    user.legal_name = legal_name
    user.dob = dob
    user.address = address
    user.sign_up_step = SignUpStep.IDENTITY_DOCUMENT
    user.save()
    return user


@sensitive_variables()
@atomic
def submit_identity_document(
    *,
    user: User,
    document_type: str,
    document_number: str,
    licence_state: str = "",
    licence_card_number: str = "",
) -> User:
    user = lock_user(user.id)
    _require_editable_details(user)
    if user.sign_up_step == SignUpStep.PERSONAL_DETAILS:
        raise InvalidStateError("Tell us your name, date of birth and address first.")
    user.document_type = document_type
    user.document_number = document_number
    user.licence_state = licence_state
    user.licence_card_number = licence_card_number
    user.sign_up_step = SignUpStep.COMPLETE
    user.save()
    start_identity_check(user=user)
    return user
