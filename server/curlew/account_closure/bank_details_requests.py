"""Asks the user of a closed account where to send money that has no usable bank account.

Like a password reset, the response needs both the mailbox and the ID document's number. An
operator then pays the balance out.
"""

from datetime import timedelta

from django.core import signing
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.db.models.functions import Coalesce
from django.db.transaction import atomic
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.views.decorators.debug import sensitive_variables

from curlew.account_closure.emails import send_bank_details_request_email
from curlew.account_closure.errors import DocumentNumberMismatchError
from curlew.account_closure.models import AccountClosure
from curlew.account_closure.services import change_payout_account
from curlew.core.errors import NotFoundError
from curlew.core.public_urls import build_public_url
from curlew.core.rate_limits import RateLimit
from curlew.gateways.bank_payouts import BankDetails
from curlew.ledger.models import Wallet
from curlew.ledger.selectors import compute_total_balance
from curlew.sends.models import BankPayout
from curlew.users.guards import lock_user

LINK_LIFETIME = timedelta(days=30)
LINK_TOKEN_SALT = "closure_bank_details"
DOCUMENT_ATTEMPT_LIMIT = RateLimit("closure_document_number", 5, timedelta(days=1))


def _list_unpayable_closures() -> QuerySet[AccountClosure]:
    """Return the closures with money, whose bank account is missing or has returned a payout."""
    has_money = Exists(Wallet.objects.filter(user=OuterRef("user"), balance__gt=0))
    returned_payouts = BankPayout.objects.filter(
        user=OuterRef("user"),
        bsb=OuterRef("bsb"),
        account_number=OuterRef("account_number"),
        returned_at__gt=Coalesce(OuterRef("bank_details_changed_at"), OuterRef("created_at")),
    )
    return AccountClosure.objects.filter(has_money, Q(account_number="") | Exists(returned_payouts))


def list_closures_due_for_request() -> QuerySet[AccountClosure]:
    """Return the unpayable closures whose user has no valid link."""
    return _list_unpayable_closures().exclude(
        bank_details_requested_at__gt=timezone.now() - LINK_LIFETIME
    )


@atomic
def request_bank_details(*, closure: AccountClosure) -> None:
    """Mail a new link, if `closure` is still due for one."""
    user = lock_user(closure.user_id)
    if compute_total_balance(user=user).total_aud <= 0:
        return
    requested_at = timezone.now()
    closures = list_closures_due_for_request().filter(id=closure.id)
    if closures.update(bank_details_requested_at=requested_at):
        token = signing.dumps([str(closure.id), requested_at.isoformat()], salt=LINK_TOKEN_SALT)
        url = build_public_url("closure_bank_details", token)
        send_bank_details_request_email(closure, url, LINK_LIFETIME.days)


@sensitive_variables()
def get_linked_closure(*, token: str) -> AccountClosure:
    """Raise NotFoundError if `token` is invalid, used, replaced or expired."""
    try:
        closure_id, requested_at = signing.loads(token, salt=LINK_TOKEN_SALT, max_age=LINK_LIFETIME)
        return AccountClosure.objects.get(id=closure_id, bank_details_requested_at=requested_at)
    except (signing.BadSignature, AccountClosure.DoesNotExist) as error:
        raise NotFoundError from error


@sensitive_variables()
def submit_bank_details(*, token: str, document_number: str, bank_details: BankDetails) -> None:
    user = get_linked_closure(token=token).user
    DOCUMENT_ATTEMPT_LIMIT.record_attempt(user.id)
    if not constant_time_compare(document_number, user.document_number):
        raise DocumentNumberMismatchError
    with atomic():
        lock_user(user.id)
        # Read again under the lock, in case a concurrent request has used `token`.
        change_payout_account(closure=get_linked_closure(token=token), bank_details=bank_details)
