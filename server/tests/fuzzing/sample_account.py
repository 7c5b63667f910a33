"""A signed-in user with a history, and the further records that single operations need."""

from django.utils import timezone

from curlew.account_closure.outcomes import create_outcome_token
from curlew.cards.models import CardState, CardType
from curlew.disputes.models import Dispute
from curlew.disputes.services import open_dispute
from curlew.groups.services import create_group
from curlew.groups.tests.helpers import DINNER
from curlew.offers.models import Offer
from curlew.outbox.models import OutboxMessage
from curlew.payment_approvals.models import PaymentApproval
from curlew.purchases.tasks import release_expired_holds
from curlew.splits.models import ShareState, SplitShare
from curlew.users.models import CardProgram, OneTimeCode, User
from curlew.users.one_time_codes import RESEND_DELAY
from dev.card_events import CHALLENGES_PATH, deliver_issuer_webhook
from dev.seeds.main_user import MAIN_USER_EMAIL, OTHER_USER_MOBILE, seed_main_user
from dev.seeds.offers import seed_offers
from dev.testing.api import create_api_client
from dev.testing.biometrics import BiometricKey
from dev.testing.factories import PASSWORD, fund_wallet, set_rates
from dev.testing.one_time_codes import read_email_code, read_sms_code
from dev.testing.purchases import create_card
from dev.testing.request_bodies import STEP_UP
from dev.testing.sign_in import HARDWARE_ID, create_token_client, sign_in_on_new_device

NEW_EMAIL = "new@example.com"
NEW_MOBILE = "+61491570159"
BANK_DETAILS = {"accountName": "Mia Tran", "bsb": "062000", "accountNumber": "12345678"}


class SampleAccount:
    def __init__(self) -> None:
        set_rates(EUR="0.6")
        seed_offers()
        seed_main_user()
        # Reading a one-time code runs the outbox, which would first deliver the whole history.
        OutboxMessage.objects.all().delete()
        self.user = user = User.objects.get(email=MAIN_USER_EMAIL)
        self.update_user(card_program=CardProgram.YOUTH)
        fund_wallet(user, "100", "EUR")
        self.api = create_api_client(user)
        self.other_api = create_api_client(User.objects.get(mobile=OTHER_USER_MOBILE))

        self.card = user.cards.get()
        self.funding_card = user.funding_cards.get()
        self.wallet = user.wallets.get(currency="EUR")
        self.trip = user.trips.earliest("start_date")
        self.purchase = user.purchases.latest("created_at")
        settled_purchases = user.purchases.filter(transaction__state="settled")
        self.settled_purchase = settled_purchases.latest("created_at")
        self.offer = Offer.objects.filter(audience="all").earliest("title")
        open_shares = SplitShare.objects.filter(state=ShareState.REQUESTED)
        self.owed_share = open_shares.get(participant=user)
        self.requested_share = open_shares.get(split__owner=user)
        self.group = user.group_members.get().group
        # The user owes money to `creditor_member`.
        self.own_member, self.creditor_member, self.guest, _ = self.group.all_members

    def update_user(self, **fields) -> None:
        User.objects.filter(id=self.user.id).update(**fields)

    def post_request(self, path: str, body: dict | None = None) -> dict:
        return self.api.post_money_action(f"/api/v1{path}", body or {}).json()

    def request_email_code(self, path: str, body: dict) -> dict:
        code_id = self.post_request(path, body)["codeId"]
        OneTimeCode.objects.update(sent_at=timezone.now() - RESEND_DELAY)
        return {"codeId": code_id, "code": read_email_code(body["email"])}

    def request_mobile_code(self) -> dict:
        code_id = self.post_request("/me/mobile/change", STEP_UP | {"mobile": NEW_MOBILE})["codeId"]
        return {"codeId": code_id, "code": read_sms_code(NEW_MOBILE)}

    def sign_biometric_challenge(self) -> dict:
        login, key = sign_in_on_new_device(self.user.email), BiometricKey()
        enrolment = {"publicKey": key.public_key, "password": PASSWORD}
        create_token_client(login).put("/api/v1/me/biometric-key", enrolment)
        device = {"hardwareId": HARDWARE_ID, "deviceSecret": login["deviceSecret"]}
        return device | key.sign_challenge(self.post_request("/auth/biometric/challenge", device))

    def create_physical_card(self, state: CardState):
        return create_card(self.user, type=CardType.PHYSICAL, state=state, last4="4821")

    def build_payment_challenge(self) -> dict:
        return {
            "challengeRef": "challenge_1",
            "cardRef": self.card.issuer_ref,
            "merchant": {"name": "Continental Rail"},
            "localAmount": "59.00",
            "localCurrency": "EUR",
            "billingAmount": "97.35",
        }

    def create_payment_approval(self) -> PaymentApproval:
        deliver_issuer_webhook(CHALLENGES_PATH, self.build_payment_challenge())
        return PaymentApproval.objects.get()

    def create_dispute(self) -> Dispute:
        transaction_id = self.settled_purchase.transaction_id
        return open_dispute(user=self.user, transaction_id=transaction_id, reason="wrong_amount")

    def create_group_invitation(self):
        members = [{"name": "Mia", "mobile": self.user.mobile}]
        return create_group(user=self.creditor_member.user, name="Flat", members=members).group_id

    def build_expense(self) -> dict:
        members = [self.own_member, self.guest]
        return DINNER | {
            "date": str(timezone.localdate()),
            "payerMemberId": str(self.guest.id),
            "shares": [{"memberId": str(member.id), "weight": "2"} for member in members],
        }

    def build_group_payment(self) -> dict:
        return {
            "fromMemberId": str(self.own_member.id),
            "toMemberId": str(self.creditor_member.id),
            "amountAUD": "10",
        }

    def release_holds(self) -> None:
        self.user.purchases.exclude(hold_release_at=None).update(hold_release_at=timezone.now())
        release_expired_holds()

    def close_account(self) -> str:
        """Return the token that reads the closure's outcome."""
        self.release_holds()
        self.post_request("/account-closure", STEP_UP | {"bankDetails": BANK_DETAILS})
        return create_outcome_token(user=self.user)
