from decimal import Decimal

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("purchases", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.RenameField(
            model_name="purchase", old_name="shortfall_amount", new_name="fallback_debited_amount"
        ),
        migrations.RenameField(
            model_name="purchase",
            old_name="shortfall_amount_aud",
            new_name="fallback_debited_amount_aud",
        ),
        migrations.RemoveField(model_name="purchase", name="repaid_shortfall_amount"),
        migrations.RemoveField(model_name="purchase", name="repaid_shortfall_amount_aud"),
        migrations.AddField(
            model_name="purchasecredit",
            name="authorization_ref",
            field=models.CharField(default="", max_length=200),
            preserve_default=False,
        ),
        migrations.AddField(
            model_name="excessrefund",
            name="authorization_ref",
            field=models.CharField(default="", max_length=200),
            preserve_default=False,
        ),
        migrations.AddField(
            model_name="purchasecredit",
            name="user",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddField(
            model_name="excessrefund",
            name="user",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="excess_refunds",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddField(
            model_name="purchasecredit",
            name="kind",
            field=models.CharField(
                choices=[
                    ("refund", "Refund"),
                    ("dispute", "Dispute"),
                    ("announced", "Announced"),
                    ("in_review", "In Review"),
                ],
                default="refund",
                max_length=10,
            ),
            preserve_default=False,
        ),
        migrations.RemoveIndex(
            model_name="issuerevent",
            name="issuer_event_increments",
        ),
        migrations.AddField(
            model_name="excessrefund",
            name="closed_at",
            field=models.DateTimeField(null=True),
        ),
        migrations.AddField(
            model_name="excessrefund",
            name="local_amount",
            field=models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=19),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="available_amount",
            field=models.DecimalField(decimal_places=2, max_digits=18, null=True),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="daily_spend_change_aud",
            field=models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=18),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="is_partial_approval",
            field=models.BooleanField(default=False),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="issuer_decline_reason",
            field=models.CharField(
                blank=True,
                choices=[
                    ("insufficient_funds", "Insufficient Funds"),
                    ("card_frozen", "Card Frozen"),
                    ("card_inactive", "Card Inactive"),
                    ("card_cancelled", "Card Cancelled"),
                    ("online_disabled", "Online Disabled"),
                    ("in_store_disabled", "In Store Disabled"),
                    ("atm_disabled", "ATM disabled"),
                    ("daily_limit_exceeded", "Daily Limit Exceeded"),
                    ("dcc_blocked", "DCC blocked"),
                    ("incorrect_pin", "Incorrect PIN"),
                    ("pin_blocked", "PIN blocked"),
                    ("incorrect_cvv", "Incorrect CVV"),
                    ("incorrect_expiry", "Incorrect Expiry"),
                    ("card_expired", "Card Expired"),
                    ("suspected_fraud", "Suspected Fraud"),
                    ("timeout", "Timeout"),
                    ("other", "Other"),
                ],
                max_length=40,
            ),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="no_effect_reason",
            field=models.CharField(
                blank=True,
                choices=[
                    ("card_check", "It only checked the card or its balance"),
                    ("already_declined", "Its request was already listed as declined"),
                    ("no_purchase", "No purchase had its reference yet"),
                    ("totals_unchanged", "The purchase's amounts stayed the same"),
                ],
                max_length=20,
            ),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="occurred_at",
            field=models.DateTimeField(default=django.utils.timezone.now),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="operator_fee",
            field=models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=19),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="request_ref",
            field=models.CharField(blank=True, max_length=200),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="token_ref",
            field=models.CharField(blank=True, max_length=200),
        ),
        migrations.AddField(
            model_name="purchase",
            name="fallback_held_amount",
            field=models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=18),
        ),
        migrations.AddField(
            model_name="purchase",
            name="fallback_held_amount_aud",
            field=models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=18),
        ),
        migrations.AddField(
            model_name="purchase",
            name="is_partially_approved",
            field=models.BooleanField(default=False),
        ),
        migrations.AddField(
            model_name="purchase",
            name="is_charge_reversed",
            field=models.BooleanField(default=False),
        ),
        migrations.AddField(
            model_name="purchase",
            name="operator_fee",
            field=models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=19),
        ),
        migrations.AddField(
            model_name="purchasecredit",
            name="prior_refund_amount",
            field=models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=18),
        ),
        migrations.AddField(
            model_name="purchasecredit",
            name="recovered_amount",
            field=models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=18),
        ),
        migrations.AlterField(
            model_name="excessrefund",
            name="purchase",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="excess_refunds",
                to="purchases.purchase",
            ),
        ),
        migrations.AlterField(
            model_name="excessrefund",
            name="state",
            field=models.CharField(
                choices=[
                    ("open", "Open"),
                    ("credited", "Credited"),
                    ("returned", "Returned"),
                    ("superseded", "Superseded"),
                ],
                default="open",
                max_length=10,
            ),
        ),
        migrations.AlterField(
            model_name="issuerevent",
            name="decline_reason",
            field=models.CharField(
                blank=True,
                choices=[
                    ("insufficient_funds", "Insufficient Funds"),
                    ("card_frozen", "Card Frozen"),
                    ("card_inactive", "Card Inactive"),
                    ("card_cancelled", "Card Cancelled"),
                    ("online_disabled", "Online Disabled"),
                    ("in_store_disabled", "In Store Disabled"),
                    ("atm_disabled", "ATM disabled"),
                    ("daily_limit_exceeded", "Daily Limit Exceeded"),
                    ("dcc_blocked", "DCC blocked"),
                    ("incorrect_pin", "Incorrect PIN"),
                    ("pin_blocked", "PIN blocked"),
                    ("incorrect_cvv", "Incorrect CVV"),
                    ("incorrect_expiry", "Incorrect Expiry"),
                    ("card_expired", "Card Expired"),
                    ("suspected_fraud", "Suspected Fraud"),
                    ("timeout", "Timeout"),
                    ("other", "Other"),
                ],
                max_length=40,
            ),
        ),
        migrations.AlterField(
            model_name="purchasecredit",
            name="purchase",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="credits",
                to="purchases.purchase",
            ),
        ),
        migrations.AddIndex(
            model_name="excessrefund",
            index=models.Index(
                fields=["user", "authorization_ref"], name="excess_refund_by_purchase"
            ),
        ),
        migrations.AddIndex(
            model_name="issuerevent",
            index=models.Index(
                condition=models.Q(("type", "decline")),
                fields=["request_ref"],
                name="issuer_event_by_request",
            ),
        ),
        migrations.AddIndex(
            model_name="purchasecredit",
            index=models.Index(fields=["user", "authorization_ref"], name="credit_by_purchase"),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="sent_ref",
            field=models.CharField(default="", max_length=200),
            preserve_default=False,
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="merchant_name",
            field=models.CharField(default="", max_length=200),
            preserve_default=False,
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="merchant_key",
            field=models.CharField(default="", max_length=200),
            preserve_default=False,
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="payment_channel",
            field=models.CharField(
                choices=[("in_store", "In Store"), ("online", "Online"), ("atm", "ATM")],
                default="",
                max_length=10,
            ),
            preserve_default=False,
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="allows_partial_approval",
            field=models.BooleanField(default=False),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="is_within_allowance",
            field=models.BooleanField(null=True),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="mcc",
            field=models.CharField(blank=True, max_length=4, verbose_name="merchant category code"),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="merchant_city",
            field=models.CharField(blank=True, max_length=100),
        ),
        migrations.AddField(
            model_name="issuerevent",
            name="merchant_country",
            field=models.CharField(blank=True, max_length=2),
        ),
        migrations.AddField(
            model_name="purchase",
            name="disputed_at",
            field=models.DateTimeField(null=True),
        ),
        migrations.AlterField(
            model_name="issuerevent",
            name="type",
            field=models.CharField(
                choices=[
                    ("purchase", "Purchase"),
                    ("reversal", "Reversal"),
                    ("expiry", "Expiry"),
                    ("increment", "Increment"),
                    ("advice", "Advice"),
                    ("capture", "Capture"),
                    ("authorization", "Authorization"),
                    ("capture_reversal", "Capture Reversal"),
                    ("refund_authorization", "Refund Authorization"),
                    ("refund", "Refund"),
                    ("refund_reversal", "Refund Reversal"),
                    ("decline", "Decline"),
                    ("balance_inquiry", "Balance Inquiry"),
                ],
                max_length=24,
            ),
        ),
        migrations.AddIndex(
            model_name="issuerevent",
            index=models.Index(fields=["sent_ref"], name="issuer_event_by_sent_ref"),
        ),
        migrations.AddIndex(
            model_name="issuerevent",
            index=models.Index(
                fields=["user", "merchant_key", "occurred_at"], name="issuer_event_by_merchant"
            ),
        ),
        migrations.AddIndex(
            model_name="issuerevent",
            index=models.Index(
                condition=models.Q(("is_within_allowance", True)),
                fields=["user", "created_at"],
                name="issuer_event_allowed_refunds",
            ),
        ),
    ]
