"""The web page that an SMS invite links to."""

from http import HTTPStatus

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from curlew.core.money import format_money
from curlew.core.public_pages import protect_url, render_public_page
from curlew.splits.selectors import find_invited_share


@require_safe
@protect_url
def serve_invite_page(request: HttpRequest, token: str) -> HttpResponse:
    share = find_invited_share(token=token)
    if share is None:
        return render_public_page(request, "splits/invite_ended.html", HTTPStatus.NOT_FOUND)
    return render_public_page(
        request,
        "splits/invite.html",
        share=share,
        amount=format_money(share.amount, share.split.currency),
        app_download_url=settings.APP_DOWNLOAD_URL,
    )
