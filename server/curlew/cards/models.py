from datetime import date
from decimal import Decimal

from django.db import models
from django.db.models import Q
from django.utils import timezone

from curlew.cards.delivery_dates import compute_expected_date
from curlew.core.model_fields import WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO
from curlew.users.models import User


class CardType(models.TextChoices):
    VIRTUAL = "virtual"
    PHYSICAL = "physical"


class CardState(models.TextChoices):
    ACTIVE = "active"
    FROZEN = "frozen"
    ORDERED = "ordered"
    SHIPPED = "shipped"
    # Delivered, and not yet activated.
    INACTIVE = "inactive"
    CANCELLED = "cancelled"


ACTIVATED_STATES = (CardState.ACTIVE, CardState.FROZEN)


class CancellationReason(models.TextChoices):
    LOST = "lost"
    STOLEN = "stolen"
    FRAUD = "fraud"
    SKIMMED = "skimmed"
    KEPT_BY_ATM = "kept_by_atm", "Kept by an ATM"
    DAMAGED = "damaged"
    NOT_RECEIVED = "not_received"
    RETURNED_TO_SENDER = "returned_to_sender"
    ACCOUNT_CLOSED = "account_closed"


CONTROL_FIELD_NAMES = (
    "is_online_enabled",
    "is_in_store_enabled",
    "is_atm_enabled",
    "daily_limit_aud",
    "is_dcc_blocked",
    "uses_other_wallets",
)


class Card(BaseModel):
    """A prepaid card. Authorization reads this row, so a change applies with no issuer call."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="cards")
    type = models.CharField(max_length=10, choices=CardType)
    state = models.CharField(max_length=10, choices=CardState)
    # Whether all cards were frozen while this virtual card was still being issued.
    starts_frozen = models.BooleanField(db_default=False, default=False)

    # Blank until the issuer has created an ordered card.
    issuer_ref = models.CharField(max_length=100, blank=True, db_index=True)
    last4 = models.CharField(max_length=4, blank=True)
    expiry = models.CharField(max_length=5, blank=True)

    is_online_enabled = models.BooleanField(default=True)
    is_in_store_enabled = models.BooleanField(default=True)
    is_atm_enabled = models.BooleanField(default=True)
    daily_limit_aud = models.DecimalField(**WALLET_AMOUNT, null=True)
    # Dynamic currency conversion (DCC): a terminal abroad that charges in AUD.
    is_dcc_blocked = models.BooleanField(default=False)
    # Before this time, one DCC authorization is allowed. That authorization clears the field.
    dcc_allowed_until = models.DateTimeField(null=True)
    # Whether a purchase that would be declined swaps its shortfall from other wallets.
    uses_other_wallets = models.BooleanField(default=False)

    # What issuer events counted toward the daily limit on `daily_spend_date`.
    daily_spend_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    daily_spend_date = models.DateField(null=True)

    # Physical cards only. The address is as DeliveryAddressSerializer validates it.
    delivery_address = models.JSONField(null=True)
    tracking_number = models.CharField(max_length=100, blank=True)
    shipped_at = models.DateTimeField(null=True)
    delivered_at = models.DateTimeField(null=True)
    activated_at = models.DateTimeField(null=True)

    cancelled_at = models.DateTimeField(null=True)
    cancellation_reason = models.CharField(max_length=20, choices=CancellationReason, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["issuer_ref"], condition=~Q(issuer_ref=""), name="card_unique_issuer_ref"
            ),
            models.UniqueConstraint(
                fields=["user", "type"],
                condition=~Q(state=CardState.CANCELLED),
                name="card_one_live_per_type",
            ),
        ]

    @property
    def is_activated(self) -> bool:
        return self.state in ACTIVATED_STATES

    @property
    def is_overseas(self) -> bool:
        """Whether the card was sent to an address outside Australia."""
        return self.delivery_address is not None and "country" in self.delivery_address

    @property
    def expected_on(self) -> date | None:
        if self.delivery_address is None:
            return None
        return compute_expected_date(
            ordered_on=timezone.localdate(self.created_at), is_overseas=self.is_overseas
        )

    @property
    def spent_today_aud(self) -> Decimal:
        return self.daily_spend_aud if self.daily_spend_date == timezone.localdate() else ZERO

    @property
    def daily_limit_remaining_aud(self) -> Decimal | None:
        if self.daily_limit_aud is None:
            return None
        return max(self.daily_limit_aud - self.spent_today_aud, ZERO)

    @property
    def visible_last4(self) -> str | None:
        """`last4` for responses and messages. None while it is the card's activation secret."""
        if self.type == CardType.PHYSICAL and self.activated_at is None:
            return None
        return self.last4 or None


