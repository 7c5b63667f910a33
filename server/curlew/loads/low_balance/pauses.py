"""Pauses or stops top-ups when something else happens. Each caller locks the user."""

from uuid import UUID

from curlew.core.currencies import HOME_CURRENCY
from curlew.ledger.selectors import get_wallet
from curlew.loads.low_balance.notifications import notify_about_card_removal, notify_about_pause
from curlew.loads.low_balance.selectors import find_rule
from curlew.loads.models import AbandonReason, FundingCard, Load, LowBalanceRule, PauseReason


def _find_rule_of_card(funding_card: FundingCard) -> LowBalanceRule | None:
    return LowBalanceRule.objects.filter(consent__funding_card=funding_card).first()


def _pause_rule(rule: LowBalanceRule, reason: PauseReason) -> bool:
    """Return whether top-ups were running. A paused rule keeps its first reason."""
    if rule.active_consent is None:
        return False
    rule.pause_reason = reason
    rule.save(update_fields=["pause_reason"])
    return True


def pause_top_ups(*, user_id: UUID, reason: PauseReason) -> None:
    rule = find_rule(user_id=user_id)
    if rule is not None and _pause_rule(rule, reason):
        notify_about_pause(rule)


def pause_after_decline(*, load: Load) -> None:
    """The notification about the top-up `load` also reports the pause."""
    rule = _find_rule_of_card(load.funding_card)
    if rule is None or load.decline_reason == AbandonReason.NOT_CHARGED:
        return
    is_challenged = load.decline_reason == AbandonReason.CHALLENGE_UNSUPPORTED
    _pause_rule(rule, PauseReason.CHALLENGED if is_challenged else PauseReason.DECLINED)


def pause_after_withdrawal(*, user_id: UUID) -> None:
    """Pause if AUD is now low, or any late card event or declined purchase would start a top-up."""
    rule = find_rule(user_id=user_id)
    balance = get_wallet(user_id=user_id, currency=HOME_CURRENCY).balance
    if rule is not None and balance < rule.threshold and _pause_rule(rule, PauseReason.WITHDRAWAL):
        # The pause's notification replaces the low balance alert.
        rule.has_crossed = False
        rule.save(update_fields=["has_crossed"])
        notify_about_pause(rule)


def pause_after_renewal(*, replaced_card: FundingCard) -> None:
    if _find_rule_of_card(replaced_card):
        pause_top_ups(user_id=replaced_card.user_id, reason=PauseReason.CARD_RENEWED)


def stop_after_removal(*, funding_card: FundingCard) -> None:
    """Turn a rule that charges `funding_card` into an alert."""
    if rule := _find_rule_of_card(funding_card):
        rule.consent, rule.pause_reason = None, ""
        rule.save(update_fields=["consent", "pause_reason"])
        notify_about_card_removal(rule)
