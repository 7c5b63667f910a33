from django.contrib import admin
from django.utils.html import format_html_join

from curlew.core.operator_admin import OperatorAction, OperatorAdmin, build_queue_ordering
from curlew.rates.jumps import accept_jump
from curlew.rates.models import OpeningRate, RateJump, RateJumpState


@admin.register(RateJump)
class RateJumpAdmin(OperatorAdmin):
    list_display = ["created_at", "get_change", "state"]
    list_filter = ["state"]
    search_fields = ["currency__iexact"]
    ordering = build_queue_ordering(RateJumpState.OPEN)
    fields = ["get_change", "state", "created_at", "published_at", "render_opening_rates"]
    readonly_fields = ["get_change", "created_at", "render_opening_rates"]
    operator_actions = [
        OperatorAction(
            name="accept",
            label="Accept the new rate",
            perform=lambda jump, reason: accept_jump(jump=jump),
            is_available=lambda jump: jump.state == RateJumpState.OPEN,
            reason_help_text=(
                "Swaps and rate targets trade at this rate at once. Check it against a second "
                "source, and name that source. A wrong rate needs no action here: it clears when "
                "the feed recovers."
            ),
        )
    ]

    @admin.display(description="Change")
    def get_change(self, jump: RateJump) -> str:
        return str(jump)

    @admin.display(description="Recent opening rates")
    def render_opening_rates(self, jump: RateJump) -> str:
        rates = OpeningRate.objects.filter(currency=jump.currency).order_by("-date")
        return format_html_join("", "<div>{}</div>", ([rate] for rate in rates))