MAX_DEVICE_NAME_LENGTH = 60


class PhoneWallet(models.TextChoices):
    APPLE = "apple", "Apple Wallet"
    GOOGLE = "google", "Google Wallet"
    OTHER = "other", "a phone wallet"


class TokenDeviceType(models.TextChoices):
    PHONE = "phone"
    WATCH = "watch"
    OTHER = "other"


class TokenState(models.TextChoices):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class TokenStatus(models.TextChoices):
    """What the user sees of a token's requested state and its state at the issuer."""

    ACTIVE = "active"
    SUSPENDED = "suspended"
    RESUMING = "resuming"
    # Suspended by the wallet or the issuer, as for a phone in lost mode.
    BLOCKED = "blocked"
    DELETED = "deleted"


class CardToken(BaseModel):
    """The network token that stands for a card in one device's wallet."""

    card = models.ForeignKey(Card, on_delete=models.PROTECT, related_name="tokens")
    issuer_ref = models.CharField(max_length=200, unique=True)
    wallet = models.CharField(max_length=10, choices=PhoneWallet)
    device_name = models.CharField(max_length=MAX_DEVICE_NAME_LENGTH, blank=True)
    device_type = models.CharField(max_length=10, choices=TokenDeviceType)
    # That of the Device whose app added the token. Blank if the card was typed into the wallet.
    hardware_id = models.CharField(max_length=100, blank=True)

    # Authorization enforces this state. `deleted` is final, whichever side deleted the token.
    requested_state = models.CharField(max_length=10, choices=TokenState, default=TokenState.ACTIVE)
    # Whether the issuer has yet to accept `requested_state`.
    is_sync_pending = models.BooleanField(default=False)
    issuer_state = models.CharField(max_length=10, choices=TokenState, default=TokenState.ACTIVE)
    issuer_state_at = models.DateTimeField(default=timezone.now)

    @property
    def status(self) -> TokenStatus:
        if self.requested_state != TokenState.ACTIVE:
            return TokenStatus(self.requested_state)
        if self.issuer_state == TokenState.ACTIVE:
            return TokenStatus.ACTIVE
        return TokenStatus.RESUMING if self.is_sync_pending else TokenStatus.BLOCKED


class ProvisioningSession(BaseModel):
    """A login's step-up for adding a card to its phone's wallet."""

    card = models.ForeignKey(Card, on_delete=models.PROTECT, related_name="provisioning_sessions")
    # Not a foreign key, so that ending a login never waits for a session.
    login_id = models.UUIDField()
    hardware_id = models.CharField(max_length=100)
    # Blank until the login has requested a payload.
    wallet = models.CharField(max_length=10, choices=PhoneWallet, blank=True)


class TokenDecision(models.TextChoices):
    APPROVE = "approve"
    DECLINE = "decline"
    REQUIRE_CODE = "require_code"


class TokenRequest(BaseModel):
    """The issuer's request to add a card to a wallet, and its decision."""

    card = models.ForeignKey(Card, on_delete=models.PROTECT, related_name="token_requests")
    issuer_ref = models.CharField(max_length=200)
    token_ref = models.CharField(max_length=200)
    wallet = models.CharField(max_length=10, choices=PhoneWallet)
    decision = models.CharField(max_length=20, choices=TokenDecision)
    # That of the ProvisioningSession that got the request approved.
    hardware_id = models.CharField(max_length=100, blank=True)
    # The ids of the webhooks whose codes were delivered.
    code_refs = models.JSONField(default=list)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["card", "issuer_ref"], name="token_request_unique_ref")
        ]
