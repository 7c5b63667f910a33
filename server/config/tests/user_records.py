import uuid
from functools import cached_property

from curlew.account_security.tests.helpers import enrol_key
from curlew.annotations.tests.helpers import create_receipt_file
from curlew.cards.models import CardState
from curlew.cards.tests.helpers import PHYSICAL_LAST4
from curlew.cards.tests.token_helpers import create_token, open_session
from curlew.disputes.tests.helpers import post_dispute
from curlew.groups.tests.helpers import create_joined_group, post_expense, post_group
from curlew.loads.tests.helpers import create_challenged_load, create_funding_card
from curlew.notifications.tests.helpers import list_notifications, notify_of_purchase
from curlew.payment_approvals.tests.helpers import list_approvals, send_challenge
from curlew.rate_targets.tests.helpers import create_target
from curlew.sends.tests.helpers import UNREGISTERED_MOBILE, add_bank_payee, put_own_account
from curlew.splits.tests.helpers import create_equal_split, create_overpaid_share
from curlew.students.tests.helpers import create_pending_id
from curlew.support.models import Attachment, SupportMessage
from curlew.support.tests.helpers import create_case_with_attachment
from curlew.swaps.tests.helpers import request_quote
from curlew.trips.tests.helpers import create_trip
from dev.testing.api import create_api_client
from dev.testing.factories import create_login, create_user, fund_wallet
from dev.testing.purchases import PurchaseSimulator, create_card
from dev.testing.request_bodies import STEP_UP


class UserRecords:
    """Creates each kind of record for the user of `api` on first use, and returns its id."""

    def __init__(self, api, biometric_key):
        self.api = api
        self.user = api.device_login.user
        self.biometric_key = biometric_key
        self.card = create_card(self.user)
        enrol_key(api, biometric_key.public_key)
        fund_wallet(self.user, "100")
        fund_wallet(self.user, "100", "EUR")

    @cached_property
    def virtual_card(self):
        return self.card.id

    @cached_property
    def suspended_token(self):
        return create_token(self.card, requested_state="suspended").id

    @cached_property
    def provisioning_session(self):
        return open_session(self.api, self.card).json()["id"]

    @cached_property
    def physical_card(self):
        return create_card(self.user, type="physical").id

    @cached_property
    def physical_card_purchases(self):
        purchase = PurchaseSimulator(self.user.cards.get(id=self.physical_card))
        purchase.settle_amount("10")
        return [purchase.get_record().transaction_id]

    @cached_property
    def delivered_card(self):
        fields = {"type": "physical", "state": CardState.INACTIVE, "last4": PHYSICAL_LAST4}
        return create_card(self.user, **fields).id

    @cached_property
    def device(self):
        return create_login(self.user).device_id

    @cached_property
    def email_code(self):
        body = {"email": f"new-{self.user.email}", **STEP_UP}
        return self.api.post("/api/v1/me/email/change", body).json()["codeId"]

    @cached_property
    def mobile_code(self):
        body = {"mobile": UNREGISTERED_MOBILE, **STEP_UP}
        return self.api.post("/api/v1/me/mobile/change", body).json()["codeId"]

    @cached_property
    def funding_card(self):
        return create_funding_card(self.api)["id"]

    @cached_property
    def load(self):
        return create_challenged_load(self.api).id

    @cached_property
    def _group_response(self):
        member_api = create_api_client(create_user(legal_name="Lan"))
        return create_joined_group(self.api, member_api)

    @cached_property
    def _expense_response(self):
        """The user owes its AUD 30 to the group's other user."""
        shares = [{"memberId": self._group_response["myMemberId"]}]
        fields = {"payer": "Lan", "amount": "30", "shares": shares}
        return post_expense(self.api, self._group_response, **fields).json()

    @property
    def group(self):
        return self._group_response["id"]

    @property
    def guest(self):
        return self._group_response["members"][-1]["id"]

    @property
    def expense(self):
        return self._expense_response["id"]

    @property
    def creditor_member(self):
        return self._expense_response["payerMemberId"]

    @property
    def debtor_member(self):
        return self._expense_response["shares"][0]["memberId"]

    @property
    def expense_shares(self):
        return [{"memberId": self.debtor_member}]

    @property
    def unused_id(self):
        return uuid.uuid4()

    @cached_property
    def group_invitation(self):
        members = [{"name": "Invitee", "mobile": self.user.mobile}]
        return post_group(create_api_client(create_user()), members).json()["id"]

    @cached_property
    def group_payment(self):
        body = {"fromMemberId": self.debtor_member, "toMemberId": self.creditor_member}
        path = f"/api/v1/groups/{self.group}/payments"
        return self.api.post(path, body | {"amountAUD": "30"}).json()["id"]

    @cached_property
    def idempotency_key(self):
        create_target(self.api, key=str(self.user.id))
        return self.user.id

    @cached_property
    def notification(self):
        notify_of_purchase(self.user)
        return list_notifications(self.api)[0]["id"]

    @cached_property
    def payee(self):
        return add_bank_payee(self.api).json()["id"]

    @cached_property
    def own_account(self):
        return put_own_account(self.api).json()["payee"]["id"]

    @cached_property
    def withdrawal_quotes(self):
        return [self.quote]

    @cached_property
    def payment_approval(self):
        send_challenge(self.card, challengeRef=f"3ds_{self.user.id}")
        return list_approvals(self.api)[0]["id"]

    @cached_property
    def purchase(self):
        purchase = PurchaseSimulator(self.card)
        purchase.settle_amount("10")
        return purchase.get_record().transaction_id

    @cached_property
    def dispute(self):
        return post_dispute(self.api, self.purchase).json()["id"]

    @cached_property
    def dispute_case(self):
        return post_dispute(self.api, self.purchase).json()["caseId"]

    @cached_property
    def quote(self):
        """Buys the AUD 30 of `payable_share`."""
        return request_quote(self.api, "EUR", "AUD", buyAmount="30").json()["id"]

    @cached_property
    def rate_target(self):
        return create_target(self.api).json()["id"]

    @cached_property
    def receipt_file(self):
        return create_receipt_file(self.api, f"/transactions/{self.purchase}")["id"]

    @cached_property
    def split(self):
        return create_equal_split(self.api, "60", [UNREGISTERED_MOBILE]).json()["id"]

    @cached_property
    def receivable_share(self):
        return self.user.splits.get(id=self.split).shares.get(is_owner=False).id

    @cached_property
    def overpaid_share(self):
        """Is due AUD 30 back."""
        return create_overpaid_share(self.api, create_user().mobile)["id"]

    @cached_property
    def payable_share(self):
        create_equal_split(create_api_client(create_user()), "60", [self.user.mobile])
        return self.user.split_shares.get(is_owner=False).id

    @cached_property
    def step_up_proof(self):
        challenge = self.api.post("/api/v1/step-up-challenges").json()
        return self.biometric_key.sign_challenge(challenge)

    @cached_property
    def student_id(self):
        return create_pending_id(self.api).id

    @cached_property
    def support_case(self):
        return create_case_with_attachment(self.api).id

    @cached_property
    def support_message(self):
        return SupportMessage.objects.get(case_id=self.support_case).id

    @cached_property
    def support_attachment(self):
        return Attachment.objects.get(message_id=self.support_message).id

    @cached_property
    def trip(self):
        return create_trip(self.api)["id"]

    @cached_property
    def wallet(self):
        return self.user.wallets.get(currency="AUD").id
