from decimal import Decimal

from curlew.gateways.bank_payouts import BankDetails
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.sends.models import BankPayout, PayoutState
from curlew.sends.payouts import create_bank_payout
from dev.fakes.bank_payouts import RETURNED_ACCOUNT_NUMBER
from dev.testing.factories import fund_wallet


def test_sync_applies_the_return_of_a_submitted_payout(anonymous_api, user):
    fund_wallet(user, "45")
    bank_details = BankDetails(
        account_name="Lan Tran", bsb="062000", account_number=RETURNED_ACCOUNT_NUMBER
    )
    create_bank_payout(user=user, amount=Decimal(45), bank_details=bank_details)
    deliver_overdue_messages()

    anonymous_api.post(f"/dev/users/{user.id}/payouts/sync")

    assert BankPayout.objects.get().state == PayoutState.RETURNED
