"""The buttons on a user's page."""

from collections.abc import Callable

from curlew.account_security.passwords import waive_reset_document_check
from curlew.back_office import user_forms as forms
from curlew.back_office import user_services as services
from curlew.cards.models import CardState
from curlew.core.operator_admin import OperatorAction
from curlew.users.guards import get_reset_restriction_end
from curlew.users.lockouts import is_locked_out
from curlew.users.models import User


def _omit_reason(service: Callable[..., None]) -> Callable[..., None]:
    return lambda user, reason, **fields: service(user=user, **fields)


def _has_freezable_card(user: User) -> bool:
    return user.cards.filter(state__in=[CardState.ACTIVE, CardState.ORDERED]).exists()


def _has_personal_details(user: User) -> bool:
    return user.is_active and user.dob is not None


def _has_document(user: User) -> bool:
    return user.is_active and bool(user.document_type)


USER_ACTIONS = [
    OperatorAction(
        name="freeze-cards",
        label="Freeze cards",
        perform=_omit_reason(services.freeze_cards),
        is_available=_has_freezable_card,
        reason_help_text="A signed-in phone can unfreeze them. If it was stolen, end logins first.",
    ),
    OperatorAction(
        name="end-logins",
        label="End logins",
        perform=_omit_reason(services.sign_out_user),
        is_available=lambda user: user.devices.exists(),
    ),
    OperatorAction(
        name="suspend",
        label="Suspend account",
        perform=_omit_reason(services.suspend_account),
        is_available=lambda user: user.is_active and not user.is_suspended,
        reason_help_text=(
            "Card payments, money actions and closure are rejected. The customer can still sign "
            "in, report payments and message us. They don't see this reason."
        ),
    ),
    OperatorAction(
        name="restore",
        label="Restore account",
        perform=_omit_reason(services.restore_account),
        is_available=lambda user: user.is_suspended,
    ),
    OperatorAction(
        name="clear-lockout",
        label="Clear lockout",
        perform=_omit_reason(services.unlock_sign_in),
        is_available=lambda user: user.is_active and is_locked_out(user),
    ),
    OperatorAction(
        name="lift-restriction",
        label="Lift reset restriction",
        perform=_omit_reason(services.lift_restriction),
        is_available=lambda user: get_reset_restriction_end(user) is not None,
        reason_help_text="Say how you confirmed that the customer made the reset.",
    ),
    OperatorAction(
        name="waive-document-check",
        label="Allow reset without ID number",
        perform=_omit_reason(waive_reset_document_check),
        is_available=_has_document,
        reason_help_text="Say how you confirmed who they are. We email them the next step.",
    ),
    OperatorAction(
        name="correct-email",
        label="Correct email",
        perform=_omit_reason(services.correct_email),
        is_available=lambda user: user.is_active,
        reason_help_text="Say how you confirmed who they are. We email both addresses.",
        form_class=forms.CorrectEmailForm,
        requires_approval=True,
    ),
    OperatorAction(
        name="correct-name",
        label="Correct name",
        perform=_omit_reason(services.correct_name),
        is_available=_has_personal_details,
        form_class=forms.CorrectNameForm,
    ),
    OperatorAction(
        name="correct-dob",
        label="Correct date of birth",
        perform=_omit_reason(services.correct_dob),
        is_available=_has_personal_details,
        form_class=forms.CorrectDobForm,
    ),
    OperatorAction(
        name="correct-document",
        label="Correct ID",
        perform=_omit_reason(services.correct_document),
        is_available=_has_document,
        form_class=forms.CorrectDocumentForm,
    ),
    OperatorAction(
        name="correct-balance",
        label="Correct balance",
        perform=_omit_reason(services.correct_balance),
        is_available=lambda user: user.wallets.exists(),
        form_class=forms.CorrectBalanceForm,
        requires_approval=True,
    ),
]
